import { type DetectedDrive, detectStepwise, recordedFields } from "@team-mileage/detection";
import { compare, type LoggedDrive } from "../plan/compare.ts";
import { type Pacing, paced, stretch, type Work } from "../work.ts";
import { readFixes } from "./read-trace.ts";

interface TraceDrives {
  fresh: DetectedDrive[];
  /** How many more the trace holds, at times for which the log has a drive already. */
  known: number;
}

function* find(file: Uint8Array, log: readonly LoggedDrive[]): Work<TraceDrives> {
  const fixes = yield* stretch(readFixes(file), 0, 0.5);
  const drives = yield* stretch(detectStepwise(fixes), 0.5, 0.95);
  const drafts = drives.map((drive) => ({ ...recordedFields(drive, "UTC"), clock: "instant" as const }));
  const compared = yield* stretch(compare(drafts, log), 0.95, 1);
  const fresh = drives.filter((_, index) => compared[index]?.standing === "new");
  return { fresh, known: drives.length - fresh.length };
}

/** The drives in a trace that a log does not have, even merged, split or with an edited distance. */
export function newDrivesInTrace(file: Uint8Array, log: readonly LoggedDrive[], pacing: Pacing = {}) {
  return paced(find(file, log), pacing);
}
