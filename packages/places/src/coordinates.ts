import type { Point } from "@team-mileage/domain";

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?) ?°? ?`;
const POSITION = new RegExp(String.raw`^\(?${DEGREES}([NS])?(?: ?[,;] ?| )${DEGREES}([EW])?\)?$`);

/** "39.7392, -104.9903" or "39.7392° N, 104.9903° W", as maps copy them. Null for other text. */
export function parseCoordinates(text: string): Point | null {
  const match = POSITION.exec(text.trim().toUpperCase().replace(/\s+/g, " ").replaceAll("\u2212", "-"));
  // Two bare whole numbers are more likely the start of an address.
  if (!match || !/[.,°]/.test(text)) return null;
  const lat = match[2] === "S" ? -Math.abs(Number(match[1])) : Number(match[1]);
  const lng = match[4] === "W" ? -Math.abs(Number(match[3])) : Number(match[3]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
