import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../time/calendar.ts";
import { REPORT_PERIODS } from "./periods.ts";
import { chartPeriods } from "./series.ts";

test.each([
  ["this-week", "2027-01-03", "2026-12-28", "2027-01-03"],
  ["last-week", "2027-01-04", "2026-12-28", "2027-01-03"],
  ["last-month", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["this-quarter", "2026-09-30", "2026-07-01", "2026-09-30"],
  ["last-quarter", "2027-01-06", "2026-10-01", "2026-12-31"],
  ["this-year", "2026-12-31", "2026-01-01", "2026-12-31"],
  ["last-year", "2027-01-01", "2026-01-01", "2026-12-31"],
  ["12-months", "2027-01-06", "2026-02-01", "2027-01-31"],
] as const)("%s on %s is %s to %s", (period, today, from, to) => {
  expect(REPORT_PERIODS[period].range(today)).toEqual({ from, to });
});

test("a chart's periods cover any range without a gap or an overlap, in at most 38 bars", async () => {
  const covers = fc.property(fc.nat(3_000), fc.oneof(fc.nat(150), fc.nat(4_000)), (start, length) => {
    const from = addDays("2020-01-01", start);
    const to = addDays(from, length);
    const { periods } = chartPeriods({ from, to });
    const starts = [from, ...periods.map((period) => addDays(period.to, 1))];
    expect([...periods.map((period) => period.from), addDays(to, 1)]).toEqual(starts);
    expect(periods.length).toBeLessThanOrEqual(38);
  });
  await fc.assert(covers, { seed: 1 });
});
