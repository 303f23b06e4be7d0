import type { Classification } from "../drives/drive.ts";
import type { Stamp, Stamps } from "../records/record.ts";
import { MINUTE_MS } from "../time/calendar.ts";
import type { Change } from "./protocol.ts";

/**
 * Correcting a clock also adds the time that the request was under way, so an edit can look newer than
 * it is. No request lives this long, and between two edits closer than this, the one that hides a drive wins.
 */
export const REQUEST_DELAY_MS = 2 * MINUTE_MS;

/**
 * When a change was made, on the server's clock: shifted by the difference between the two clocks, and
 * never past `now`. A change dated after its own batch shows that the device's clock has jumped back,
 * so only its lower bound is believed.
 */
export function correctedTime(
  change: Pick<Change, "at" | "after">,
  deviceClock: number,
  now: number,
): number {
  const shifted = change.at > deviceClock ? change.after : change.at + (now - deviceClock);
  return Math.min(now, Math.max(change.after, shifted));
}

/** What to put in an edit's `seen`. */
export function seenOf(stamps: Stamps): Record<string, number> {
  return Object.fromEntries(Object.entries(stamps).map(([field, { at }]) => [field, at]));
}

/** Whether a device knew of a stamp: it made that edit itself, or had pulled it. */
export function knewOf(stamp: Stamp, deviceId: string, seenAt: number | undefined): boolean {
  return stamp.by === deviceId || seenAt === stamp.at;
}

/** 1 if a field's value lets others see more of a drive, else 0. */
function exposure(field: string, value: unknown): number {
  if (field === "deletedAt") return Number(value === null);
  if (field === "private") return Number(value === false);
  return Number(field === "classification" && (value as Classification).status === "business");
}

interface Stamped<Fields> {
  fields: Fields;
  stamps: Stamps;
}

/**
 * Merges an edit into a record field by field. A field takes the edit if its device knew the current value,
 * or else if the edit is later. Its stamp only ever rises. `won` holds the fields that were taken.
 */
export function mergeEdit<Fields extends object>(
  record: Stamped<Fields>,
  edit: { fields: Partial<Fields>; seen: Record<string, number> },
  stamp: Stamp,
): Stamped<Fields> & { won: Partial<Fields> } {
  const won: Partial<Fields> = {};
  const stamps = { ...record.stamps };
  for (const field of Object.keys(edit.fields) as (keyof Fields & string)[]) {
    const held = stamps[field];
    if (held && !knewOf(held, stamp.by, edit.seen[field])) {
      const uncovering = exposure(field, edit.fields[field]) - exposure(field, record.fields[field]);
      if (stamp.at <= held.at + uncovering * REQUEST_DELAY_MS) continue;
    }
    won[field] = edit.fields[field];
    stamps[field] = held && held.at >= stamp.at ? { ...stamp, at: held.at + 1 } : stamp;
  }
  return { fields: { ...record.fields, ...won }, stamps, won };
}

/** The fields in which a copy of a record is ahead of another. */
export function newerFields(copy: Stamps, other: Stamps): string[] {
  return Object.entries(copy)
    .filter(([field, { at }]) => at > (other[field]?.at ?? Number.NEGATIVE_INFINITY))
    .map(([field]) => field);
}
