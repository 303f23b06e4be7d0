import * as fc from "fast-check";
import { expect, test } from "vitest";
import { isLocalDate, isoInstant, monthOf, parseInstant, weekOf } from "./calendar.ts";
import { isOutsideWorkHours, NO_WORK_HOURS } from "./work-hours.ts";
import { instantAt, localDate, localTime } from "./zones.ts";

test.each([
  ["2026-03-13", "18:59", true],
  ["2026-03-13", "19:00", false],
  ["2026-03-14", "02:10", false],
  ["2026-03-14", "07:00", true],
  ["2026-03-13", "02:10", true],
])("with a Friday shift of 19:00–07:00, %s %s is outside: %s", (date, time, outside) => {
  const days = [{ weekday: 5, enabled: true, start: "19:00", end: "07:00" }];
  expect(isOutsideWorkHours(days, instantAt(date, time, "Asia/Tokyo"), "Asia/Tokyo")).toBe(outside);
});

test("work hours are off until a weekday is enabled", () => {
  expect(isOutsideWorkHours(NO_WORK_HOURS, Date.parse("2026-03-14T03:00:00Z"), "UTC")).toBe(false);
});

test.each([
  ["2027-03-08", "08:00", "2027-03-08T13:00:00Z"],
  ["2027-03-15", "08:00", "2027-03-15T12:00:00Z"],
  ["2027-03-14", "02:30", "2027-03-14T07:30:00Z"],
  ["2027-11-07", "01:30", "2027-11-07T05:30:00Z"],
])("%s %s in New York is %s", (date, time, instant) => {
  expect(instantAt(date, time, "America/New_York")).toBe(Date.parse(instant));
});

test("New Year comes when the zone's own clock says so", () => {
  const instant = Date.parse("2026-12-31T18:15:00Z");
  expect([localDate(instant, "Asia/Kathmandu"), localTime(instant, "Asia/Kathmandu")]).toEqual([
    "2027-01-01",
    "00:00",
  ]);
  expect(localDate(instant - 1, "Asia/Kathmandu")).toBe("2026-12-31");
});

test("weeks run Monday to Sunday, and February knows its leap day", () => {
  expect(weekOf("2027-01-03")).toEqual({ from: "2026-12-28", to: "2027-01-03" });
  expect(monthOf("2028-03-31", -1)).toEqual({ from: "2028-02-01", to: "2028-02-29" });
  expect(["2028-02-29", "2027-02-29"].map(isLocalDate)).toEqual([true, false]);
});

test.each(["2026-02-30T10:00:00Z", "2026-03-10T10:00:00", "2026-03-10", "2026-03-10T25:00:00Z"])(
  "%s is not an instant",
  (text) => expect(parseInstant(text)).toBeNull(),
);

test("an instant is written as toISOString writes it", async () => {
  const instants = fc.date({ min: new Date("1900-01-01"), max: new Date("3000-01-01"), noInvalidDate: true });
  await fc.assert(
    fc.property(instants, (date) => isoInstant(date.getTime()) === date.toISOString()),
    { seed: 7, numRuns: 2_000 },
  );
});
