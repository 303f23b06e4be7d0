import { metresBetween, type Point } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** What GPS under an open sky manages, for sources that state no accuracy. */
const USUAL_ACCURACY_M = 10;

export const accuracyOf = ({ accuracy }: Fix) =>
  accuracy !== null && accuracy > 0 ? accuracy : USUAL_ACCURACY_M;
export const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });
/** The sensors go on saying "walking" for the first minute in the car, which the fix's own speed gives away. */
export const isOnFoot = ({ activity, speed }: Fix) =>
  (activity === "walking" || activity === "running") && (speed ?? 0) < THRESHOLDS.cruisingSpeed;

export const secondsBetween = (a: Fix, b: Fix) => (b.ts - a.ts) / 1000;
export const speedBetween = (a: Fix, b: Fix) => metresBetween(a, b) / secondsBetween(a, b);

/** The distance that the two fixes' uncertainty cannot explain. */
export const certainMetres = (a: Fix, b: Fix) => metresBetween(a, b) - accuracyOf(a) - accuracyOf(b);

/** Whether the phone really went from one to the other, as opposed to drifting. */
export const hasMoved = (a: Fix, b: Fix) =>
  metresBetween(a, b) > Math.max(THRESHOLDS.stepM, accuracyOf(a) + accuracyOf(b));

/** Whether `fix`, taken at the same place, says so much better where that is. */
export const isSharper = (fix: Fix, than: Fix) => accuracyOf(fix) * 2 < accuracyOf(than);

/** Whether two fixes in a row have a stretch of road between them that nothing saw. */
export const isHole = (a: Fix, b: Fix) =>
  b.ts - a.ts > THRESHOLDS.holeMs && certainMetres(a, b) > THRESHOLDS.fenceM;

/** Whether a step was made at a vehicle's pace. A vague position can make a walker look fast. */
export function isFast(a: Fix, b: Fix): boolean {
  if (b.ts - a.ts > THRESHOLDS.longestHoleMs) return false;
  if ((b.speed ?? 0) > THRESHOLDS.drivingSpeed && b.ts - a.ts <= THRESHOLDS.holeMs) return true;
  const metres = isOnFoot(b) ? certainMetres(a, b) : metresBetween(a, b);
  return metres / secondsBetween(a, b) > THRESHOLDS.drivingSpeed;
}

/** Whether a step was made in a vehicle, at any pace. */
export const isDriven = (a: Fix, b: Fix) =>
  isFast(a, b) || (b.activity === "automotive" && b.ts - a.ts < THRESHOLDS.stopAfterMs);
