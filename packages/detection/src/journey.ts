import { estimateRoadMetres, metresBetween, type Point, type Stop } from "@team-mileage/domain";
import type { Fix } from "./fix.ts";
import { type Length, measureLength } from "./length.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** The fixes of each leg of one journey. None is empty. */
export type Journey = Fix[][];

/** Where and when a journey began, if the phone woke only afterwards: at the parked car, else where the phone lay. */
export function unseenDeparture(rest: Fix | undefined, woke: Fix, car: Point | null): Fix | null {
  if (!rest || woke.ts - rest.ts <= THRESHOLDS.holeMs) return null;
  if (metresBetween(rest, woke) > THRESHOLDS.longestUnseenM) return null;
  // The drive cannot have come from the car if the phone was first seen moving right where it had been lying.
  const fromCar =
    car && metresBetween(car, rest) <= Math.min(THRESHOLDS.walkToCarM, metresBetween(rest, woke));
  const { lat, lng } = fromCar ? car : rest;
  const travelMs = Math.ceil((estimateRoadMetres({ lat, lng }, woke) / THRESHOLDS.townSpeed) * 1000);
  return { ...rest, lat, lng, ts: Math.max(rest.ts, woke.ts - travelMs) };
}

/** Adds up the legs. What the phone did during a stop counts only as the way from its start to its end. */
export function measureJourney(journey: Journey, departure: Fix | null): Length & { stops: Stop[] } {
  const unseenM = departure ? estimateRoadMetres(departure, journey[0]?.[0] as Fix) : 0;
  const total = { metres: unseenM, bridgedM: unseenM, stops: [] as Stop[] };
  let arrival: Fix | undefined;
  for (const fixes of journey) {
    if (arrival) {
      const { lat, lng, ts } = arrival;
      const leaving = fixes[0] as Fix;
      total.stops.push({ lat, lng, arrivedAt: ts, leftAt: leaving.ts, metres: Math.round(total.metres) });
      total.metres += metresBetween(arrival, leaving);
    }
    const { metres, bridgedM } = measureLength(fixes);
    total.metres += metres;
    total.bridgedM += bridgedM;
    arrival = fixes.at(-1);
  }
  return total;
}
