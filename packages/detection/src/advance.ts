import { LIMITS, metresBetween } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import {
  accuracyOf,
  hasMoved,
  isCoarse,
  isDriven,
  isFast,
  isHole,
  isSharper,
  speedBetween,
} from "./movement.ts";
import { rememberNight } from "./nights.ts";
import { isReachable, isWellFormed, screenFix } from "./screening.ts";
import type { DetectorState, Outing } from "./state.ts";
import { endsAt, wentSilent } from "./status.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** `now` is the phone's clock when the event is handled. */
export type DetectorEvent = { now: number } & (
  | /** In any order, late or repeated. They are judged by their own times, since more may be on their way. */
  { type: "fixes"; fixes: readonly Fix[] }
  /** Time has passed: ends a drive whose last movement is old enough. */
  | { type: "time" }
  /** A reason to look, such as a geofence exit. */
  | { type: "wake" }
  | { type: "motion"; activity: string }
  /** The driver's buttons. Stop also ends a detected drive. */
  | { type: "start" }
  | { type: "stop" }
);

export interface Advance {
  state: DetectorState;
  /** To add to the stored track, in one transaction with the state. Of two with one `ts`, keep the first. */
  track: Fix[];
}

/** The detector's step. It changes neither argument, and its cost does not depend on the drive so far. */
export function advance(before: DetectorState, event: DetectorEvent): Advance {
  // The functions below assign to this copy's fields, and replace whatever is nested in it.
  const state = { ...before };
  const now = readClock(state, event.now);
  const track: Fix[] = [];
  if (event.type === "fixes") {
    for (const given of event.fixes.filter(isWellFormed).sort((a, b) => a.ts - b.ts)) {
      const fix = stamp(state, given);
      if (fix.ts > now + THRESHOLDS.clockSlackMs) continue;
      if (!isCoarse(fix)) track.push(fix);
      takeFix(state, fix);
    }
    return { state, track };
  }

  // A wake may be the end of a tunnel, so it leaves a silent drive open for the fixes that it will bring.
  settle(state, now);
  if (event.type === "wake") check(state, now);
  if (event.type === "motion") {
    state.motion = { activity: event.activity, at: now };
    if (event.activity === "automotive") check(state, now);
  }
  if (event.type === "start") {
    if (!state.outing?.driving || wentSilent(state)) end(state, now);
    const outing = state.outing ?? { ...open(state, now), origin: null, from: now };
    state.outing = { ...outing, driving: true, manual: true, movedAt: now };
  }
  if (event.type === "stop") {
    end(state, now);
    state.checkUntil = 0;
  }
  return { state, track };
}

/** A clock that was set back is carried on from where it stood, so that no drive ends before it began. */
function readClock(state: DetectorState, phoneNow: number): number {
  const setBackMs = state.clock - phoneNow;
  if (setBackMs > THRESHOLDS.clockSlackMs) state.clockShiftMs += setBackMs;
  state.clock = phoneNow;
  return phoneNow + state.clockShiftMs;
}

function stamp({ clockShiftMs, motion }: DetectorState, fix: Fix): Fix {
  const ts = fix.ts + clockShiftMs;
  const sensed = motion && Math.abs(ts - motion.at) <= THRESHOLDS.motionMs ? motion.activity : null;
  return { ...fix, ts, activity: fix.activity ?? sensed };
}

function check(state: DetectorState, at: number): void {
  if (at >= state.checkUntil) state.checkUntil = at + THRESHOLDS.checkMs;
}

function takeFix(state: DetectorState, fix: Fix): void {
  const newest = state.leap ?? state.last;
  if (newest && fix.ts <= newest.ts) return;
  if (isCoarse(fix)) {
    settle(state, fix.ts);
    const known = state.outing ? state.last : state.stay?.centre;
    if (!known || metresBetween(known, fix) > THRESHOLDS.fenceM + accuracyOf(fix)) check(state, fix.ts);
    return;
  }
  const { believed, leap } = screenFix(state, fix);
  for (const next of believed) follow(state, next);
  state.leap = leap;
  if (leap) check(state, fix.ts);
}

