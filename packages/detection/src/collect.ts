import { type Doubt, estimateRoadMetres, metresBetween, type Point, type Route } from "@team-mileage/domain";
import { cleanTrack } from "./clean-track.ts";
import type { Fix } from "./fix.ts";
import { findLegs, type Leg } from "./legs.ts";
import { measureLength } from "./length.ts";
import { certainMetres, isHole } from "./movement.ts";
import { isOvernightPlace } from "./nights.ts";
import { routeOf } from "./route.ts";
import { isReachable } from "./screening.ts";
import type { DetectorState, EndedOuting } from "./state.ts";
import { pairs } from "./steps.ts";
import { THRESHOLDS } from "./thresholds.ts";
import { travelMode } from "./travel-mode.ts";

export interface DriveEnd extends Point {
  /** The phone has spent a night here. */
  overnight: boolean;
}

/** The phone turned up elsewhere with no track: something to offer to the driver, never to add unasked. */
export interface MissedDrive {
  /** It happened at some time between these two. */
  startAt: number;
  endAt: number;
  start: DriveEnd;
  end: DriveEnd;
  /** The straight line × the road factor. */
  metres: number;
}

export interface DetectedDrive {
  startAt: number;
  endAt: number;
  start: DriveEnd;
  end: DriveEnd;
  metres: number;
  /** The part of `metres` that no fix saw. */
  bridgedM: number;
  doubt: Doubt | null;
  mocked: boolean;
  interrupted: boolean;
  /** The driver pressed Start. */
  manual: boolean;
  route: Route;
}

export interface Collected {
  state: DetectorState;
  drives: DetectedDrive[];
  missed: MissedDrive[];
}

/**
 * Measures the outings in `state.ended` from the stored track, which may be in any order.
 * Save the new state and the drives in one transaction, and each is collected exactly once.
 */
export function collectDrives(state: DetectorState, track: readonly Fix[]): Collected {
  const collected: Collected = { state: { ...state, ended: [] }, drives: [], missed: [] };
  for (const outing of state.ended) {
    const own = track.filter(({ ts }) => ts >= outing.from && ts <= outing.to);
    collectOuting(collected, outing, cleanTrack(outing.origin ? [outing.origin, ...own] : own));
  }
  return collected;
}

function collectOuting({ state, drives, missed }: Collected, outing: EndedOuting, track: Fix[]): void {
  const { manual } = outing;
  const legs = manual ? [{ first: 0, last: track.length - 1 }] : outing.driving ? findLegs(track) : [];
  let seenTo = 0;
  const offerMissedUpTo = (index: number) => {
    for (const [a, b] of pairs(track.slice(seenTo, index + 1))) {
      if (!isHole(a, b) || certainMetres(a, b) < THRESHOLDS.walkToCarM) continue;
      state.car = null;
      if (isReachable(a, b)) missed.push({ ...span(state, a, b), metres: estimateRoadMetres(a, b) });
    }
  };

  for (const leg of track.length > 1 ? legs : []) {
    const seen = track.slice(leg.first, leg.last + 1);
    const departure = manual ? null : unseenDeparture(state, track, leg);
    offerMissedUpTo(departure ? leg.first - 1 : leg.first);
    seenTo = leg.last;
    const mode = manual ? "motor" : travelMode(seen);
    if (mode === "human") continue;

    const fixes = departure ? [departure, ...seen] : seen;
    const { line, metres, bridgedM } = measureLength(fixes);
    const ends = span(state, fixes[0] as Fix, fixes.at(-1) as Fix);
    const tooShort = metres < THRESHOLDS.shortestM || ends.endAt - ends.startAt < THRESHOLDS.shortestMs;
    if (manual ? metres < THRESHOLDS.stepM : tooShort) continue;
    const doubt = mode === "cycling" ? mode : null;
    if (!doubt) state.car = { lat: ends.end.lat, lng: ends.end.lng, parkedAt: (fixes.at(-1) as Fix).ts };
    drives.push({
      ...ends,
      metres: Math.round(metres),
      bridgedM: Math.round(bridgedM),
      doubt,
      mocked: seen.some((fix) => fix.mocked === true),
      interrupted: outing.interrupted && leg === legs.at(-1),
      manual,
      route: routeOf(line, state.clockShiftMs),
    });
  }
  offerMissedUpTo(track.length - 1);
}

function span({ clockShiftMs, nights }: DetectorState, from: Fix, to: Fix) {
  const endAt = ({ lat, lng }: Fix) => ({ lat, lng, overnight: isOvernightPlace(nights, { lat, lng }) });
  return {
    startAt: Math.round(from.ts - clockShiftMs),
    endAt: Math.round(to.ts - clockShiftMs),
    start: endAt(from),
    end: endAt(to),
  };
}

/** Where and when a leg began, if the phone woke only after that: at the parked car, else where the phone lay. */
function unseenDeparture({ car }: DetectorState, track: Fix[], { first }: Leg): Fix | null {
  const [rest, woke] = [track[first - 1], track[first] as Fix];
  if (!rest || woke.ts - rest.ts <= THRESHOLDS.holeMs) return null;
  if (metresBetween(rest, woke) > THRESHOLDS.longestUnseenM) return null;
  const { lat, lng } = car && metresBetween(car, rest) <= THRESHOLDS.walkToCarM ? car : rest;
  const travelMs = (estimateRoadMetres({ lat, lng }, woke) / THRESHOLDS.townSpeed) * 1000;
  return { ...rest, lat, lng, ts: Math.max(rest.ts, woke.ts - travelMs - 1) };
}
