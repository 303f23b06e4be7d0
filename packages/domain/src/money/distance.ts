import { divideRounding, formatDecimal, parseDecimal } from "./decimal.ts";

export const UNITS = ["mi", "km"] as const;
export type Unit = (typeof UNITS)[number];

const MILLIMETRES: Record<Unit, number> = { mi: 1_609_344, km: 1_000_000 };

/** Whole metres as hundredths of a unit, half up. This is the figure that is shown, summed and paid. */
export function toHundredths(metres: number, unit: Unit): number {
  return divideRounding(metres * 100_000, MILLIMETRES[unit]);
}

/** Hundredths of a unit as whole metres. `toHundredths` gives the same figure back. */
export function toMetres(hundredths: number, unit: Unit): number {
  return divideRounding(hundredths * MILLIMETRES[unit], 100_000);
}

/** "10.25" in a unit as whole metres, rounded to a hundredth of the unit first. Null if negative or unreadable. */
export function parseDistance(input: string | number, unit: Unit): number | null {
  const hundredths = parseDecimal(input, 2, true);
  return hundredths === null || hundredths < 0 ? null : toMetres(hundredths, unit);
}

export function formatDistance(metres: number, unit: Unit): string {
  return formatDecimal(toHundredths(metres, unit), 2);
}

/** Whether two distances show as the same figure, so that saving a field untouched is no edit. */
export const readTheSame = (aM: number, bM: number, unit: Unit) =>
  toHundredths(aM, unit) === toHundredths(bM, unit);
