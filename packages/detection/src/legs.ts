import { metresBetween } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { isDriven, isOnFoot, speedBetween } from "./movement.ts";
import { pairs, type Step, stepsOf } from "./steps.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** Whether the slow time between two driven steps was a traffic jam: it led somewhere, and not on foot. */
function isJam(track: Fix[], slow: Step[], before: Step, after: Step): boolean {
  const arrivals = [before.to, ...slow.map((step) => step.to), after.to];
  const between = track.slice(before.toIndex, after.fromIndex);
  return (
    pairs(arrivals).every(([a, b]) => b.ts - a.ts < THRESHOLDS.stopAfterMs) &&
    metresBetween(before.to, after.from) > THRESHOLDS.fenceM &&
    between.filter(isOnFoot).length < between.length / 4
  );
}

/** Whether two steps in a row went onward at speed. A position that flips between two spots never does. */
const goesOnward = ([a, b]: [Step, Step]) =>
  b.from.ts - a.to.ts < THRESHOLDS.holeMs &&
  metresBetween(a.from, b.to) >
    Math.max(metresBetween(a.from, a.to), metresBetween(b.from, b.to)) + THRESHOLDS.stepM / 2;

function isRolling(a: Fix, b: Fix): boolean {
  if (b.ts - a.ts > THRESHOLDS.holeMs || isOnFoot(b)) return false;
  return speedBetween(a, b) > THRESHOLDS.walkingSpeed;
}

/** A part of a track, by its first and last index. */
export interface Leg {
  first: number;
  last: number;
}

/** From first movement to arrival: the driven steps, and the slow metres of leaving and parking. */
function legOf(track: Fix[], driven: Step[]): Leg {
  const rolling = (i: number) =>
    i >= 0 && i + 1 < track.length && isRolling(track[i] as Fix, track[i + 1] as Fix);
  const opening = driven[0] as Step;
  let first = opening.fromIndex;
  let last = (driven.at(-1) as Step).toIndex;
  while (first + 1 < opening.toIndex && !rolling(first)) first += 1;
  while (rolling(first - 1)) first -= 1;
  while (rolling(last)) last += 1;
  return { first, last };
}

/** The parts of a clean track that were travelled faster than on foot, cut at every real stop. */
export function findLegs(track: Fix[]): Leg[] {
  const groups: Step[][] = [];
  let slow: Step[] = [];
  for (const step of stepsOf(track)) {
    if (!isDriven(step.from, step.to)) {
      slow.push(step);
      continue;
    }
    const group = groups.at(-1);
    const before = group?.at(-1);
    const goesOn =
      before && (step.from.ts - before.to.ts < THRESHOLDS.stopAfterMs || isJam(track, slow, before, step));
    if (goesOn) group?.push(step);
    else groups.push([step]);
    slow = [];
  }
  return groups.filter((group) => pairs(group).some(goesOnward)).map((group) => legOf(track, group));
}
