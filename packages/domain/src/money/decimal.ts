const DECIMAL = /^(-?)(\d{0,12})(?:\.(\d*))?$/;

/**
 * Reads "12.5" as a whole number of 10^-places, with no float on the way.
 * Extra digits give null, or round half up when `round` is set. Anything else unreadable gives null.
 */
export function parseDecimal(input: string | number, places: number, round = false): number | null {
  const [, sign, whole = "", fraction = ""] = DECIMAL.exec(String(input).trim()) ?? [];
  if (whole === "" && fraction === "") return null;
  const extra = fraction.slice(places);
  if (!round && /[1-9]/.test(extra)) return null;
  const scaled = Number(whole + fraction.slice(0, places).padEnd(places, "0")) + (extra >= "5" ? 1 : 0);
  return sign && scaled ? -scaled : scaled;
}

/** Writes a whole number of 10^-places, dropping trailing zeros down to `minPlaces`. */
export function formatDecimal(scaled: number, places: number, minPlaces = places): string {
  const digits = String(Math.abs(scaled)).padStart(places + 1, "0");
  const point = digits.length - places;
  let end = digits.length;
  while (end > point + minPlaces && digits[end - 1] === "0") end -= 1;
  return `${scaled < 0 ? "-" : ""}${digits.slice(0, point)}${end > point ? "." : ""}${digits.slice(point, end)}`;
}

/** Divides whole numbers that are not negative, rounding half up. The only rounding of money and distance. */
export function divideRounding(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}
