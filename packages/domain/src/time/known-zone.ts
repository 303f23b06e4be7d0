import { MINUTE_MS } from "./calendar.ts";
import { isTimeZone, localDate, localTime, timeZoneNames } from "./zones.ts";

/**
 * A device's zone as a name that the zone data has, since a drive in any other could not be saved.
 * For "GMT+05:30", or a zone newer than the data, it is one whose clocks are as many minutes ahead of UTC now.
 */
export function knownZone(name: string | null, minutesAhead: number, now: number): string {
  if (name && isTimeZone(name)) return name;
  const wallClock = new Date(now + minutesAhead * MINUTE_MS).toISOString();
  const agrees = (zone: string) => wallClock.startsWith(`${localDate(now, zone)}T${localTime(now, zone)}`);
  const names = timeZoneNames();
  return names.find((zone) => zone.startsWith("Etc/GMT") && agrees(zone)) ?? names.find(agrees) ?? "UTC";
}
