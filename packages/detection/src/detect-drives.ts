import { advance, type DetectorEvent } from "./advance.ts";
import { collectDrives, type DetectedDrive, type MissedDrive } from "./collect.ts";
import { inOrderTaken } from "./file-order.ts";
import type { Fix } from "./fix.ts";
import { type DetectorState, initialState, trackNeededFrom } from "./state.ts";

/** The detector with its track in memory. A phone makes the same calls around its database. */
export class MemoryDetector {
  state: DetectorState = initialState();
  track: Fix[] = [];
  readonly drives: DetectedDrive[] = [];
  readonly missed: MissedDrive[] = [];

  handle(event: DetectorEvent): void {
    const { state, track } = advance(this.state, event);
    this.state = state;
    for (const fix of track) this.track.push(fix);
    if (state.ended.length === 0) return;
    const collected = collectDrives(state, this.track);
    this.state = collected.state;
    this.drives.push(...collected.drives);
    this.missed.push(...collected.missed);
    const from = trackNeededFrom(this.state);
    this.track = this.track.filter(({ ts }) => ts >= from);
  }
}

const FIXES_PER_STEP = 256;

/** `detectDrives` for a caller that must stay responsive: it yields the share done so far. */
export function* detectStepwise(rows: readonly Fix[]): Generator<number, DetectedDrive[], void> {
  const detector = new MemoryDetector();
  const fixes = inOrderTaken(rows);
  for (const [i, fix] of fixes.entries()) {
    if (i % FIXES_PER_STEP === 0) yield i / fixes.length;
    detector.handle({ type: "fixes", fixes: [fix], now: fix.ts });
  }
  detector.handle({ type: "stop", now: detector.state.clock });
  return detector.drives;
}

/** Feeds a trace to the detector fix by fix, and closes a drive that is still open at its end. */
export function detectDrives(fixes: readonly Fix[]): DetectedDrive[] {
  const steps = detectStepwise(fixes);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
