import type { Drive, Snapshot } from "@team-mileage/client";
import {
  addDays,
  cents,
  driveValue,
  type FrozenRate,
  freezeRate,
  type LocalDate,
  sumCents,
  toHundredths,
  toMetres,
  type Unit,
} from "@team-mileage/domain";

/** The drives from a date on, without reading the years before it. */
export function drivesSince(newestFirst: readonly Drive[], from: LocalDate): Drive[] {
  // Zones put dates out of order, but never by more than this.
  const surelyBefore = addDays(from, -2);
  const end = newestFirst.findIndex(({ date }) => date < surelyBefore);
  return newestFirst.slice(0, end < 0 ? undefined : end).filter(({ date }) => date >= from);
}

/** The sum of the figures that the drives show, each rounded first, so that it agrees with the reports. */
export const totalMetres = (drives: readonly Drive[], unit: Unit) =>
  toMetres(
    drives.reduce((sum, { distance }) => sum + toHundredths(distance.metres, unit), 0),
    unit,
  );

export const totalCents = (drives: readonly Drive[]) =>
  sumCents(drives.map(({ valueCents }) => valueCents ?? cents(0)));

/** The rate that a drive would get with a purpose. One that has the purpose already keeps its frozen rate. */
export function rateFor(drive: Drive, purposeId: string, purposes: Snapshot["purposes"]): FrozenRate | null {
  if (drive.rate?.purposeId === purposeId) return drive.rate;
  const entry = purposes.get(purposeId);
  return entry ? freezeRate(entry, drive.date) : null;
}

/** What drives would be worth with a purpose. Null if one of them would have no rate. */
export function worthWith(drives: readonly Drive[], purposeId: string, purposes: Snapshot["purposes"]) {
  const values = drives.map((drive) => driveValue(drive, rateFor(drive, purposeId, purposes)));
  return values.every((value) => value !== null) ? sumCents(values) : null;
}
