import { groupBy } from "../lists.ts";
import { METRES_PER_DEGREE, metresBetween } from "../places/geometry.ts";
import type { Place } from "../places/place.ts";
import { foldText } from "../text.ts";
import type { Classification, DriveFields } from "./drive.ts";

/** Nobody parks in the same bay twice. */
const SAME_PLACE_M = 250;
/** A drive this many times longer between the same places went somewhere else on the way. */
const DETOUR = 1.5;
/** So many of a route's latest drives must agree. A new habit replaces an old one after as many. */
const LATEST = 3;

type Leg = Pick<DriveFields, "start" | "end" | "distance">;

/** A place's band of latitude, or its address where it has no position. */
const bandOf = ({ point, address }: Place) =>
  point ? Math.floor((point.lat * METRES_PER_DEGREE) / SAME_PLACE_M) : foldText(address);

function bandsNear(place: Place) {
  const band = bandOf(place);
  if (band === "") return [];
  return typeof band === "number" ? [band - 1, band, band + 1] : [band];
}

const isNear = (a: Place, b: Place) =>
  a.point && b.point ? metresBetween(a.point, b.point) <= SAME_PLACE_M : a.point === b.point;

function isSameRoute(a: Leg, b: Leg): boolean {
  const [one, other] = [a.distance.metres, b.distance.metres];
  const alike = Math.max(one, other) <= DETOUR * Math.min(one, other);
  return alike && isNear(a.start, b.start) && isNear(a.end, b.end);
}

/** What work hours decided is not a habit of the driver's, and a ride says nothing of their own drives. */
function isDriversChoice(choice: Classification): boolean {
  return choice.status === "personal"
    ? !choice.auto && choice.kind !== "notDriving"
    : choice.status === "business";
}

const meaningOf = (choice: Classification) =>
  choice.status === "business" ? `for ${choice.purposeId}` : choice.status === "personal" && choice.kind;

/**
 * Learns from a driver's drives, newest first. The function given back suggests what the latest
 * drives on the same route all were, or else those on the way back, and null where they differ.
 * A recording that is itself in doubt gets no suggestion.
 */
export function habitsOf(history: readonly DriveFields[]): (drive: DriveFields) => Classification | null {
  const chosen = history.filter(({ classification }) => isDriversChoice(classification));
  const byBands = groupBy(chosen, ({ start, end }) => `${bandOf(start)}\n${bandOf(end)}`);

  function latestOn(leg: Leg): Classification[] {
    const found: DriveFields[] = [];
    for (const from of bandsNear(leg.start)) {
      for (const to of bandsNear(leg.end)) {
        const enough = found.length + LATEST;
        for (const earlier of byBands.get(`${from}\n${to}`) ?? []) {
          if (isSameRoute(leg, earlier) && found.push(earlier) === enough) break;
        }
      }
    }
    found.sort((a, b) => b.times.startAt - a.times.startAt);
    return found.slice(0, LATEST).map(({ classification }) => classification);
  }

  return (drive) => {
    const { origin, start, end, distance } = drive;
    if (origin.doubt || origin.interrupted || origin.mocked) return null;
    const there = latestOn(drive);
    const [last, ...before] = there.length > 0 ? there : latestOn({ start: end, end: start, distance });
    return last && before.every((choice) => meaningOf(choice) === meaningOf(last)) ? last : null;
  };
}
