// A driver's tax year, for the page and the PDF alike. Every total is the sum of its drives, each rounded first.

import { driveValue } from "../drives/valuation.ts";
import { groupBy } from "../lists.ts";
import { divideRounding, formatDecimal } from "../money/decimal.ts";
import { toHundredths, type Unit } from "../money/distance.ts";
import { IRS_RATES } from "../money/irs-rates.ts";
import { cents, formatMoney, formatRate } from "../money/money.ts";
import type { RatePeriod } from "../money/rates.ts";
import type { FavoriteFields } from "../records/favorite.ts";
import type { VehicleFields } from "../records/vehicle.ts";
import { indexPurposes, type RateBook } from "../teams/rate-book.ts";
import { type Team, teamDefaults, type User } from "../teams/team.ts";
import { addDays, yearOf, yearRange } from "../time/calendar.ts";
import type { Claim, DeductionSums, TaxYear, UseDeduction, VehicleYear } from "./figures.ts";
import { unloggedDistance } from "./odometer.ts";
import {
  businessTable,
  DEDUCTIBLE_USES,
  type DeductibleUse,
  type Deduction,
  deduct,
  isDeductible,
  type Lack,
  lacksOf,
  TAX_CURRENCY,
  type TaxDrive,
  type TaxUse,
  taxUse,
  wasDriven,
} from "./tax-line.ts";

export interface TaxYearInput<Drive extends TaxDrive> {
  year: number;
  user: Pick<User, "role">;
  team: Pick<Team, "id" | "unit" | "currency" | "timeZone">;
  rateBooks: readonly RateBook[];
  /** At least those of `taxYearSpan`. */
  drives: readonly Drive[];
  vehicles: readonly (VehicleFields & { id: string })[];
  favorites: readonly FavoriteFields[];
  /** An admin's word that the team is their own business and pays for no drive outside their statements. */
  ownFirm?: boolean;
}

export interface TaxLine<Drive extends TaxDrive = TaxDrive> {
  drive: Drive;
  use: TaxUse;
  /** Of the year's unit. */
  hundredths: number;
  /** The name of a business drive's purpose. */
  purpose: string;
  deduction: Deduction | null;
  lacks: Lack[];
}

const sum = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);
const lengthOf = (lines: readonly TaxLine[]) => sum(lines, ({ hundredths }) => hundredths);
const decimal = (hundredths: number) => formatDecimal(hundredths, 2);
const share = (part: number, whole: number) =>
  whole === 0 ? null : formatDecimal(divideRounding(part * 1_000, whole), 1);

function deductionSums(lines: readonly TaxLine[]): DeductionSums {
  const mileage = sum(lines, ({ deduction }) => deduction?.mileageCents ?? 0);
  const fees = sum(lines, ({ deduction }) => deduction?.feeCents ?? 0);
  return {
    drives: lines.length,
    distance: decimal(lengthOf(lines)),
    mileage: decimal(mileage),
    fees: decimal(fees),
    total: decimal(mileage + fees),
    provisional: lines.some(({ deduction }) => deduction?.rate.provisional),
  };
}

/** A use's drives by rate period. Neighbouring periods with one rate, as charity's are, count as one. */
function deductionFor(use: DeductibleUse, all: readonly TaxLine[], table: RatePeriod[], year: number) {
  const range = yearRange(year);
  const lines = all.filter(({ deduction }) => deduction?.use === use);
  const changes = table.filter(
    ({ from, rate }, index) => from > range.from && from <= range.to && rate.e4 !== table[index - 1]?.rate.e4,
  );
  const periods = [range, ...changes].flatMap(({ from }, index) => {
    const next = changes[index];
    const to = next ? addDays(next.from, -1) : range.to;
    const within = lines.filter(({ drive }) => from <= drive.date && drive.date <= to);
    const rate = within[0]?.deduction?.rate;
    return rate ? [{ from, to, rate: formatRate(rate.e4), ...deductionSums(within) }] : [];
  });
  return { use, ...deductionSums(lines), periods } satisfies UseDeduction;
}

/** Who paid for a claimed drive. Null if it was paid before it was imported, by whoever that was. */
export const employerOf = ({ reimbursed, teamId }: TaxDrive, books: readonly RateBook[]) =>
  reimbursed ? null : (books.find((book) => book.teamId === teamId)?.teamName ?? "A former team");

function claimsOf(lines: readonly TaxLine[], { rateBooks, team }: TaxYearInput<TaxDrive>): Claim[] {
  const claimed = lines.filter(({ use }) => use === "claimed");
  const groups = groupBy(claimed, ({ drive }) => `${drive.teamId} ${drive.reimbursed}`);
  return [...groups.values()].map((group) => {
    const [{ drive: first }] = group;
    const { currency } = rateBooks.find(({ teamId }) => teamId === first.teamId) ?? team;
    const value = cents(sum(group, ({ drive }) => driveValue(drive, drive.rate) ?? 0));
    return {
      teamId: first.teamId,
      employer: employerOf(first, rateBooks),
      drives: group.length,
      distance: decimal(lengthOf(group)),
      value: formatMoney(value, currency),
      currency,
    };
  });
}

