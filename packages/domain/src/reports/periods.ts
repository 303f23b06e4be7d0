import { addDays, type DateRange, type LocalDate, monthOf, weekOf } from "../time/calendar.ts";

const months = (today: LocalDate, first: number, count: number): DateRange => ({
  from: monthOf(today, first).from,
  to: monthOf(today, first + count - 1).to,
});

/** The quarter or year that holds a date, or the one `offset` after it. */
const block = (size: 3 | 12, offset: number) => (today: LocalDate) =>
  months(today, offset * size - ((Number(today.slice(5, 7)) - 1) % size), size);

interface Preset {
  label: string;
  range(today: LocalDate): Partial<DateRange>;
}

/** The periods that a report offers by name. Weeks run from Monday to Sunday. */
export const REPORT_PERIODS = {
  "this-week": { label: "This week", range: weekOf },
  "last-week": { label: "Last week", range: (today) => weekOf(addDays(today, -7)) },
  "this-month": { label: "This month", range: (today) => monthOf(today) },
  "last-month": { label: "Last month", range: (today) => monthOf(today, -1) },
  "this-quarter": { label: "This quarter", range: block(3, 0) },
  "last-quarter": { label: "Last quarter", range: block(3, -1) },
  "this-year": { label: "This year", range: block(12, 0) },
  "last-year": { label: "Last year", range: block(12, -1) },
  "12-months": { label: "Last 12 months", range: (today) => months(today, -11, 12) },
  all: { label: "All dates", range: () => ({}) },
} satisfies Record<string, Preset>;

export type ReportPeriod = keyof typeof REPORT_PERIODS;
export const REPORT_PERIOD_NAMES = Object.keys(REPORT_PERIODS) as ReportPeriod[];
