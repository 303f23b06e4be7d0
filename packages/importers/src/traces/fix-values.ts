import type { Fix } from "@team-mileage/detection";
import { parseInstant } from "@team-mileage/domain";
import { invalid, quoted } from "../line-note.ts";

export type FixText = Partial<Record<"ts" | "lat" | "lng" | "accuracy" | "speed" | "activity", string>>;

// 1980, when GPS time began. Anything earlier is an unset clock, or seconds in place of milliseconds.
const EARLIEST_FIX = Date.UTC(1980, 0);
const LATEST_FIX = Date.UTC(2200, 0);

function number(name: string, text = ""): number | null {
  if (text.trim() === "") return null;
  const value = Number(text.replace(",", "."));
  return Number.isFinite(value) ? value : invalid(`The ${name} ${quoted(text)} is not a number.`);
}

function degrees(name: string, text: string | undefined, max: number): number {
  const value = number(name, text) ?? invalid(`The ${name} is missing.`);
  return Math.abs(value) <= max ? value : invalid(`The ${name} ${value} is not between -${max} and ${max}.`);
}

function instant(text: string): number {
  if (text === "") invalid("The time is missing.");
  // A spreadsheet saves 1773158405000 as 1.77316E+12, which gives hours of fixes one time.
  if (/^\d[.,]?\d{0,8}e\+?12$/i.test(text))
    invalid(`The time ${quoted(text)} was rounded by a spreadsheet. Use the file as it was recorded.`);
  // GPX times are UTC even where they do not say so.
  const ms = Number(text) || (parseInstant(text) ?? parseInstant(`${text}Z`));
  if (ms === null || ms < EARLIEST_FIX || ms > LATEST_FIX) {
    invalid(`The time ${quoted(text)} is not a date since 1980, in epoch milliseconds or ISO 8601.`);
  }
  return Math.round(ms);
}

export function fixFrom(text: FixText): Fix {
  return {
    ts: instant(text.ts?.trim() ?? ""),
    lat: degrees("latitude", text.lat, 90),
    lng: degrees("longitude", text.lng, 180),
    accuracy: number("accuracy", text.accuracy),
    speed: number("speed", text.speed),
    activity: text.activity?.trim().toLowerCase() || null,
  };
}
