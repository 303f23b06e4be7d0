import { metresBetween } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { isWellFormed } from "./screening.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** So few rows in a row with a far-off time are wrong; more are a real gap or a changed clock. */
const MOST_STRAYS = 10;

const isCloseInTime = (a: Fix, b: Fix) => Math.abs(a.ts - b.ts) <= THRESHOLDS.longestHoleMs;

/**
 * A file's fixes in the order in which they were taken, since a file has no clock to judge them by.
 * Repeats and stray timestamps are dropped. Where time steps back but the place carries on,
 * the clock was set back, and the rows after stay after.
 */
export function inOrderTaken(rows: readonly Fix[]): Fix[] {
  const fixes = [
    ...new Map(rows.filter(isWellFormed).map((fix) => [`${fix.ts} ${fix.lat} ${fix.lng}`, fix])).values(),
  ];
  const runs: Fix[][] = [[]];
  let before: Fix | undefined;
  for (const [i, fix] of fixes.entries()) {
    const known = before;
    if (known && !isCloseInTime(known, fix)) {
      if (
        fixes
          .slice(i + 1, i + 1 + MOST_STRAYS)
          .some((later) => isCloseInTime(known, later) && later.ts > known.ts && !isCloseInTime(fix, later))
      )
        continue;
    }
    const setBack =
      known && known.ts - fix.ts > THRESHOLDS.clockSlackMs && metresBetween(known, fix) < THRESHOLDS.leapM;
    if (setBack) runs.push([]);
    runs.at(-1)?.push(fix);
    before = fix;
  }
  return runs.flatMap((run) => run.sort((a, b) => a.ts - b.ts));
}
