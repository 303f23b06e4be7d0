import type { Point } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import type { Screen } from "./screening.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** Where the phone is resting. */
export interface Stay {
  /** The newest fix that places it there. */
  fix: Fix;
  /** The middle of the geofence. */
  centre: Point;
  since: number;
}

/** The time from leaving one resting place to reaching the next. It may hold no drive, or several. */
export interface Outing {
  /** The resting place that it left, if one was known. */
  origin: Fix | null;
  /** Its fixes are those of the track from this time on. */
  from: number;
  openedAt: number;
  /** Time spent at a vehicle's pace so far. */
  fastMs: number;
  /** The start rule was met. */
  driving: boolean;
  /** When the driver pressed Start, if they did. */
  pressedAt: number | null;
  /** The last movement that was surely no drift, and its time. */
  mark: Fix | null;
  movedAt: number;
  /** When it last moved as a vehicle does. */
  drivenAt: number;
  /** A running estimate, for display. */
  metres: number;
  /** Since exact fixes stopped at speed: the coarse one that proves the most progress. */
  glimpse: Fix | null;
}

export interface EndedOuting extends Outing {
  to: number;
  /** The fixes stopped while the car was at speed. */
  interrupted: boolean;
}

/**
 * All that the detector remembers but the track. It is plain JSON of a bounded size.
 * Its times, and the track's, are on a clock that never runs backwards: the phone's plus `clockShiftMs`.
 */
export interface DetectorState extends Screen {
  version: 1;
  /** The latest time of which the detector has full knowledge. */
  now: number;
  /** The phone's clock at the last event. */
  clock: number;
  clockShiftMs: number;
  /** Where the phone last certainly moved to. */
  anchor: Fix | null;
  /** The speed at the newest believed fix. */
  speed: number;
  motion: { activity: string; at: number } | null;
  /** GPS stays on until then to see whether a drive has begun. */
  checkUntil: number;
  /** The last coarse fix that switched GPS on. The same tower does not do so again at once. */
  wokenBy: Fix | null;
  stay: Stay | null;
  outing: Outing | null;
  /** Waiting for `collectDrives`. */
  ended: EndedOuting[];
  /** Fixes before this time belong to outings that are over. */
  endedAt: number;
  /** Where the car is thought to stand. */
  car: (Point & { seenAt: number }) | null;
  /** The latest places where the phone spent a night. */
  nights: Point[];
}

export function initialState(): DetectorState {
  return {
    version: 1,
    now: 0,
    clock: 0,
    clockShiftMs: 0,
    last: null,
    leap: null,
    anchor: null,
    speed: 0,
    motion: null,
    checkUntil: 0,
    wokenBy: null,
    stay: null,
    outing: null,
    ended: [],
    endedAt: 0,
    car: null,
    nights: [],
  };
}

/** Stored fixes with an earlier `ts` can be deleted. */
export function trackNeededFrom({ ended, outing, last }: DetectorState): number {
  return ended[0]?.from ?? outing?.from ?? (last ? last.ts - THRESHOLDS.checkMs : 0);
}
