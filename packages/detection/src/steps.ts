import type { Fix } from "./fix.ts";
import { hasMoved, isHole, isSharper } from "./movement.ts";

/** A movement too large to be drift. */
export interface Step {
  from: Fix;
  to: Fix;
  /** Where the two are in the track. */
  fromIndex: number;
  toIndex: number;
  /** No fix saw it. */
  hole: boolean;
}

/** A clean track as movements, each measured from where the one before arrived. */
export function stepsOf(track: Fix[]): Step[] {
  const steps: Step[] = [];
  let fromIndex = 0;
  track.forEach((to, toIndex) => {
    const hole = toIndex > 0 && isHole(track[toIndex - 1] as Fix, to);
    if (hole) fromIndex = toIndex - 1;
    const from = track[fromIndex] as Fix;
    if (hasMoved(from, to)) steps.push({ from, to, fromIndex, toIndex, hole });
    else if (!isSharper(to, from)) return;
    fromIndex = toIndex;
  });
  return steps;
}
