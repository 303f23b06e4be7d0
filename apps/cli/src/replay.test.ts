import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { trace, traceCsv } from "@team-mileage/detection/testing";
import { afterAll, expect, test } from "vitest";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

const { fixes } = trace({ noiseM: 0 }).park(1).drive(5_000).park(0.1);
writeFileSync(join(folder, "drive.csv"), traceCsv(fixes));
writeFileSync(join(folder, "drive.csv.gz"), gzipSync(traceCsv(fixes)));
writeFileSync(join(folder, "walk.csv"), traceCsv(trace().walk(900).fixes));

function replay(...files: string[]) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [join(import.meta.dirname, "replay.ts"), ...files],
    {
      env: { ...process.env, INIT_CWD: folder },
      encoding: "utf8",
    },
  );
  const lines = stdout.split("\n").filter(Boolean);
  return { status, stderr, results: lines.map((line) => JSON.parse(line)) };
}

test("it prints a line for each file, relative or absolute, and closes a drive that is open at the end", () => {
  const drive = {
    startAt: "2026-06-15T16:01:00.000Z",
    endAt: expect.stringMatching(/^2026-06-15T16:07:0/),
    metres: expect.closeTo(5_000, -1.5),
    doubt: null,
  };
  expect(replay("drive.csv", join(folder, "drive.csv.gz"), "walk.csv")).toMatchObject({
    status: 0,
    results: [
      { file: "drive.csv", drives: [drive] },
      { file: join(folder, "drive.csv.gz"), drives: [drive] },
      { file: "walk.csv", drives: [] },
    ],
  });
});

test("an unreadable file is named, fails the command, and holds up no other", () => {
  const { status, stderr, results } = replay("absent.csv", "drive.csv");
  expect(status).toBe(1);
  expect(stderr).toContain("absent.csv");
  expect(results).toHaveLength(1);
});
