import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";

const folder = mkdtempSync(join(tmpdir(), "import-preview-"));
afterAll(() => rmSync(folder, { recursive: true }));
writeFileSync(
  join(folder, "log.csv"),
  "Date,From,To,How far\n03/04/2026 08:00,Depot,Mill,10\n03/05/2026,Mill,Depot,far",
);

const run = (...args: string[]) =>
  spawnSync(process.execPath, [join(import.meta.dirname, "import-preview.ts"), ...args], {
    env: { ...process.env, INIT_CWD: folder },
    encoding: "utf8",
  });
const COLUMN = ["--column", "distance=How far"];

test("it prints the drives and problems of a file in the caller's folder", () => {
  const { status, stdout } = run(
    "log.csv",
    ...COLUMN,
    "--zone",
    "Europe/Berlin",
    "--date-order",
    "dmy",
    "--unit",
    "km",
  );
  expect([status, JSON.parse(stdout)]).toMatchObject([
    0,
    {
      format: "spreadsheet",
      drives: [
        {
          startAt: "2026-04-03T06:00:00.000Z",
          metres: 10_000,
          status: "unclassified",
          from: "Depot",
          to: "Mill",
        },
      ],
      problems: [{ line: 3, message: expect.stringContaining('"far"') }],
    },
  ]);
});

test.each([
  [["log.csv", ...COLUMN], 1, /Line 2: .*--date-order mdy\|dmy.\nLine 2: .*--unit mi\|km/],
  [["missing.csv"], 1, /missing.csv: .*no such file/],
  [["log.csv", "--zone", "Mars"], 2, /--zone takes a name/],
])("with %j it prints nothing and says why", (args, code, reason) => {
  expect(run(...args)).toMatchObject({ status: code, stdout: "", stderr: expect.stringMatching(reason) });
});
