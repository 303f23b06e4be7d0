/// <reference types="rails-timezone" />
import {
  addDays,
  EARLIEST_DATE,
  HOUR_MS,
  instantAt,
  isTimeZone,
  type LocalDate,
  localTime,
  MINUTE_MS,
} from "@team-mileage/domain";
import railsZones from "rails-timezone";
import { type DateOrder, type Draft, NOON } from "../draft.ts";
import { invalid, quoted } from "../line-note.ts";
import { zoneWithOffset } from "../offsets.ts";
import type { Field } from "./layouts.ts";
import { dateOf, type Moment, parseMoment } from "./moments.ts";

type Stated = Omit<Moment, "day"> & { date?: LocalDate };

/** What a date cell and a time cell say together. */
function stated(cells: [date: string, time: string], name: string, order: DateOrder): Stated {
  const said: Stated = {};
  for (const [index, cell] of cells.entries()) {
    if (cell === "") continue;
    const moment = parseMoment(cell);
    const date = moment?.day && dateOf(moment.day, order);
    if (!moment || date === null || (date && date < EARLIEST_DATE)) {
      const example = index === 0 ? "a date such as 2026-03-09" : "a time such as 08:30";
      invalid(`The ${name} ${quoted(cell)} is not ${example}.`);
    }
    said.date ??= date;
    said.time = moment.time ?? said.time;
    said.offset ??= moment.offset;
  }
  return said;
}

/** Everlance names zones as Ruby on Rails does: "Pacific Time (US & Canada)". */
function zoneNamed(cell: string): string {
  const zone = [railsZones.from(cell), cell].find((name) => typeof name === "string" && isTimeZone(name));
  return zone ?? invalid(`The time zone ${quoted(cell)} is not a name such as America/Denver.`);
}

function instant(date: LocalDate, time: string, offset: Moment["offset"], zone: string): number {
  if (offset === undefined) return instantAt(date, time, zone);
  return Date.parse(`${date}T${time}Z`) - (offset === "utc" ? 0 : offset * MINUTE_MS);
}

// With no end date, an earlier end time means past midnight, unless that makes a drive longer than this.
const LONGEST_OVERNIGHT_MS = 16 * HOUR_MS;

export function timesInRow(
  cell: (field: Field) => string,
  order: DateOrder,
  usersZone: string,
): Pick<Draft, "times" | "clock"> {
  const start = stated([cell("date"), cell("startTime")], "start", order);
  const end = stated([cell("endDate"), cell("endTime")], "end", order);
  if (!start.date) invalid("The date is missing.");
  const zone = cell("timeZone") ? zoneNamed(cell("timeZone")) : usersZone;
  if (!start.time) {
    const startAt = instantAt(start.date, NOON, zone);
    return { clock: "date", times: { startAt, endAt: startAt, timeZone: zone } };
  }

  const startAt = instant(start.date, start.time, start.offset, zone);
  let endAt = startAt;
  if (end.time) {
    const { time, offset = start.offset } = end;
    endAt = instant(end.date ?? start.date, time, offset, zone);
    // The clocks went back on the way, and the end is the second time that they showed this.
    if (endAt < startAt && localTime(endAt, zone) === localTime(endAt + HOUR_MS, zone)) endAt += HOUR_MS;
    if (endAt < startAt && !end.date) {
      const nextDay = instant(addDays(start.date, 1), time, offset, zone);
      if (nextDay - startAt <= LONGEST_OVERNIGHT_MS) endAt = nextDay;
    }
  }
  const timeZone = typeof start.offset === "number" ? zoneWithOffset(startAt, start.offset, zone) : zone;
  const clock = start.offset === undefined && !cell("timeZone") ? "wall" : "instant";
  return { clock, times: { startAt, endAt, timeZone } };
}
