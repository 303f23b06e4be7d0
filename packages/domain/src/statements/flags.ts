import type { Basis } from "../drives/drive.ts";
import { daysBetween, HOUR_MS, type LocalDate } from "../time/calendar.ts";

const FLAG_THRESHOLDS = {
  /** A distance is high when it is this many times the recorded or estimated one, and `excessM` more. */
  overRecorded: 1.2,
  overEstimated: 1.5,
  excessM: 1_609,
  /** Averaged over the whole drive. */
  speedKmh: 160,
  /** The IRS's safe harbor for substantiating an expense. */
  submitDays: 60,
} as const;

/** Each asks an admin to look. None stops a statement. */
export const FLAG_LABELS = {
  distance: "Longer than expected",
  speed: "Impossible speed",
  mocked: "Mocked location",
  overlap: "Overlaps another drive",
  late: `Submitted after ${FLAG_THRESHOLDS.submitDays} days`,
} as const;
export type ReviewFlag = keyof typeof FLAG_LABELS;

interface Timed {
  startAt: number;
  endAt: number;
  metres: number;
}

export interface ReviewedDrive extends Timed {
  date: LocalDate;
  basis: Basis;
  /** Before the driver edited it. */
  firstM: number | null;
  /** Straight line × road factor. Null without both ends' positions. */
  estimatedM: number | null;
  /** A phone recorded its route, so its first distance was measured. */
  recorded: boolean;
  mocked: boolean;
  overlaps: boolean;
  /** Null for a drive that an earlier statement already held. */
  submittedOn: LocalDate | null;
}

function isTooLong({ basis, metres, firstM, estimatedM, recorded }: ReviewedDrive): boolean {
  if (basis !== "typed" && basis !== "edited") return false;
  const { overRecorded, overEstimated, excessM } = FLAG_THRESHOLDS;
  const exceeds = (expectedM: number | null, factor: number) =>
    expectedM !== null && metres > Math.max(expectedM * factor, expectedM + excessM);
  // A recorded round trip is rightly far longer than the line between its ends.
  return exceeds(firstM, overRecorded) || (!recorded && exceeds(estimatedM, overEstimated));
}

export function reviewFlags(drive: ReviewedDrive): ReviewFlag[] {
  const hours = (drive.endAt - drive.startAt) / HOUR_MS;
  const raised: Record<ReviewFlag, boolean> = {
    distance: isTooLong(drive),
    speed: hours > 0 && drive.metres / 1_000 / hours > FLAG_THRESHOLDS.speedKmh,
    mocked: drive.mocked,
    overlap: drive.overlaps,
    late:
      drive.submittedOn !== null && daysBetween(drive.date, drive.submittedOn) > FLAG_THRESHOLDS.submitDays,
  };
  return (Object.keys(raised) as ReviewFlag[]).filter((flag) => raised[flag]);
}

/**
 * Those of one driver's drives that share time with another.
 * Drives with no end time often share a start, so among them only a repeat of the same distance counts.
 */
export function overlapping<Drive extends Timed>(drives: readonly Drive[]): Set<Drive> {
  const found = new Set<Drive>();
  const inOrder = (a: Timed, b: Timed) => a.startAt - b.startAt || a.endAt - b.endAt || a.metres - b.metres;
  const sorted = [...drives].sort(inOrder);
  let endsLast: Drive | undefined;
  for (const [index, drive] of sorted.entries()) {
    const previous = sorted[index - 1];
    if (previous && inOrder(previous, drive) === 0) found.add(previous).add(drive);
    if (endsLast && drive.startAt < endsLast.endAt) found.add(endsLast).add(drive);
    if (!endsLast || drive.endAt > endsLast.endAt) endsLast = drive;
  }
  return found;
}
