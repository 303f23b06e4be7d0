import { EARLIEST_DATE, type LocalDate, yearOf } from "../time/calendar.ts";
import { formatRate, type Rate } from "./money.ts";

/** A rate that holds from a date until the next period. The first period reaches back indefinitely. */
export interface RatePeriod {
  from: LocalDate;
  rate: Rate;
}

/** A null rate hands that stretch back to the program's table. */
export interface PurposePeriod {
  from: LocalDate;
  rate: Rate | null;
}

export interface Program {
  id: string;
  name: string;
  rateSource: "irs" | "custom";
  /** The published table of an IRS program, oldest first. Empty in a custom one. */
  rates: RatePeriod[];
}

export interface Purpose {
  id: string;
  programId: string;
  name: string;
  isDefault: boolean;
  archived: boolean;
  /** Oldest first. Empty while the purpose follows its program throughout. */
  rates: PurposePeriod[];
}

export interface RateInForce extends Rate {
  /** The date lies past the table's last year, so the published rate may differ. */
  provisional: boolean;
}

/** "0.725/mi" */
export const describeRate = ({ e4, unit }: Rate) => `${formatRate(e4)}/${unit}`;

function periodOn<Period extends { from: LocalDate }>(
  periods: Period[],
  date: LocalDate,
): Period | undefined {
  return periods.findLast(({ from }) => from <= date) ?? periods[0];
}

/** The rate that a published table gives for a local date. */
export function publishedRateOn(table: RatePeriod[], date: LocalDate): RateInForce | null {
  const period = periodOn(table, date);
  return period ? { ...period.rate, provisional: yearOf(date) > yearOf(period.from) } : null;
}

/** The purpose's own rate on a local date, else its program's. Null where nobody has given one. */
export function rateOn(purpose: Purpose, program: Program, date: LocalDate): RateInForce | null {
  const own = periodOn(purpose.rates, date)?.rate;
  return own ? { ...own, provisional: false } : publishedRateOn(program.rates, date);
}

/** The periods less the one that starts on a date, whose days go to the period before it. */
export function withoutPeriod<Period extends { from: LocalDate }>(
  periods: Period[],
  date: LocalDate,
): Period[] {
  return periods.filter(({ from }) => from !== date);
}

/** Adds a period, or replaces the one that starts on the same date. */
export function withPeriod<Period extends { from: LocalDate }>(periods: Period[], period: Period): Period[] {
  return [...withoutPeriod(periods, period.from), period].sort((a, b) => (a.from < b.from ? -1 : 1));
}

/**
 * A purpose's periods with a rate that starts on a date. Earlier dates keep the rate they had.
 * Where they had none, this first rate reaches back to them.
 */
export function scheduleRate(purpose: Purpose, program: Program, from: LocalDate, rate: Rate | null) {
  if (purpose.rates.length + program.rates.length === 0) return [{ from: EARLIEST_DATE, rate }];
  const periods = purpose.rates.length > 0 ? purpose.rates : [{ from: EARLIEST_DATE, rate: null }];
  return withPeriod(periods, { from, rate });
}

/**
 * A purpose's periods with today's rate replaced.
 * Where it follows a published table, only the table's current period changes.
 */
export function editCurrentRate(purpose: Purpose, program: Program, today: LocalDate, rate: Rate) {
  const own = periodOn(purpose.rates, today);
  if (own?.rate || program.rates.length === 0)
    return withPeriod(purpose.rates, { from: own?.from ?? EARLIEST_DATE, rate });

  const nextYear = `${yearOf(today) + 1}-01-01`;
  const boundaries = [...program.rates, ...purpose.rates]
    .map((period) => period.from)
    .concat(`${yearOf(today)}-01-01`, nextYear)
    .sort();
  const from = boundaries.findLast((date) => date <= today) ?? today;
  const until = boundaries.find((date) => date > today) ?? nextYear;
  const periods = scheduleRate(purpose, program, from, rate);
  return periods.some((period) => period.from === until)
    ? periods
    : withPeriod(periods, { from: until, rate: null });
}
