import type { Point } from "@team-mileage/domain";
import { isFast, pointOf } from "./movement.ts";
import type { DetectorState, Outing } from "./state.ts";
import { THRESHOLDS } from "./thresholds.ts";

export type GpsMode = "parked" | "checking" | "recording";

/** What the detector wants of the phone. Times are on the phone's clock. */
export interface DetectorStatus {
  gps: GpsMode;
  /** Where the geofence belongs: at the resting place, or on the way at the newest fix. Null until the first exact fix. */
  fence: (Point & { radiusM: number }) | null;
  /** When a `time` event would next change something, if no fix comes first. */
  settleAt: number | null;
  /** The drive in progress. Its start and distance are rough until it ends. */
  recording: { startAt: number; metres: number; manual: boolean } | null;
}

/** When an outing's stillness has lasted long enough for GPS to go off. */
export function restsAt({ checkUntil, last }: DetectorState, outing: Outing): number {
  if (outing.pressedAt !== null) return outing.movedAt + THRESHOLDS.forgottenMs;
  if (!outing.driving) return Math.max(checkUntil, outing.drivenAt + THRESHOLDS.checkMs);
  const walking = last?.activity === "walking";
  return Math.min(
    outing.movedAt + THRESHOLDS.stopAfterMs,
    outing.drivenAt + (walking ? THRESHOLDS.stopAfterMs : THRESHOLDS.crawlMs),
  );
}

/** Whether the fixes stopped while the car was at speed. */
export const wentSilent = ({ last, speed, now }: DetectorState) =>
  last !== null && speed > THRESHOLDS.cruisingSpeed && now - last.ts > THRESHOLDS.holeMs;

/** When an outing is over. One that may be in a tunnel, or just out of one, stays open with GPS off. */
export function endsAt(state: DetectorState, outing: Outing): number {
  const { last, leap } = state;
  const rests = restsAt(state, outing);
  const mayGoOn = wentSilent(state) || (last !== null && leap !== null && isFast(last, leap));
  return outing.driving && mayGoOn ? Math.max(rests, outing.movedAt + THRESHOLDS.longestHoleMs) : rests;
}

export function statusOf(state: DetectorState): DetectorStatus {
  const { outing, now, checkUntil, clockShiftMs, stay, last } = state;
  const underWay = outing !== null && now < restsAt(state, outing);
  const checking = underWay || now < checkUntil;
  const centre = outing ? last : stay?.centre;
  const due = [checkUntil, ...(outing ? [restsAt(state, outing), endsAt(state, outing)] : [])].filter(
    (time) => time > now,
  );
  return {
    gps: underWay && outing.driving ? "recording" : checking ? "checking" : "parked",
    fence: centre ? { ...pointOf(centre), radiusM: THRESHOLDS.fenceM } : null,
    settleAt: due.length > 0 ? Math.min(...due) - clockShiftMs : null,
    recording: outing?.driving
      ? {
          startAt: outing.openedAt - clockShiftMs,
          metres: Math.round(outing.metres),
          manual: outing.pressedAt !== null,
        }
      : null,
  };
}
