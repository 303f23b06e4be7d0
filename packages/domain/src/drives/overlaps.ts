import { MINUTE_MS } from "../time/calendar.ts";
import { type DriveFields, isNotDriving } from "./drive.ts";

/** Typed times are rough, so drives that follow one another may touch by this much. */
const SLACK_MS = 2 * MINUTE_MS;

/**
 * The drives that were under way at the same time as another, each with that other one, as when
 * two phones rode along. `drives` is newest first. A ride in someone else's vehicle is left out.
 */
export function findOverlaps<Drive extends DriveFields>(drives: readonly Drive[]): Map<Drive, Drive> {
  const overlaps = new Map<Drive, Drive>();
  let lastToEnd: Drive | undefined;
  for (let i = drives.length - 1; i >= 0; i -= 1) {
    const drive = drives[i] as Drive;
    const { classification, times } = drive;
    if (isNotDriving(classification)) continue;
    if (lastToEnd && Math.min(times.endAt, lastToEnd.times.endAt) - times.startAt > SLACK_MS) {
      overlaps.set(drive, lastToEnd).set(lastToEnd, drive);
    }
    if (!lastToEnd || times.endAt > lastToEnd.times.endAt) lastToEnd = drive;
  }
  return overlaps;
}
