import Play from "lucide-react-native/icons/play";
import Square from "lucide-react-native/icons/square";
import { useLogbook } from "../../data";
import { Button, toast, useBusy } from "../../ui";
import { useTracking } from "./hooks";
import { startDrive, stopDrive } from "./recorder/recorder";

/** Start and Stop. Stop also ends a drive that was detected. */
export function RecordButton() {
  const logbook = useLogbook();
  const recording = useTracking((status) => status.recording !== null);
  const [busy, whileBusy] = useBusy();

  async function stop() {
    toast((await stopDrive(logbook)) ? "Drive recorded." : "No movement was seen, so no drive was saved.");
  }

  const label = recording ? "Stop" : "Start";
  return (
    <Button
      kind={recording ? "danger" : "outlined"}
      label={label}
      spokenLabel={`${label} recording`}
      icon={recording ? Square : Play}
      busy={busy}
      onPress={() => whileBusy(recording ? stop : () => startDrive(logbook))}
    />
  );
}
