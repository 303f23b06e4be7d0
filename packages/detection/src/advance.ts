import { LIMITS, metresBetween, type Point, ROAD_FACTOR } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import {
  accuracyOf,
  certainMetres,
  hasMoved,
  isCoarse,
  isDriven,
  isFast,
  isHole,
  isSharper,
  pointOf,
  secondsBetween,
  speedBetween,
} from "./movement.ts";
import { rememberNight } from "./nights.ts";
import { isReachable, isWellFormed, screenFix } from "./screening.ts";
import type { DetectorState, Outing } from "./state.ts";
import { endsAt, restsAt, wentSilent } from "./status.ts";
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

  settle(state, now);
  if (event.type === "wake") check(state, now);
  if (event.type === "motion") {
    state.motion = { activity: event.activity, at: now };
    if (event.activity === "automotive") check(state, now);
  }
  if (event.type === "start") {
    if (!state.outing?.driving || wentSilent(state)) end(state, wentSilent(state));
    const outing = state.outing ?? { ...open(state, now), origin: null, from: now };
    state.outing = { ...outing, driving: true, manual: true, movedAt: now };
  }
  if (event.type === "stop") {
    if (state.last && state.leap && isFast(state.last, state.leap) && isReachable(state.last, state.leap))
      follow(state, state.leap);
    end(state, wentSilent(state));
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
  if (fix.ts < state.endedAt || (newest && fix.ts <= newest.ts)) return;
  if (isCoarse(fix)) {
    takeCoarseFix(state, fix);
    return;
  }
  const { believed, leap } = screenFix(state, fix);
  state.leap = leap;
  for (const next of believed) follow(state, next);
  if (leap) check(state, fix.ts);
}

function takeCoarseFix(state: DetectorState, fix: Fix): void {
  settle(state, fix.ts);
  const { outing, last, wokenBy } = state;
  if (outing?.driving && last && wentSilent(state) && isFast(last, fix) && isReachable(last, fix)) {
    const provenM = outing.glimpse ? certainMetres(last, outing.glimpse) : 0;
    if (certainMetres(last, fix) > provenM + THRESHOLDS.restM)
      state.outing = { ...outing, glimpse: fix, movedAt: fix.ts, drivenAt: fix.ts };
  }
  const isAwayFrom = (point?: Point | null) =>
    !point || metresBetween(point, fix) > THRESHOLDS.fenceM + accuracyOf(fix);
  const sameTower = wokenBy && fix.ts - wokenBy.ts < THRESHOLDS.sameTowerMs && !isAwayFrom(wokenBy);
  if (sameTower || !isAwayFrom(outing ? last : state.stay?.centre)) return;
  state.wokenBy = fix;
  check(state, fix.ts);
}

/** Takes a fix that is exact, new and believed. */
function follow(state: DetectorState, fix: Fix): void {
  state.now = Math.max(state.now, fix.ts);
  judgeSilenceBefore(state, fix);

  const anchor = state.anchor ?? fix;
  const moved = hasMoved(anchor, fix);
  if (moved || anchor === fix || isSharper(fix, anchor)) state.anchor = fix;
  state.speed = speedAt(state, anchor, fix);

  state.stay ??= { fix, centre: pointOf(fix), since: fix.ts };
  const left = metresBetween(state.stay.centre, fix) > THRESHOLDS.fenceM + accuracyOf(fix);
  if (!state.outing && (left || (moved && isDriven(anchor, fix)))) {
    state.outing = open(state, fix.ts);
    check(state, fix.ts);
  }
  if (!state.outing) state.stay = { ...state.stay, fix };
  else if (moved) state.outing = extend(state.outing, anchor, state.last ?? anchor, fix);
  state.last = fix;

  if (state.outing && fix.ts - state.outing.openedAt >= LIMITS.recordingMs - THRESHOLDS.longestHoleMs) {
    const { driving, manual } = state.outing;
    end(state, false);
    state.outing = { ...open(state, fix.ts), driving, manual };
  }
}

/** Time that does not end down the road was a stop, and may have ended the outing before this fix. */
function judgeSilenceBefore(state: DetectorState, fix: Fix): void {
  const { last, outing } = state;
  if (!last) return;
  if (!isReachable(last, fix)) {
    end(state, state.speed > THRESHOLDS.cruisingSpeed);
    forgetPosition(state, last);
  } else if (outing && fix.ts >= restsAt(state, outing) && !(hasMoved(last, fix) && isFast(last, fix))) {
    end(state, wentSilent(state) && isHole(last, fix));
  }
}

function speedAt({ last, speed }: DetectorState, anchor: Fix, fix: Fix): number {
  if (!last) return 0;
  if (fix.speed !== null && fix.speed > 0) return fix.speed;
  // Android says 0 when it does not know, so 0 is taken only from a good fix after one that did know.
  if (fix.speed === 0 && (last.speed ?? 0) > 0 && accuracyOf(fix) < THRESHOLDS.stepM) return 0;
  if (hasMoved(anchor, fix)) return speedBetween(anchor, fix);
  return Math.min(speed, (metresBetween(anchor, fix) + accuracyOf(fix)) / secondsBetween(anchor, fix));
}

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
    mark: null,
    glimpse: null,
  };
}

function extend(outing: Outing, anchor: Fix, last: Fix, fix: Fix): Outing {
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

function settle(state: DetectorState, at: number): void {
  state.now = Math.max(state.now, at);
  if (state.outing && at >= endsAt(state, state.outing)) end(state, wentSilent(state));
}

function end(state: DetectorState, interrupted: boolean): void {
  const { outing, last } = state;
  if (!outing) return;
  state.outing = null;
  if (!last) return;
  state.ended = [...state.ended, { ...outing, to: last.ts, interrupted }];
  state.endedAt = last.ts;
  state.anchor = last;
  state.stay = { fix: last, centre: pointOf(last), since: outing.movedAt };
  if (interrupted && outing.glimpse) forgetPosition(state, outing.glimpse);
}

/** The next exact fix starts afresh, and nothing is drawn from the last one to it. */
function forgetPosition(state: DetectorState, lastSeen: Fix): void {
  state.endedAt = lastSeen.ts + 1;
  state.last = null;
  state.anchor = null;
  state.stay = null;
  state.car = null;
}
