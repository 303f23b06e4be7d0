// Phones' Intl gets zone offsets wrong, so the zone data travels with the code, behind this one module.
import moment from "moment-timezone";
import { type LocalDate, MINUTE_MS, utcDate } from "./calendar.ts";

export const isTimeZone = (name: string) => moment.tz.zone(name) !== null;
export const timeZoneNames = () => moment.tz.names();

function zoneNamed(name: string) {
  const zone = moment.tz.zone(name);
  if (!zone) throw new Error(`Unknown time zone ${name}`);
  return zone;
}

const wallClockMs = (ms: number, timeZone: string) => ms - zoneNamed(timeZone).utcOffset(ms) * MINUTE_MS;

/** The date that a wall calendar in the zone shows at an instant. */
export function localDate(ms: number, timeZone: string): LocalDate {
  return utcDate(wallClockMs(ms, timeZone));
}

/** The "HH:mm" that a wall clock in the zone shows at an instant. */
export function localTime(ms: number, timeZone: string): string {
  return new Date(wallClockMs(ms, timeZone)).toISOString().slice(11, 16);
}

/** The instant of a date and "HH:mm[:ss]" in a zone. A skipped time moves forward; a repeated one takes the first. */
export function instantAt(date: LocalDate, time: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${time}Z`);
  return wall + zoneNamed(timeZone).parse(wall) * MINUTE_MS;
}
