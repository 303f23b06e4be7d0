import { metresBetween, ROAD_FACTOR } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { certainMetres, isDriven, isFast, isHole, pointOf } from "./movement.ts";
import { rememberNight } from "./nights.ts";
import type { DetectorState, Outing } from "./state.ts";
import { endsAt, wentSilent } from "./status.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** Switches GPS on for a look. Further wakes during it do not prolong it. */
export function check(state: DetectorState, at: number): void {
  if (at >= state.checkUntil) state.checkUntil = at + THRESHOLDS.checkMs;
}

export function open(state: DetectorState, at: number): Outing {
  const { stay } = state;
  if (stay) state.nights = rememberNight(state.nights, stay, at);
  return {
    origin: stay?.fix ?? null,
    // The first metres of a drive are slow and inside the fence, so the minutes before it belong to it.
    from: Math.max(state.endedAt, (stay?.fix.ts ?? at) - THRESHOLDS.checkMs),
    openedAt: at,
    fastMs: 0,
    driving: false,
    pressedAt: null,
    movedAt: at,
    drivenAt: at,
    metres: 0,
    mark: null,
    glimpse: null,
  };
}

export function extend(outing: Outing, anchor: Fix, last: Fix, fix: Fix): Outing {
  const from = isHole(last, fix) ? last : anchor;
  const mark = outing.mark ?? anchor;
  // Once a drive has come to rest, it takes more than one jump of an indoor position to set it going again.
  const goesOn = mark.ts === anchor.ts && isDriven(from, fix);
  const setsOff = (fix.speed ?? 0) > THRESHOLDS.drivingSpeed || certainMetres(mark, fix) > THRESHOLDS.restM;
  if (outing.driving && !goesOn && !setsOff) return { ...outing, mark };
  const metres = outing.metres + metresBetween(mark, fix);
  const moved = { ...outing, metres, mark: fix, movedAt: fix.ts, glimpse: null };
  if (!isDriven(from, fix)) return moved;
  const fastMs = outing.fastMs + (isFast(from, fix) ? fix.ts - from.ts : 0);
  // A phone that wakes late sees only the end of the first minute: the way it has come stands for the rest.
  const farEnough = outing.fastMs > 0 && metres * ROAD_FACTOR > THRESHOLDS.shortestM;
  const started = fastMs >= THRESHOLDS.startAfterMs || farEnough || fix.activity === "automotive";
  return { ...moved, fastMs, driving: outing.driving || started, drivenAt: fix.ts };
}

export function settle(state: DetectorState, at: number): void {
  state.now = Math.max(state.now, at);
  if (state.outing && at >= endsAt(state, state.outing)) end(state, wentSilent(state));
}

export function end(state: DetectorState, interrupted: boolean): void {
  const { outing, last } = state;
  if (!outing) return;
  state.outing = null;
  if (!last) return;
  state.ended = [...state.ended, { ...outing, to: last.ts, interrupted }];
  state.endedAt = last.ts;
  state.anchor = last;
  const { stay } = state;
  const neverLeft = stay && !outing.driving && metresBetween(stay.centre, last) < THRESHOLDS.restM;
  state.stay = neverLeft
    ? { ...stay, fix: last }
    : { fix: last, centre: pointOf(last), since: outing.movedAt };
  if (interrupted && outing.glimpse) forgetPosition(state, outing.glimpse);
}

/** The next exact fix starts afresh, and nothing is drawn from the last one to it. */
export function forgetPosition(state: DetectorState, lastSeen: Fix): void {
  state.endedAt = lastSeen.ts + 1;
  state.last = null;
  state.anchor = null;
  state.stay = null;
  state.car = null;
}
