import type { Fix } from "./fix.ts";
import { isOnFoot, secondsBetween, speedBetween } from "./movement.ts";
import { pairs } from "./steps.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** "human" is a walk, a run or a ride for certain; "cycling" is perhaps a fast ride. */
export type TravelMode = "human" | "cycling" | "motor";

/** Long enough to even out the jitter of positions, short enough to show a car pulling away. */
const SAMPLE_MS = 10_000;

const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.floor(share * values.length)] ?? 0;

function samplesOf(fixes: Fix[]) {
  const kept: Fix[] = [];
  for (const fix of fixes) if (fix.ts - (kept.at(-1)?.ts ?? -Infinity) >= SAMPLE_MS) kept.push(fix);
  return pairs(kept).map(([a, b]) => ({ fix: b, speed: speedBetween(a, b), seconds: secondsBetween(a, b) }));
}

/** Tells legs from engines: by the phone's motion sensors where they spoke, else by speed and acceleration. */
export function travelMode(fixes: Fix[]): TravelMode {
  const samples = samplesOf(fixes);
  const moving = samples.filter(({ speed }) => speed > THRESHOLDS.walkingSpeed);
  const speeds = moving.map(({ speed }) => speed);
  const topSpeed = quantile(speeds, 0.95);
  if (quantile(speeds, 0.5) > THRESHOLDS.rideMedianSpeed) return "motor";

  const human = moving.filter(({ fix }) => isOnFoot(fix) || fix.activity === "cycling").length;
  const motor = moving.filter(({ fix }) => fix.activity === "automotive").length;
  if (motor > human) return "motor";
  if (human > 2 * motor && human > moving.length / 4)
    return topSpeed > THRESHOLDS.rideTopSpeed ? "cycling" : "human";

  const accelerations = pairs(samples)
    .filter(([a, b]) => Math.max(a.speed, b.speed) > THRESHOLDS.walkingSpeed)
    .map(([a, b]) => Math.abs(b.speed - a.speed) / ((a.seconds + b.seconds) / 2));
  if (topSpeed > THRESHOLDS.rideTopSpeed || quantile(accelerations, 0.9) > THRESHOLDS.engineAcceleration)
    return "motor";
  return topSpeed < THRESHOLDS.easyRideSpeed ? "human" : "cycling";
}

/** Whether a pedometer's count over a drive, or a missed one, shows that it was walked or run. */
export function wasOnFoot(metres: number, steps: number): boolean {
  // Two metres is longer than a runner's stride.
  return steps * 2 >= metres;
}
