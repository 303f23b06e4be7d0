import { encodePolyline, LIMITS, type Point, type Route, type Stop } from "@team-mileage/domain";
import simplify from "simplify-js";
import { displacement } from "./length.ts";

const TOLERANCE_M = 5;
const MOST_POINTS = LIMITS.routePoints / 5;

/** The line as drawn on a map: within a few metres of the track, or coarser if it is very long. */
export function routeOf(line: Point[], stops: Stop[]): Route {
  let points = line.map(({ lat, lng }) => ({ lat, lng, ...displacement(line[0] as Point, { lat, lng }) }));
  let toleranceM = TOLERANCE_M;
  do {
    points = simplify(points, toleranceM) as typeof points;
    toleranceM *= 2;
  } while (points.length > MOST_POINTS);
  return { polyline: encodePolyline(points), stops };
}
