import { advance, type DetectorEvent } from "./advance.ts";
import { collectDrives, type DetectedDrive, type MissedDrive } from "./collect.ts";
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

const middleOf = (a: number, b: number, c: number) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/** Feeds a trace to the detector fix by fix, and closes a drive that is still open at its end. */
export function detectDrives(fixes: readonly Fix[]): DetectedDrive[] {
  const detector = new MemoryDetector();
  let now = 0;
  fixes.forEach((fix, i) => {
    // A file has no clock but its fixes. The middle of three is not misled by one wrong timestamp.
    now = middleOf((fixes[i - 1] ?? fix).ts, fix.ts, (fixes[i + 1] ?? fix).ts);
    detector.handle({ type: "fixes", fixes: [fix], now });
  });
  detector.handle({ type: "stop", now });
  return detector.drives;
}
