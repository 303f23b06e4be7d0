import { DAY_MS, HOUR_MS, metresBetween, type Point } from "@team-mileage/domain";
import type { Stay } from "./state.ts";
import { THRESHOLDS } from "./thresholds.ts";

const REMEMBERED = 8;

const isNear = (a: Point, b: Point) => metresBetween(a, b) <= 2 * THRESHOLDS.fenceM;

export const isOvernightPlace = (nights: Point[], point: Point) =>
  nights.some((night) => isNear(night, point));

/** Adds a stay if it has lasted a night by now. The sun's time at its longitude stands in for a time zone. */
export function rememberNight(nights: Point[], { centre, since }: Stay, now: number): Point[] {
  const nightOf = (time: number) => Math.floor((time + (centre.lng / 15 - 3) * HOUR_MS) / DAY_MS);
  if (now - since < THRESHOLDS.nightMs || nightOf(since) === nightOf(now)) return nights;
  return [centre, ...nights.filter((night) => !isNear(night, centre))].slice(0, REMEMBERED);
}
