import { expect, test } from "vitest";
import { knownZone } from "./known-zone.ts";
import { localDate, localTime } from "./zones.ts";

const NOW = Date.parse("2026-07-01T04:30:00Z");

test("a zone that the data has is kept", () => {
  expect(knownZone("America/Denver", -360, NOW)).toBe("America/Denver");
});

test.each([
  ["GMT-06:00", -360, "2026-06-30 22:30"],
  ["GMT+05:30", 330, "2026-07-01 10:00"],
  ["Etc/Unknown", 840, "2026-07-01 18:30"],
  [null, -420, "2026-06-30 21:30"],
])("a device in %s still dates a drive as its own clock does", (name, minutesAhead, shown) => {
  const zone = knownZone(name, minutesAhead, NOW);
  expect(`${localDate(NOW, zone)} ${localTime(NOW, zone)}`).toBe(shown);
});
