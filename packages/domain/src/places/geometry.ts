import polyline from "@mapbox/polyline";
import { LIMITS } from "../limits.ts";

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Roads over straight lines. It applies to straight lines only, never to a recorded track. */
export const ROAD_FACTOR = 1.3;

/** Great-circle distance, not rounded. */
export function metresBetween(a: Point, b: Point): number {
  const lat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const lng = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = lat * lat + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * lng * lng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The length of a line through some points, not rounded. */
export const metresAlong = (points: readonly Point[]) =>
  points.reduce((sum, point, index) => sum + metresBetween(points[index - 1] ?? point, point), 0);

/** A straight line × the road factor, in whole metres. */
export function estimateRoadMetres(a: Point, b: Point): number {
  return Math.round(metresBetween(a, b) * ROAD_FACTOR);
}

/** Google's polyline format, to five decimals. */
export function encodePolyline(points: Point[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

/** Evenly fewer points, with both ends, where a drive could not store them all. */
export function thinToLimit(points: Point[]): Point[] {
  if (points.length <= LIMITS.routePoints) return points;
  const step = Math.ceil(points.length / (LIMITS.routePoints - 1));
  return points.filter((_, index) => index % step === 0 || index === points.length - 1);
}

export function decodePolyline(encoded: string, precision = 5): Point[] {
  return polyline.decode(encoded, precision).map(([lat, lng]) => ({ lat, lng }));
}

/** Counts without decoding: each number ends in one character below "_". */
export function countPolylinePoints(encoded: string): number {
  let numbers = 0;
  for (let i = 0; i < encoded.length; i += 1) if (encoded.charCodeAt(i) < 95) numbers += 1;
  return numbers / 2;
}
