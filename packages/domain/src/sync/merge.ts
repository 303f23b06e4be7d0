import type { Stamp, Stamps } from "../records/record.ts";
import { MINUTE_MS } from "../time/calendar.ts";
import { exposure } from "./exposure.ts";
import type { Change } from "./protocol.ts";

/**
 * Correcting a clock also adds the time that the request was under way, so an edit can look newer than
 * it is. No request lives this long, and between two edits closer than this, the one that hides a drive wins.
 */
export const REQUEST_DELAY_MS = 2 * MINUTE_MS;

/**
 * Shifts a change's time by the difference between the two clocks, and never past `now`. A difference that is not
 * what it was at the device's last reply shows that its clock was changed, before the change or after.
 * One dated after its own batch shows that it has jumped back since, so the lower bound is the best guess.
 */
export function correctedTime(
  { at, after, offset }: Pick<Change, "at" | "after" | "offset">,
  deviceClock: number,
  now: number,
): Pick<Stamp, "at" | "between"> {
  const shifted = at + (now - deviceClock);
  const guess = Math.min(now, at > deviceClock ? after : Math.max(after, shifted));
  const steady =
    at <= deviceClock &&
    shifted >= after - REQUEST_DELAY_MS &&
    Math.abs(at + (offset ?? now - deviceClock) - shifted) <= REQUEST_DELAY_MS;
  return steady ? { at: guess } : { at: guess, between: [Math.min(after, now), now] };
}

/** What to put in an edit's `seen`. */
export function seenOf(stamps: Stamps): Record<string, number> {
  return Object.fromEntries(Object.entries(stamps).map(([field, { at }]) => [field, at]));
}

/** Whether a device knew of a stamp: it made that edit itself, or had pulled it. */
export function knewOf(stamp: Stamp, deviceId: string, seenAt: number | undefined): boolean {
  return stamp.by === deviceId || seenAt === stamp.at;
}

interface Stamped<Fields> {
  fields: Fields;
  stamps: Stamps;
}

const boundsOf = ({ at, between }: Stamp) => between ?? ([at, at] as const);

/** Stands for the device where two made the same choice, and nobody can tell which was last. */
const SEVERAL = "several";

/**
 * The stamp with which an edit takes a field from one that its device did not know of. Null if it loses.
 * To show more it must surely be the later one; to hide, it is enough that it may be.
 */
function contest(edit: Stamp, held: Stamp, level: number, heldLevel: number): Stamp | null {
  const [[earliest, latest], [heldEarliest, heldLatest]] = [boundsOf(edit), boundsOf(held)];
  if (level > heldLevel) return earliest > heldLatest + REQUEST_DELAY_MS ? edit : null;
  if (level < heldLevel) return latest > heldEarliest - REQUEST_DELAY_MS ? edit : null;
  const eitherMayBeLast = earliest < heldLatest && heldEarliest < latest;
  // Else the device that took the field could go on to undo the other's hiding as if it were its own.
  if (level <= 0 && eitherMayBeLast) {
    return {
      at: edit.at,
      by: SEVERAL,
      between: [Math.max(earliest, heldEarliest), Math.max(latest, heldLatest)],
    };
  }
  return edit.at > held.at ? edit : null;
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
    const taken =
      held && !knewOf(held, stamp.by, edit.seen[field])
        ? contest(stamp, held, exposure(field, edit.fields[field]), exposure(field, record.fields[field]))
        : stamp;
    if (!taken) continue;
    won[field] = edit.fields[field];
    stamps[field] =
      held && held.at >= taken.at ? { ...taken, at: held.at + 1, between: boundsOf(taken) } : taken;
  }
  return { fields: { ...record.fields, ...won }, stamps, won };
}

function lastEdit({ fields, stamps }: Stamped<object>, field: string) {
  const stamp = stamps[field] as Stamp;
  const [earliest, latest] = boundsOf(stamp);
  return { ...stamp, earliest, latest, level: exposure(field, Reflect.get(fields, field)) };
}

type LastEdit = ReturnType<typeof lastEdit>;
const follows = (later: LastEdit, earlier: LastEdit) =>
  later.at > earlier.at && later.earliest >= earlier.latest;

/**
 * The fields in which a copy of a record is ahead of another. Either may come from the other, or, around a restore,
 * from an edit that could not be dated. So a value that hides gives way only to one that is no earlier for sure.
 */
export function newerFields(copy: Stamped<object>, other: Stamped<object> | null): string[] {
  return Object.keys(copy.stamps).filter((field) => {
    if (!other?.stamps[field]) return true;
    const [own, held] = [lastEdit(copy, field), lastEdit(other, field)];
    if (own.by === held.by) return own.at > held.at;
    if (own.level !== held.level) return own.level > held.level ? follows(own, held) : !follows(held, own);
    return own.level <= 0 && own.latest !== held.latest ? own.latest > held.latest : own.at > held.at;
  });
}
