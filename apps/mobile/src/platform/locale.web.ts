new Worker("/app/warm-up.js");

export const LOCALE = navigator.language;

export const USES_24_HOURS = undefined;

/** A browser tells its zone only through a new formatter, which is too slow to make for each line of a list. */
const FRESH_MS = 5_000;
let read: { at: number; name: string } | undefined;

export function zoneName(): string {
  if (!read || Math.abs(Date.now() - read.at) > FRESH_MS) {
    read = { at: Date.now(), name: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return read.name;
}
