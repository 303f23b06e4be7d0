import { LIMITS, Problem, withCommas } from "@team-mileage/domain";

export function checkSize(size: number, what: "table" | "location history"): void {
  const limit = what === "table" ? LIMITS.importTableBytes : LIMITS.importHistoryBytes;
  if (size > limit) {
    throw new Problem(
      "too-large",
      `A ${what} can be at most ${limit / 1e6} MB. Split the file, by year for example.`,
    );
  }
}

export function checkDriveCount(drives: number): void {
  if (drives > LIMITS.importDrives) {
    const message = `An import can hold at most ${withCommas(LIMITS.importDrives)} drives. Split the file, by year for example.`;
    throw new Problem("too-large", message);
  }
}
