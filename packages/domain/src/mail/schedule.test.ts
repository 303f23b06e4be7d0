import * as fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../time/calendar.ts";
import { localTime, timeZoneNames } from "../time/zones.ts";
import { MAIL_PERIODS, nextToMail, periodBefore, reportDueAt } from "./schedule.ts";

test.each([
  ["week", "2027-03-08T12:59:59Z", "2027-03-01", "2027-03-07", "2027-03-08T13:00:00Z"],
  ["week", "2027-03-08T13:00:00Z", "2027-03-08", "2027-03-14", "2027-03-15T12:00:00Z"],
  ["week", "2027-01-01T00:00:00Z", "2026-12-28", "2027-01-03", "2027-01-04T13:00:00Z"],
  ["month", "2028-02-29T12:00:00Z", "2028-02-01", "2028-02-29", "2028-03-01T13:00:00Z"],
  ["month", "2027-01-01T12:00:00Z", "2026-12-01", "2026-12-31", "2027-01-01T13:00:00Z"],
])("in New York, the next %s at %s is %s to %s, due at %s", (period, now, from, to, dueAt) => {
  const range = nextToMail(period, Date.parse(now), "America/New_York");
  expect([range, reportDueAt(range, "America/New_York")]).toEqual([{ from, to }, Date.parse(dueAt)]);
});

test("in every zone, periods leave no gap and each is due at 08:00", async () => {
  const instants = fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2029-12-01") });
  await fc.assert(
    fc.property(
      fc.constantFrom(...MAIL_PERIODS),
      instants,
      fc.constantFrom(...timeZoneNames()),
      (period, now, zone) => {
        const next = nextToMail(period, now, zone);
        const last = periodBefore(period, next.from);
        expect(addDays(last.to, 1)).toBe(next.from);
        expect(reportDueAt(last, zone)).toBeLessThanOrEqual(now);
        expect(reportDueAt(next, zone)).toBeGreaterThan(now);
        expect(localTime(reportDueAt(next, zone), zone)).toBe("08:00");
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
