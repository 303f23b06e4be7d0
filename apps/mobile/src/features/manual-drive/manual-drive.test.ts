import { HOUR_MS, placeAt } from "@team-mileage/domain";
import { BLANK_DRIVE, drivesFrom, type ManualDrive } from "./manual-drive";
import { endsNextDay, timesFrom, typedTimes } from "./typed-times";

const DENVER = "America/Denver";
const NOW = Date.parse("2026-03-11T18:00:00Z");
const hoursOf = (date: string, startAt: string, endAt: string | null) => {
  const times = timesFrom({ date, startAt, endAt }, DENVER);
  return (times.endAt - times.startAt) / HOUR_MS;
};

test.each([
  ["no end time means no duration", "2026-03-10", "10:00", null, 0],
  ["an end just past midnight falls on the next day", "2026-03-10", "23:30", "00:15", 0.75],
  ["an end an hour too early stays too early, to be refused", "2026-03-10", "10:00", "09:00", -1],
  ["the night on which clocks go forward is an hour short", "2026-03-07", "23:00", "04:00", 4],
])("%s", (_, date, startAt, endAt, hours) => {
  expect(hoursOf(date, startAt, endAt)).toBe(hours);
  expect(endsNextDay({ date, startAt, endAt })).toBe(startAt >= "23:00");
});

test.each([
  ["with seconds", "2026-03-10T16:00:41Z", "2026-03-10T16:20:07Z"],
  ["of 20 hours", "2026-03-10T16:00:00Z", "2026-03-11T12:00:00Z"],
  ["in the hour that clocks repeat", "2026-11-01T08:30:00Z", "2026-11-01T08:50:00Z"],
])("saving the untouched times of a drive %s changes nothing", (_, start, end) => {
  const times = { startAt: Date.parse(start), endAt: Date.parse(end), timeZone: DENVER };
  expect(timesFrom(typedTimes(times), DENVER, times)).toEqual(times);
});

const form = (given: Partial<ManualDrive>): ManualDrive => ({
  ...BLANK_DRIVE,
  start: placeAt("Depot"),
  end: placeAt("Clinic"),
  distance: { text: "10", found: null },
  date: "2026-03-11",
  startAt: "09:00",
  endAt: "09:30",
  vehicleId: "car",
  purposeId: "visit",
  ...given,
});

test("a found distance keeps its basis and route until it is typed over", () => {
  const route = { polyline: "??", stops: [] };
  const found = { distance: { metres: 16_090, basis: "routed" }, route, source: "router" } as const;
  const saved = (text: string) => drivesFrom(form({ distance: { text, found } }), "mi", DENVER, NOW)[0];
  expect(saved("10.0")).toMatchObject({ distance: found.distance, route });
  expect(saved("12")).toMatchObject({ distance: { metres: 19_312, basis: "typed" }, route: null });
});

test.each([
  ["09:15", "The return can't be before the way out."],
  ["12:06", "The return can't be in the future."],
])("a return at %s is refused beside its own field", (returnAt, message) => {
  expect(() => drivesFrom(form({ roundTrip: true, returnAt }), "mi", DENVER, NOW)).toThrow(
    expect.objectContaining({ field: "returnAt", message }),
  );
});
