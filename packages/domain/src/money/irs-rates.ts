import type { LocalDate } from "../time/calendar.ts";
import { rateE4 } from "./money.ts";
import type { RatePeriod } from "./rates.ts";

/** Shown wherever an admin is asked to confirm the table. */
export const IRS_TABLE_SOURCE =
  "Rates for 2011–2023 are from irs.gov. Later rates agree across several secondary sources, but were not checked against the IRS's own text.";

// From, then business and medical rates in hundredths of a cent per mile.
const TABLE: [LocalDate, number, number][] = [
  ["2011-01-01", 5100, 1900],
  ["2011-07-01", 5550, 2350],
  ["2012-01-01", 5550, 2300],
  ["2013-01-01", 5650, 2400],
  ["2014-01-01", 5600, 2350],
  ["2015-01-01", 5750, 2300],
  ["2016-01-01", 5400, 1900],
  ["2017-01-01", 5350, 1700],
  ["2018-01-01", 5450, 1800],
  ["2019-01-01", 5800, 2000],
  ["2020-01-01", 5750, 1700],
  ["2021-01-01", 5600, 1600],
  ["2022-01-01", 5850, 1800],
  ["2022-07-01", 6250, 2200],
  ["2023-01-01", 6550, 2200],
  ["2024-01-01", 6700, 2100],
  ["2025-01-01", 7000, 2100],
  ["2026-01-01", 7250, 2050],
  ["2026-07-01", 7600, 2350],
];
const CHARITY = 1400;

const period = (from: LocalDate, e4: number): RatePeriod => ({ from, rate: { e4: rateE4(e4), unit: "mi" } });

/** The US standard mileage rates. */
export const IRS_RATES = {
  business: TABLE.map(([from, business]) => period(from, business)),
  medical: TABLE.map(([from, , medical]) => period(from, medical)),
  charity: TABLE.map(([from]) => period(from, CHARITY)),
};
