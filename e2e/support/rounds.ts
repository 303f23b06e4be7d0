// A driver's days of recorded drives between the same few places, for tests and benchmarks.
import { offset, seededRandom } from "@team-mileage/detection/testing";
import {
  type DriveFields,
  driveFields,
  encodePolyline,
  instantAt,
  type LocalDate,
  MINUTE_MS,
  metresAlong,
  type Point,
  placeAt,
} from "@team-mileage/domain";

const ZONE = "America/Denver";
const DENVER = { lat: 39.7392, lng: -104.9903 };

/** Name, and kilometres north and east of Denver. The round begins and ends at the first. */
const STOPS = [
  ["Home", -4, -9],
  ["Depot", 3, -2],
  ["North clinic", 12, -7],
  ["Mill Road", 16, 2],
  ["Care home", 9, 8],
  ["Pharmacy", 4, 13],
  ["East clinic", -3, 16],
  ["Day centre", -9, 9],
  ["Hospice", -14, 3],
  ["Supplier", -8, -1],
  ["Lab", -12, -7],
  ["School", -8, -13],
  ["Grocery", -1, -14],
] as const;

const TURNS = 8;
const POINTS_A_BLOCK = 12;

/** Along a street grid: east or west, then north or south, block by block. */
function streets(from: Point, to: Point, random: () => number): Point[] {
  const shares = () => [...Array.from({ length: TURNS / 2 - 1 }, random).sort(), 1];
  const [across, up] = [shares(), shares()];
  const corners = across.flatMap((x, i) => [
    [x, up[i - 1] ?? 0],
    [x, up[i]!],
  ]);
  return corners.flatMap(([x, y], i) => {
    const [lastX, lastY] = corners[i - 1] ?? [0, 0];
    return Array.from({ length: POINTS_A_BLOCK + 1 }, (_, step) => {
      const along = (a: number, b: number) => a + ((b - a) * step) / POINTS_A_BLOCK;
      return {
        lat: from.lat + (to.lat - from.lat) * along(lastY!, y!),
        lng: from.lng + (to.lng - from.lng) * along(lastX!, x!),
      };
    });
  });
}

/** The 13 drives of one day, oldest first and unclassified. Parking spots vary from day to day. */
export function aRound(date: LocalDate, vehicleId: string): DriveFields[] {
  const random = seededRandom(Date.parse(date) / MINUTE_MS);
  const places = STOPS.map(([name, north, east]) =>
    placeAt(name, offset(DENVER, north * 1000 + 80 * random(), east * 1000 + 80 * random()), "Denver"),
  );
  return places.map((start, leg) => {
    const end = places[(leg + 1) % places.length]!;
    const track = streets(start.point!, end.point!, random);
    const metres = Math.round(metresAlong(track));
    const startAt = instantAt(date, "07:30", ZONE) + leg * 45 * MINUTE_MS;
    return driveFields({
      start,
      end,
      vehicleId,
      distance: { metres, basis: "recorded" },
      times: { startAt, endAt: startAt + Math.round(metres / 750) * MINUTE_MS, timeZone: ZONE },
      route: { polyline: encodePolyline(track), stops: [] },
      origin: { source: "auto" },
    });
  });
}

/** A round as its driver classifies it: business but for the last two drives. */
export const asUsual = (round: DriveFields[], purposeId: string): DriveFields[] =>
  round.map((drive, leg) => ({
    ...drive,
    classification: leg < round.length - 2 ? { status: "business", purposeId } : { status: "personal" },
  }));
