import { expect, test } from "vitest";
import { DAY_MS } from "../time/calendar.ts";
import { daysLeftInBin } from "./bin.ts";

const deletedAt = Date.parse("2026-03-10T16:00:00Z");

test.for([
  ["just deleted", 0, 30],
  ["on its last day", 30 * DAY_MS - 1, 1],
  ["after 30 days", 30 * DAY_MS, 0],
  ["by a device whose clock is fast", -400 * DAY_MS, 30],
] as const)("days left in the bin, %s", ([, sinceMs, days]) => {
  expect(daysLeftInBin({ deletedAt }, deletedAt + sinceMs)).toBe(days);
});
