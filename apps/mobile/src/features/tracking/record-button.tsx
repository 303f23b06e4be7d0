import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useState } from "react";
import { useLogbook } from "../../data";
import { Button, toast, toastError } from "../../ui";
import { useTracking } from "./hooks";
import { startDrive, stopDrive } from "./recorder/recorder";

/** Start and Stop. Stop also ends a drive that was detected. */
export function RecordButton() {
  const logbook = useLogbook();
  const recording = useTracking((status) => status.recording !== null);
  const [busy, setBusy] = useState(false);

  async function stop() {
    toast((await stopDrive(logbook)) ? "Drive recorded." : "No movement was seen, so no drive was saved.");
  }
  async function press() {
    setBusy(true);
    await (recording ? stop() : startDrive(logbook)).catch(toastError);
    setBusy(false);
  }

  const label = recording ? "Stop" : "Start";
  return (
    <Button
      kind={recording ? "danger" : "outlined"}
      label={label}
      spokenLabel={`${label} recording`}
      icon={recording ? Square : Play}
      busy={busy}
      onPress={press}
    />
  );
}
