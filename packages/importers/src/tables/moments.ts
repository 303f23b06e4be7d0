// Dates and times as people and spreadsheets spell them. Date libraries want the format first, or guess the
// order of day and month cell by cell; here the order stays open until the whole column has been seen.
import { DAY_MS, foldText, isLocalDate, type LocalDate } from "@team-mileage/domain";
import type { DateOrder } from "../draft.ts";
import { closingOffset } from "../offsets.ts";

export interface Moment {
  /** With `open`, month and day may be the other way round. */
  day?: { year: number; month: number; day: number; open: boolean };
  /** "HH:mm:ss" */
  time?: string;
  /** Minutes ahead of UTC. "utc" fixes the instant but says nothing of where the car was. */
  offset?: number | "utc";
}

const MONTHS = "january february march april may june july august september october november december".split(
  " ",
);
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR = String.raw`(\d{4}|\d\d)(?![\d:])`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|\.)?`;
const MONTH_FIRST = { month: 1, day: 2, year: 3 };
const YEAR_FIRST = { year: 1, month: 2, day: 3 };
/** Each with the group that holds its year, month and day. */
const DATES = [
  { pattern: new RegExp(String.raw`^(\d\d?)[-/.] ?(\d\d?)[-/.] ?${YEAR}`), at: MONTH_FIRST, open: true },
  { pattern: /^(\d{4})[-/.年] ?(\d\d?|[a-z]{3})[-/.月] ?(\d\d?)(?!\d)[日.]?/, at: YEAR_FIRST },
  { pattern: /^(\d{4})(\d\d)(\d\d)(?!\d)/, at: YEAR_FIRST },
  {
    pattern: new RegExp(`^${DAY}[ /-]?(?:of )?([a-z]{3,9})\\.?[ /,-]*${YEAR}`),
    at: { day: 1, month: 2, year: 3 },
  },
  { pattern: new RegExp(`^([a-z]{3,9})\\.?[ /-]?${DAY}[ /,-]+${YEAR}`), at: MONTH_FIRST },
] as const;
const TIME =
  /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?)? ?(z|(?:utc|gmt)?(?:[+-]\d\d?:?(?:\d\d)?)?|[ecmp][sd]t)$/;
const NAMED_HOURS: Record<string, number> = {
  edt: -4,
  est: -5,
  cdt: -5,
  cst: -6,
  mdt: -6,
  mst: -7,
  pdt: -7,
  pst: -8,
};
/** Day 0 of a spreadsheet's calendar. */
export const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

const two = (value: number | string) => String(value).padStart(2, "0");

/** "2026-03-09T08:30:00", to the nearest second. */
export const wallText = (ms: number) => new Date(Math.round(ms / 1000) * 1000).toISOString().slice(0, 19);

/** In lower case and without a weekday. Most cells need no folding, which is slow. */
const plain = (cell: string) =>
  /^[\d/:-]+( [\d:]+)?$/.test(cell) ? cell : foldText(cell.slice(0, 80)).replace(WEEKDAY, "");

/** Spells out a spreadsheet's day number, or epoch seconds or milliseconds. */
function spelled(text: string): string {
  if (!/^\d{5}/.test(text)) return text;
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const wall = wallText(SERIAL_EPOCH + Number(text.replace(",", ".")) * DAY_MS).toLowerCase();
    return text.length === 5 ? wall.slice(0, 10) : wall;
  }
  return /^1\d{9}(\d{3})?$/.test(text) ? `${wallText(Number(text.padEnd(13, "0")))}z`.toLowerCase() : text;
}

function parseTime(text: string): Moment | null {
  const [, hourText, minute, second = "00", half, zone = ""] = TIME.exec(text) ?? [];
  if (hourText === undefined || (minute === undefined && !half)) return null;
  const hour = half ? (Number(hourText) % 12) + (half === "p" ? 12 : 0) : Number(hourText);
  if (Number(hourText) > (half ? 12 : 23) || Number(minute) > 59 || Number(second) > 59) return null;
  const time = `${two(hour)}:${minute ?? "00"}:${second}`;
  if (zone === "") return { time };
  const hours = NAMED_HOURS[zone];
  return { time, offset: hours ? hours * 60 : closingOffset(zone) || "utc" };
}

/** A date, a time or both. Null if the text is anything else. */
export function parseMoment(cell: string): Moment | null {
  const text = spelled(plain(cell));
  for (const date of DATES) {
    const match = date.pattern.exec(text);
    if (!match) continue;
    const yearText = match[date.at.year] ?? "";
    const monthText = match[date.at.month] ?? "";
    const year = Number(yearText) + (yearText.length === 4 ? 0 : Number(yearText) < 70 ? 2000 : 1900);
    const month = Number(monthText) || MONTHS.findIndex((name) => name.startsWith(monthText)) + 1;
    const day = { year, month, day: Number(match[date.at.day]), open: "open" in date };
    const rest = text.slice(match[0].length).replace(/^(?:t|,? (?:at |- )?|,)/, "");
    const clock: Moment | null = rest === "" ? {} : parseTime(rest);
    return clock && { day, time: clock.time, offset: clock.offset };
  }
  return parseTime(text);
}

/** The date in an order, or null if the calendar has no such day. */
export function dateOf(given: NonNullable<Moment["day"]>, order: DateOrder): LocalDate | null {
  const [month, day] = given.open && order === "dmy" ? [given.day, given.month] : [given.month, given.day];
  const date = `${given.year}-${two(month)}-${two(day)}`;
  // Asking the calendar is slow, and every month has 28 days.
  return (month >= 1 && month <= 12 && day >= 1 && day <= 28) || isLocalDate(date) ? date : null;
}

/** The only order in which a date can be read; "either" if it reads as two different dates. */
export function orderShownBy(cell: string): DateOrder | "either" | null {
  const match = DATES[0].pattern.exec(plain(cell));
  if (!match) return null;
  const [month, day] = [Number(match[1]), Number(match[2])];
  if (month === day || Math.min(month, day) > 12 || Math.max(month, day) > 31) return null;
  return month > 12 ? "dmy" : day > 12 ? "mdy" : "either";
}
