import type { Drive } from "@team-mileage/client";
import { type Cents, cents, type LocalDate, monthOf, type Status } from "@team-mileage/domain";

/** Parking and tolls, and the same total by classification. */
export type Spent = Record<Status | "parking" | "tolls" | "total", Cents>;

const NOTHING = cents(0);
const nothingSpent = (): Spent => ({
  business: NOTHING,
  personal: NOTHING,
  unclassified: NOTHING,
  parking: NOTHING,
  tolls: NOTHING,
  total: NOTHING,
});

function add(spent: Spent, { classification: { status }, parkingCents, tollCents }: Drive) {
  spent.parking = cents(spent.parking + parkingCents);
  spent.tolls = cents(spent.tolls + tollCents);
  spent[status] = cents(spent[status] + parkingCents + tollCents);
  spent.total = cents(spent.parking + spent.tolls);
}

/**
 * The twelve months that end with the one holding `last`, oldest first, in one pass over the drives.
 * Fees claimed in another currency can't be added to these, and are only counted.
 */
export function spending(
  drives: readonly Drive[],
  last: LocalDate,
  currency: string,
  vehicleId: string | null,
) {
  const starts = Array.from({ length: 12 }, (_, index) => monthOf(last, index - 11).from);
  const months = new Map(starts.map((start) => [start, nothingSpent()]));
  const vehicles = new Map<string, Spent>();
  const all = nothingSpent();
  let inOtherCurrencies = 0;
  for (const drive of drives) {
    if (drive.parkingCents + drive.tollCents === 0 || (vehicleId && drive.vehicleId !== vehicleId)) continue;
    const month = months.get(`${drive.date.slice(0, 7)}-01`);
    if (!month) continue;
    if (drive.rate && drive.rate.currency !== currency) {
      inOtherCurrencies += 1;
      continue;
    }
    const vehicle = vehicles.get(drive.vehicleId) ?? nothingSpent();
    vehicles.set(drive.vehicleId, vehicle);
    for (const spent of [all, month, vehicle]) add(spent, drive);
  }
  return { all, months: [...months], vehicles, inOtherCurrencies };
}
