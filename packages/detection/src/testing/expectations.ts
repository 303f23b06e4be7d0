import { metresBetween, type Point } from "@team-mileage/domain";
import { expect } from "vitest";
import type { DetectedDrive } from "../collect.ts";
import { detectDrives, MemoryDetector } from "../detect-drives.ts";
import type { Fix } from "../fix.ts";

export const MINUTE = 60_000;

export function onlyDrive(fixes: Fix[]): DetectedDrive {
  const drives = detectDrives(fixes);
  expect(drives).toHaveLength(1);
  return drives[0]!;
}

export function expectWithin(actual: number, wanted: number, slack: number): void {
  expect(Math.abs(actual - wanted), `${actual} should be within ${slack} of ${wanted}`).toBeLessThanOrEqual(
    slack,
  );
}

export const expectAt = (actual: Point, wanted: Point, slackM = 20) =>
  expectWithin(metresBetween(actual, wanted), 0, slackM);

/** Hands over each fix as it is taken. */
export function feed(fixes: Fix[], detector = new MemoryDetector()): MemoryDetector {
  for (const fix of fixes) detector.handle({ type: "fixes", fixes: [fix], now: fix.ts });
  return detector;
}