function vehicleYears(
  lines: readonly TaxLine[],
  driven: readonly TaxDrive[],
  input: TaxYearInput<TaxDrive>,
  unit: Unit,
) {
  const { year } = input;
  const { from, to } = yearRange(year);
  const [before, after] = [addDays(from, -1), addDays(to, 1)];
  const linesOf = groupBy(lines, ({ drive }) => drive.vehicleId);
  const drivenIn = groupBy(driven, ({ vehicleId }) => vehicleId);
  const all = { business: 0, total: 0 };

  const vehicles = input.vehicles.flatMap((vehicle): VehicleYear[] => {
    const { id, name, inServiceOn } = vehicle;
    const own = linesOf.get(id) ?? [];
    const logged = (drivenIn.get(id) ?? []).map(({ date, distance }) => ({
      date,
      hundredths: toHundredths(distance.metres, unit),
    }));
    const unlogged = unloggedDistance(vehicle, year, logged, unit);
    const idle = vehicle.archived || (inServiceOn ?? to) > to;
    if (idle && own.length === 0 && unlogged.cover === "none") return [];

    const usedFor = (wanted: TaxUse) => lengthOf(own.filter(({ use }) => use === wanted));
    const [claimed, commuting] = [usedFor("claimed"), usedFor("commute")];
    const business = usedFor("business") + claimed;
    const total = Math.max(lengthOf(own) + unlogged.hundredths, business + commuting);
    all.business += business;
    all.total += total;
    return [
      {
        id,
        name,
        inServiceOn,
        readings: vehicle.odometer.filter(({ date }) => before <= date && date <= after),
        odometer: unlogged.cover,
        total: decimal(total),
        business: decimal(business),
        claimed: decimal(claimed),
        commuting: decimal(commuting),
        other: decimal(total - business - commuting),
        unclassified: decimal(usedFor("unclassified")),
        unlogged: decimal(Math.max(0, unlogged.hundredths)),
        overLogged: decimal(Math.max(0, -unlogged.hundredths)),
        businessShare: share(business, total),
      },
    ];
  });
  return {
    vehicles,
    business: decimal(all.business),
    total: decimal(all.total),
    businessShare: share(all.business, all.total),
  };
}

/** The year's figures, and the drives behind them, oldest first. A drive's local start date decides its year. */
export function workOutTaxYear<Drive extends TaxDrive>(input: TaxYearInput<Drive>) {
  const { year, team, rateBooks, favorites } = input;
  const inUnitedStates = teamDefaults(team.timeZone).inUnitedStates && team.currency === TAX_CURRENCY;
  const unit = inUnitedStates ? "mi" : team.unit;
  const ownFirm = input.ownFirm === true && input.user.role === "admin";
  const books = new Map(rateBooks.map((book) => [book.teamId, book]));
  const current = books.get(team.id);
  if (ownFirm && current) books.set(team.id, { ...current, employment: current.employment?.statements });
  // Only an admin's own table is trusted: an employer's may have been edited to what it pays.
  const trusted = input.user.role === "admin" ? current : undefined;
  const tables = { ...IRS_RATES, ...(trusted && { business: businessTable(trusted) }) };
  // A table's first period reaches back to price a claim, but the IRS never allowed it for earlier years.
  const deducts = inUnitedStates && IRS_RATES.business.some(({ from }) => yearOf(from) <= year);
  const purposes = indexPurposes(rateBooks);

  const driven = input.drives.filter(wasDriven);
  const lines = driven
    .filter(({ date }) => yearOf(date) === year)
    .sort((a, b) => a.times.startAt - b.times.startAt)
    .map((drive): TaxLine<Drive> => {
      const { classification, teamId, distance } = drive;
      const use = taxUse(drive, books.get(teamId ?? ""));
      const entry = classification.status === "business" ? purposes.get(classification.purposeId) : undefined;
      const purpose = entry?.purpose.name ?? "";
      return {
        drive,
        use,
        purpose,
        hundredths: toHundredths(distance.metres, unit),
        deduction: deducts && isDeductible(use) ? deduct(drive, use, tables[use]) : null,
        lacks: lacksOf(drive, use, purpose, favorites),
      };
    });

  const deductions = DEDUCTIBLE_USES.map((use) => deductionFor(use, lines, tables[use], year));
  const taxYear: TaxYear = {
    year,
    unit,
    ...vehicleYears(lines, driven, input, unit),
    deductions: deducts ? deductions.filter(({ use, drives }) => use === "business" || drives > 0) : null,
    claims: claimsOf(lines, input),
    ownFirm,
  };
  return { taxYear, lines };
}
