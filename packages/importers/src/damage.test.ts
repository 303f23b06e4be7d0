import { gzipSync } from "node:zlib";
import { trace } from "@team-mileage/detection/testing";
import { LIMITS, Problem, parseChange } from "@team-mileage/domain";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";
import { openImport } from "./open-import.ts";
import { batchOf, usualChoices } from "./plan/batch.ts";
import { MILEIQ, preview } from "./testing/preview.ts";

const SEEDED = { seed: 20_260_309, numRuns: 400 };
const ANSWERS = { dateOrder: "mdy", unit: "mi", decimalMark: "point" } as const;

const lines = Array.from(
  { length: 8 },
  (_, i) =>
    `3/${14 + i}/2026 8:00,3/${14 + i}/2026 8:30,Business,"From ${i}, CO",To ${i},${i + 1}.5,Purpose ${i},${i},${i % 2 ? "" : `Note ${i}`}`,
);
const table = (rows: string[]) => [`${MILEIQ},TOLLS,NOTES`, ...rows].join("\n");
const during = { startTime: "2026-03-09T08:00:00-07:00", endTime: "2026-03-09T08:20:00-07:00" };
const points = trace({ everyS: 20 })
  .drive(3_000)
  .fixes.map(
    ({ ts, lat, lng }) =>
      `<trkpt lat="${lat}" lon="${lng}"><time>${new Date(ts).toISOString()}</time></trkpt>`,
  );
const FILES = {
  csv: Buffer.from(table(lines)),
  gzip: gzipSync(table(lines)),
  xlsx: await writeWorkbook([
    ["Date", "Miles"],
    [{ value: new Date("2026-03-02"), format: "dd/mm/yyyy" }, 3],
  ] as any).toBuffer(),
  gpx: Buffer.from(`<gpx><trk><trkseg>${points.join("\n")}</trkseg></trk></gpx>`),
  timeline: Buffer.from(
    JSON.stringify([
      {
        ...during,
        activity: {
          start: "geo:39.7,-105",
          end: "geo:39.8,-105",
          distanceMeters: "12000.0",
          topCandidate: { type: "in passenger vehicle" },
        },
      },
      { ...during, timelinePath: [{ point: "geo:39.75,-105", durationMinutesOffsetFromStartTime: "9" }] },
    ]),
  ),
};

const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n0919e-{}[]<>')));
const cuts = fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.array(byte, { maxLength: 3 })), {
  minLength: 1,
  maxLength: 3,
});

test.each(Object.entries(FILES))(
  "a damaged %s file is refused with a reason, or gives drives that the server takes",
  async (_, file) => {
    expect((await preview(file)).drafts).not.toHaveLength(0);
    await fc.assert(
      fc.asyncProperty(cuts, async (edits) => {
        const bytes = [...file];
        for (const [at, length, inserted] of edits) bytes.splice(at % bytes.length, length, ...inserted);
        const read = await preview(Uint8Array.from(bytes), ANSWERS, { mayCreatePurposes: false }).catch(
          (error) => {
            expect(error).toBeInstanceOf(Problem);
          },
        );
        if (!read) return;
        for (const { newVehicle: _new, ...drive } of batchOf(read.plan, usualChoices(true), new Map())
          .drives) {
          const fields = { ...drive, vehicleId: "car", deletedAt: null };
          parseChange({
            id: "a",
            at: 0,
            after: 0,
            ops: [{ type: "create", kind: "drive", id: "a", fields }],
          });
        }
      }),
      { ...SEEDED, numRuns: 200 },
    );
  },
);

test("a stray or lost separator or quotation mark shifts no column, and costs at most its own row", async () => {
  const whole = (await preview(table(lines))).drafts;
  const unmarked = (value: unknown) => JSON.stringify(value).replace(/\\"|[,“ ]/g, "");
  await fc.assert(
    fc.asyncProperty(
      fc.nat(lines.length - 1),
      fc.nat(),
      fc.constantFrom(",", '"', "“", "lose"),
      async (row, at, mark) => {
        const line = lines[row]!;
        const marks = [...line.matchAll(/[,"]/g)].map(({ index }) => index);
        const cut = mark === "lose" ? marks[at % marks.length]! : at % (line.length + 1);
        const damaged =
          mark === "lose"
            ? line.slice(0, cut) + line.slice(cut + 1)
            : line.slice(0, cut) + mark + line.slice(cut);
        const { drafts, plan } = await preview(table(lines.with(row, damaged)), ANSWERS);
        const expected = whole.filter(
          (draft) => !plan.problems.some((problem) => problem.line === draft.line),
        );
        expect(plan.problems.filter(({ line }) => line !== row + 2)).toEqual([]);
        expect(unmarked(drafts)).toBe(unmarked(expected));
      },
    ),
    { ...SEEDED, numRuns: 1_000 },
  );
});

test("files past a limit are refused, and the limit is named", async () => {
  const rows = (drives: number) => `Date,Miles\n${"2026-03-02,3\n".repeat(drives)}`;
  await expect(preview(rows(LIMITS.importDrives + 1))).rejects.toThrow("at most 100,000 drives");
  await expect(openImport(Buffer.alloc(LIMITS.importTableBytes + 1, "a,b\n"))).rejects.toThrow(
    "A table can be at most 25 MB",
  );
  await expect(openImport(new Uint8Array(LIMITS.importHistoryBytes + 1))).rejects.toThrow("at most 200 MB");
});

test("a long file reports its progress, and can be cancelled", async () => {
  const cancel = new AbortController();
  const file = Buffer.from(table(Array(90_000).fill(lines[0])));
  await expect(openImport(file, { signal: cancel.signal, onProgress: () => cancel.abort() })).rejects.toThrow(
    "cancelled",
  );
});
