import type { Fix } from "./fix.ts";
import { isOnFoot, secondsBetween, speedBetween } from "./movement.ts";
import { pairs, quantile } from "./series.ts";
import { THRESHOLDS } from "./thresholds.ts";

/** "human" is a walk, a run or a ride for certain; "cycling" is perhaps a fast ride. */
type TravelMode = "human" | "cycling" | "motor";

/** Long enough to even out the jitter of positions, short enough to show a car pulling away. */
const SAMPLE_MS = 10_000;

function samplesOf(fixes: Fix[]) {
  const kept: Fix[] = [];
  for (const fix of fixes) if (fix.ts - (kept.at(-1)?.ts ?? -Infinity) >= SAMPLE_MS) kept.push(fix);
  return pairs(kept).map(([a, b]) => ({ fix: b, speed: speedBetween(a, b), seconds: secondsBetween(a, b) }));
}

const isMoving = ({ speed }: { speed: number }) => speed > THRESHOLDS.walkingSpeed;

/** What the phone's motion sensors made of the moving time, if they spoke clearly and the speed allows it. */
export function sensedMode(fixes: Fix[]): TravelMode | null {
  const moving = samplesOf(fixes).filter(isMoving);
  const human = moving.filter(
    ({ fix, speed }) => (isOnFoot(fix) && speed < THRESHOLDS.easyRideSpeed) || fix.activity === "cycling",
  ).length;
  const motor = moving.filter(({ fix }) => fix.activity === "automotive").length;
  if (motor > human) return "motor";
  if (human <= 2 * motor || human <= moving.length / 4) return null;
  // Sensors can be wrong, and a lost drive costs money: at a car's speed their word only raises a doubt.
  return quantile(
    moving.map(({ speed }) => speed),
    0.5,
  ) > THRESHOLDS.cruisingSpeed
    ? "cycling"
    : "human";
}

/** Tells legs from engines: by the motion sensors where they spoke, else by speed and acceleration. */
export function travelMode(fixes: Fix[]): TravelMode {
  const samples = samplesOf(fixes);
  const speeds = samples.filter(isMoving).map(({ speed }) => speed);
  const topSpeed = quantile(speeds, 0.95);
  if (topSpeed > THRESHOLDS.rideTopSpeed || quantile(speeds, 0.5) > THRESHOLDS.rideMedianSpeed)
    return "motor";
  const sensed = sensedMode(fixes);
  if (sensed) return sensed;

  const accelerations = pairs(samples)
    .filter((pair) => pair.some(isMoving))
    .map(([a, b]) => Math.abs(b.speed - a.speed) / ((a.seconds + b.seconds) / 2));
  if (quantile(accelerations, 0.9) > THRESHOLDS.engineAcceleration) return "motor";
  // Sparse fixes flatten the peaks of speed, so the receiver's own readings get a say before anything is dropped.
  const reportedTop = quantile(
    fixes.map(({ speed }) => speed ?? 0),
    0.95,
  );
  return Math.max(topSpeed, reportedTop) < THRESHOLDS.easyRideSpeed ? "human" : "cycling";
}

/** Whether a pedometer's count over a drive, or a missed one, shows that it was walked or run. */
export function wasOnFoot(metres: number, steps: number): boolean {
  // Two metres is longer than a runner's stride.
  return steps * 2 >= metres;
}
