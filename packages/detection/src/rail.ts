import { metresBetween } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { displacement } from "./length.ts";
import { accuracyOf, speedBetween } from "./movement.ts";
import { pairs } from "./series.ts";
import { stepsOf } from "./steps.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** A corner is a turn of over 50° between two stretches of 100 m, which no main line makes. */
const STRETCH_M = 100;
const CORNER_COSINE = Math.cos((50 * Math.PI) / 180);

function countCorners(fixes: Fix[]): number {
  const marks: Fix[] = [];
  for (const fix of fixes) {
    const before = marks.at(-1);
    if (
      !before ||
      metresBetween(before, fix) > Math.max(STRETCH_M, 2 * (accuracyOf(before) + accuracyOf(fix)))
    )
      marks.push(fix);
  }
  const stretches = pairs(marks).map(([a, b]) => displacement(a, b));
  return pairs(stretches).filter(
    ([a, b]) => a.x * b.x + a.y * b.y < CORNER_COSINE * Math.hypot(a.x, a.y) * Math.hypot(b.x, b.y),
  ).length;
}

/** Halts between two spells at a main line's speed. */
function countStations(fixes: Fix[]): number {
  let [stations, atSpeed, halted] = [0, false, false];
  for (const { from, to } of stepsOf(fixes)) {
    const speed = speedBetween(from, to);
    if (speed < THRESHOLDS.drivingSpeed) halted = atSpeed;
    if (speed <= THRESHOLDS.rideTopSpeed) continue;
    if (halted) stations += 1;
    [atSpeed, halted] = [true, false];
  }
  return stations;
}

/** A train halts again and again between spells of high speed, and never turns a corner. */
export const looksLikeRail = (fixes: Fix[]) =>
  countStations(fixes) >= THRESHOLDS.stations && countCorners(fixes) === 0;
