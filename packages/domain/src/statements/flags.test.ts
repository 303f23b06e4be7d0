import * as fc from "fast-check";
import { expect, test } from "vitest";
import { miles } from "../testing/builders.ts";
import { overlapping, type ReviewedDrive, reviewFlags } from "./flags.ts";

const plain: ReviewedDrive = {
  date: "2026-03-10",
  startAt: 0,
  endAt: 0,
  metres: miles(20),
  basis: "typed",
  firstM: null,
  estimatedM: null,
  recorded: false,
  mocked: false,
  overlaps: false,
  submittedOn: "2026-04-01",
};
const edited = { basis: "edited", recorded: true } as const;

test.each<[string, Partial<ReviewedDrive>, string[]]>([
  ["a typed drive with nothing to compare", {}, []],
  ["typed a little over the estimate", { estimatedM: miles(15) }, []],
  ["typed at twice the estimate", { estimatedM: miles(10) }, ["distance"]],
  ["twice the estimate, by under a mile", { metres: miles(1), estimatedM: miles(0.5) }, []],
  [
    "typed high, then edited slightly",
    { basis: "edited", firstM: miles(19), estimatedM: miles(5) },
    ["distance"],
  ],
  ["a recording edited up by a third", { ...edited, firstM: miles(15) }, ["distance"]],
  ["a recorded round trip, edited slightly", { ...edited, firstM: miles(19), estimatedM: 30 }, []],
  ["a recorded round trip", { basis: "recorded", recorded: true, estimatedM: 30 }, []],
  ["20 mi in 10 minutes", { endAt: 600_000 }, ["speed"]],
  ["20 mi in 15 minutes", { endAt: 900_000 }, []],
  ["a mocked position", { mocked: true }, ["mocked"]],
])("%s", (_, given, flags) => {
  expect(reviewFlags({ ...plain, ...given })).toEqual(flags);
});

test("the sweep finds the same overlaps as comparing every pair", async () => {
  const drive = fc
    .record({ startAt: fc.nat(30), length: fc.nat(6), metres: fc.nat(1) })
    .map(({ startAt, length, metres }) => ({ startAt, endAt: startAt + length, metres }));
  const clash = (a: any, b: any) =>
    (a.startAt < b.endAt && b.startAt < a.endAt) ||
    (a.startAt === b.startAt && a.endAt === b.endAt && a.metres === b.metres);
  await fc.assert(
    fc.property(fc.array(drive), (drives) => {
      const found = overlapping(drives);
      expect(drives.map((a) => found.has(a))).toEqual(
        drives.map((a) => drives.some((b) => a !== b && clash(a, b))),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
