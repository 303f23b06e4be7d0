import { cents } from "../money/money.ts";
import { decodePolyline, encodePolyline, metresBetween, type Point } from "../places/geometry.ts";
import { type Place, placeAt } from "../places/place.ts";
import { Problem } from "../problem.ts";
import { type Distance, type DriveFields, measuredMetres } from "./drive.ts";

/** Where a route passes a stop. How far along it lies decides between two passes of the same place. */
function indexAt(points: Point[], stop: Point, share: number): number {
  let length = 0;
  const along = points.map((point, i) => {
    length += metresBetween(points[i - 1] ?? point, point);
    return length;
  });
  const misses = points.map(
    (point, i) => metresBetween(point, stop) + Math.abs((along[i] ?? 0) - share * length) / 10,
  );
  return misses.reduce((best, miss, i) => (miss < (misses[best] ?? 0) ? i : best), 0);
}

/** A distance with each of its figures replaced by a part of it. */
function partOf({ metres, basis, bridgedM, firstM }: Distance, part: (whole: number) => number): Distance {
  return {
    metres: part(metres),
    basis,
    ...(bridgedM !== undefined && { bridgedM: part(bridgedM) }),
    ...(firstM !== undefined && { firstM: part(firstM) }),
  };
}

/**
 * The two drives on either side of one of a route's stops. Their metres add up to the whole, and an edited
 * distance is shared in proportion. Fees and notes stay with the first.
 */
export function splitDrive(drive: DriveFields, stopIndex: number, place?: Place): [DriveFields, DriveFields] {
  const { route, distance, times } = drive;
  const stop = route?.stops[stopIndex];
  if (!route || !stop) throw new Problem("invalid", "A drive can be split only at one of its stops.");
  if (drive.deletedAt !== null)
    throw new Problem("invalid", "A deleted drive can't be split. Restore it first.");
  const share = stop.metres / measuredMetres(distance);
  const before = (whole: number) => Math.round(whole * share);
  if (before(distance.metres) < 1 || before(distance.metres) >= distance.metres) {
    throw new Problem("invalid", "That stop is at the very start or end of the drive.");
  }

  const points = decodePolyline(route.polyline);
  const cut = indexAt(points, stop, share);
  const at = place ?? placeAt("", { lat: stop.lat, lng: stop.lng });
  // The driver may have edited the times since the stop was recorded.
  const within = (ms: number) => Math.min(Math.max(ms, times.startAt), times.endAt);
  const laterStops = route.stops
    .slice(stopIndex + 1)
    .map((it) => ({ ...it, metres: it.metres - stop.metres }));
  return [
    {
      ...drive,
      distance: partOf(distance, before),
      times: { ...times, endAt: within(stop.arrivedAt) },
      end: at,
      route: { polyline: encodePolyline(points.slice(0, cut + 1)), stops: route.stops.slice(0, stopIndex) },
    },
    {
      ...drive,
      distance: partOf(distance, (whole) => whole - before(whole)),
      times: { ...times, startAt: within(stop.leftAt) },
      start: at,
      route: { polyline: encodePolyline(points.slice(cut)), stops: laterStops },
      notes: "",
      parkingCents: cents(0),
      tollCents: cents(0),
    },
  ];
}
