import { encodePolyline, LIMITS, METRES_PER_DEGREE, type Route, type Stop } from "@team-mileage/domain";
import simplify from "simplify-js";
import type { Milestone } from "./length.ts";
import { hasMoved } from "./movement.ts";
import { THRESHOLDS } from "./thresholds.ts";

const TOLERANCE_M = 5;
const MOST_POINTS = LIMITS.routePoints / 5;
const MOST_STOPS = 200;

/** The pauses at which a drive can be split; the longest ones, if there are very many. */
function shortStops(line: Milestone[], clockShiftMs: number): Stop[] {
  const stops: Stop[] = [];
  let here = line[0] as Milestone;
  for (const next of line) {
    if (!hasMoved(here.fix, next.fix)) continue;
    const leftAt = Math.round(next.fix.ts - ((next.metres - here.metres) / THRESHOLDS.drivingSpeed) * 1000);
    if (here.metres > 0 && leftAt - here.fix.ts >= THRESHOLDS.shortStopMs) {
      const { lat, lng, ts } = here.fix;
      const metres = Math.round(here.metres);
      stops.push({
        lat,
        lng,
        arrivedAt: Math.round(ts - clockShiftMs),
        leftAt: leftAt - clockShiftMs,
        metres,
      });
    }
    here = next;
  }
  return stops
    .sort((a, b) => b.leftAt - b.arrivedAt - (a.leftAt - a.arrivedAt))
    .slice(0, MOST_STOPS)
    .sort((a, b) => a.arrivedAt - b.arrivedAt);
}

/** The line as drawn on a map: within a few metres of the track, or coarser if it is very long. */
export function routeOf(line: Milestone[], clockShiftMs: number): Route {
  let points = line.map(({ fix: { lat, lng } }) => ({
    lat,
    lng,
    x: lng * Math.cos(((line[0] as Milestone).fix.lat * Math.PI) / 180),
    y: lat,
  }));
  let toleranceM = TOLERANCE_M;
  do {
    points = simplify(points, toleranceM / METRES_PER_DEGREE) as typeof points;
    toleranceM *= 2;
  } while (points.length > MOST_POINTS);
  return { polyline: encodePolyline(points), stops: shortStops(line, clockShiftMs) };
}
