import moment from "moment-timezone";
import { expect, test } from "vitest";
import { isTimeZone, localDate, localTime, timeZoneNames } from "./zones.ts";

test("every zone and link reads as it does through the library's own entry", () => {
  expect(timeZoneNames()).toEqual(moment.tz.names());
  for (const zone of timeZoneNames()) {
    for (const ms of ["1970-01-01", "1996-07-01", "2026-03-08T09:00Z", "2150-07-01"].map(Date.parse)) {
      const wallClock = moment.tz(ms, zone).format("YYYY-MM-DD HH:mm");
      expect(`${localDate(ms, zone)} ${localTime(ms, zone)}`, zone).toBe(wallClock);
    }
  }
});

test("a name is known in any case, and no other is", () => {
  expect(["europe/berlin", "Mars/Olympus", "constructor", ""].map(isTimeZone)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