function follow(state: DetectorState, fix: Fix): void {
  const { last } = state;
  if (last && !isReachable(last, fix)) {
    end(state, last.ts, state.speed > THRESHOLDS.cruisingSpeed);
    Object.assign(state, { anchor: null, stay: null, car: null, last: null });
  } else if (last && !(hasMoved(last, fix) && isFast(last, fix))) {
    // Silence that does not resume down the road was a stop, and is judged before this fix counts.
    state.now = Math.max(state.now, fix.ts);
    const interrupted = wentSilent(state) && isHole(last, fix);
    state.speed = 0;
    settle(state, fix.ts, interrupted);
  }
  state.now = Math.max(state.now, fix.ts);

  const anchor = state.anchor ?? fix;
  const moved = hasMoved(anchor, fix);
  if (moved || anchor === fix || isSharper(fix, anchor)) state.anchor = fix;
  state.speed = state.last ? fix.speed || speedBetween(state.last, fix) : 0;
  if (state.speed < 0 && state.last) state.speed = speedBetween(state.last, fix);

  const stay = state.stay ?? { fix, centre: pointOf(fix), since: fix.ts };
  const left = metresBetween(stay.centre, fix) > THRESHOLDS.fenceM + accuracyOf(fix);
  state.stay = stay;
  if (!state.outing && (left || (moved && isFast(anchor, fix)))) {
    state.outing = open(state, fix.ts);
    check(state, fix.ts);
  }
  if (!state.outing) state.stay = { ...stay, fix };
  else if (moved) state.outing = extend(state.outing, anchor, state.last ?? anchor, fix);
  state.last = fix;

  if (state.outing && fix.ts - state.outing.openedAt >= LIMITS.recordingMs) {
    const { driving, manual } = state.outing;
    end(state, fix.ts);
    state.outing = { ...open(state, fix.ts), from: fix.ts, driving, manual };
  }
}

const pointOf = ({ lat, lng }: Fix) => ({ lat, lng });

function open(state: DetectorState, at: number): Outing {
  const { stay } = state;
  if (stay) state.nights = rememberNight(state.nights, stay, at);
  return {
    origin: stay?.fix ?? null,
    // The first metres of a drive are slow and inside the fence, so the minutes before it belong to it.
    from: Math.max(state.endedAt, (stay?.fix.ts ?? at) - THRESHOLDS.checkMs),
    openedAt: at,
    fastMs: 0,
    driving: false,
    manual: false,
    movedAt: at,
    drivenAt: at,
    metres: 0,
  };
}

function extend(outing: Outing, anchor: Fix, last: Fix, fix: Fix): Outing {
  const metres = outing.metres + metresBetween(anchor, fix);
  const from = isHole(last, fix) ? last : anchor;
  if (!isDriven(from, fix)) return { ...outing, metres, movedAt: fix.ts };
  const fast = isFast(from, fix);
  const fastMs = outing.fastMs + (fast ? fix.ts - from.ts : 0);
  // A phone that wakes late sees only the end of the first minute: the way it has come stands for the rest.
  const farEnough = fastMs > 0 && outing.fastMs > 0 && metres > THRESHOLDS.shortestM;
  const started = fastMs >= THRESHOLDS.startAfterMs || farEnough || fix.activity === "automotive";
  return { ...outing, metres, fastMs, driving: outing.driving || started, movedAt: fix.ts, drivenAt: fix.ts };
}

function settle(state: DetectorState, at: number, interrupted?: boolean): void {
  state.now = Math.max(state.now, at);
  if (state.outing && at >= endsAt(state, state.outing)) end(state, at - 1, interrupted ?? wentSilent(state));
}

function end(state: DetectorState, at: number, interrupted = false): void {
  const { outing, last } = state;
  if (!outing) return;
  state.ended = [...state.ended, { ...outing, to: at, interrupted }];
  state.outing = null;
  state.endedAt = last?.ts ?? at;
  state.anchor = last;
  if (last) state.stay = { fix: last, centre: pointOf(last), since: outing.movedAt };
}
