// Android runs JavaScript's timers only while a task's event is unfinished, and for ten minutes at most.
// In a garage no fix comes to end the drive, so one event is left unfinished for as long as GPS is on.
// The system's job still ends after 15 seconds, and the app is not reloaded for each fix.
import { MINUTE_MS } from "@team-mileage/domain";
import { Platform } from "react-native";

/** Leaves time for a five-minute stop within the ten. They start anew once no event is unfinished. */
const RENEW_MS = 4 * MINUTE_MS;
const LONGEST_MS = 9.5 * MINUTE_MS;

let wanted = false;
let hold: { since: number; timer: ReturnType<typeof setTimeout>; finish(): void } | null = null;

function release() {
  if (!hold) return;
  clearTimeout(hold.timer);
  hold.finish();
  hold = null;
}

/** Once GPS is off, the event stays open a little longer: the drive is still being named and sent. */
export function wantTimers(gpsOn: boolean): void {
  if (wanted && !gpsOn && hold) {
    clearTimeout(hold.timer);
    hold.timer = setTimeout(release, 15_000);
  }
  wanted = gpsOn;
}

/** A task's handler ends by awaiting this. */
export async function keepTimersAlive(): Promise<void> {
  if (Platform.OS !== "android") return;
  if (hold) {
    if (Math.abs(Date.now() - hold.since) > RENEW_MS) release();
  } else if (wanted) {
    await new Promise<void>((finish) => {
      hold = { since: Date.now(), timer: setTimeout(release, LONGEST_MS), finish };
    });
  }
}
