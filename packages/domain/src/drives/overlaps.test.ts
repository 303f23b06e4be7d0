import { expect, test } from "vitest";
import { aDrive, timesAt } from "../testing/builders.ts";
import { findOverlaps } from "./overlaps.ts";

const drive = (time: string, minutes: number) =>
  aDrive({ times: timesAt(`2026-03-10T${time}:00Z`, "UTC", minutes) });

test("two phones' recordings of one drive point at each other", () => {
  const [one, other] = [drive("08:01", 20), drive("08:00", 20)];
  const overlaps = findOverlaps([drive("09:00", 20), one, other]);
  expect([overlaps.size, overlaps.get(one), overlaps.get(other)]).toEqual([2, other, one]);
});

test("a long drive overlaps each short one within it", () => {
  const long = drive("08:00", 120);
  const short = [drive("09:30", 10), drive("08:30", 10)];
  const overlaps = findOverlaps([...short, long]);
  expect(short.map((it) => overlaps.get(it))).toEqual([long, long]);
});

test("drives that touch, that have no end time, or that were a ride do not overlap", () => {
  const ride = { ...drive("08:00", 20), classification: { status: "personal", kind: "notDriving" } as const };
  expect(findOverlaps([drive("08:19", 20), drive("08:10", 0), ride, drive("08:00", 20)]).size).toBe(0);
});
