import { instantAt, MINUTE_MS, timeZoneNames } from "@team-mileage/domain";

/**
 * A drive needs a named zone, and files often give only an offset. This is the user's zone where that has the
 * offset at the time, else one that does, so that the drive keeps the date and time that the file shows.
 */
export function zoneWithOffset(instant: number, offsetMinutes: number, usersZone: string): string {
  const wall = new Date(instant + offsetMinutes * MINUTE_MS).toISOString();
  const fits = (zone: string) => instantAt(wall.slice(0, 10), wall.slice(11, -1), zone) === instant;
  if (fits(usersZone)) return usersZone;
  const hours = offsetMinutes / 60;
  // These names carry the opposite sign.
  if (Number.isInteger(hours) && hours >= -12 && hours <= 14)
    return `Etc/GMT${hours > 0 ? "-" : "+"}${Math.abs(hours)}`;
  const zone = zonesByOffset.get(offsetMinutes);
  if (zone === null || (zone && fits(zone))) return zone ?? usersZone;
  const found = timeZoneNames().find(fits) ?? null;
  zonesByOffset.set(offsetMinutes, found);
  return found ?? usersZone;
}

// Searching every zone for each row of a file from India would take minutes.
const zonesByOffset = new Map<number, string | null>();

/** The minutes in a closing "+05:30", "-0700" or "+02". */
export function closingOffset(text: string): number | null {
  const [, sign, hours, minutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(text) ?? [];
  return sign ? (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : null;
}
