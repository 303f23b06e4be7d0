// The entry file imports this before the app: an event for a task that is not yet defined would end that task.
import type { Logbook } from "@team-mileage/client";
import { AppState } from "react-native";
import { client } from "../../../data/client";
import { device } from "../device/device";
import { listener, refreshTracking } from "./recorder";

device.listen(listener);

const isInFront = () => AppState.currentState === "active";
const opened = () => isInFront() && void refreshTracking("App opened");
AppState.addEventListener("change", opened);

/** The switch is a synced preference, so it can also change from another device. */
function followSwitch(logbook: Logbook) {
  let enabled = logbook.snapshot().preferences.detectionEnabled;
  return logbook.subscribe(() => {
    const { detectionEnabled } = logbook.snapshot().preferences;
    if (detectionEnabled === enabled) return;
    enabled = detectionEnabled;
    void refreshTracking();
  });
}

let followed: { logbook: Logbook | null; stop?(): void } | undefined;
client.subscribe(() => {
  const { logbook } = client.snapshot();
  if (followed?.logbook === logbook) return;
  followed?.stop?.();
  followed = { logbook, stop: logbook ? followSwitch(logbook) : undefined };
  opened();
});
