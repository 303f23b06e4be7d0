import * as fc from "fast-check";
import { expect, test } from "vitest";
import { MemoryDetector } from "./detect-drives.ts";
import { type DetectorEvent, detectDrives, type Fix, statusOf } from "./index.ts";
import { expectWithin, feed, MINUTE, onlyDrive } from "./testing/expectations.ts";
import { offset, trace } from "./testing/trace-builder.ts";

const { fixes, now } = trace().park(2).drive(4_000, { turn: 90 }).park(3).drive(3_000).park(8);
const inOrder = detectDrives(fixes);

test("fixes delivered 1, 3, 2, 4 give the same drive as in order", () => {
  const swapped = fixes.map((fix, i) => fixes[i + ([0, 1, -1, 0][i % 4] as number)] ?? fix);
  expect(inOrder).toHaveLength(1);
  expect(detectDrives(swapped)).toEqual(inOrder);
});

test("fixes delivered twice, one by one or as a whole, give the same drive", () => {
  expect(detectDrives(fixes.flatMap((fix) => [fix, fix]))).toEqual(inOrder);
  expect(detectDrives([...fixes, ...fixes])).toEqual(inOrder);
});

test("a file whose rows run backwards gives the same drive", () => {
  expect(detectDrives(fixes.toReversed())).toEqual(inOrder);
});

test("a day's file gives the same drives newest first, in no order, or sorted by place", () => {
  const day = trace().park(2).drive(6_000).park(1).silence(60).park(1).drive(4_000).park(6).fixes;
  const drives = detectDrives(day);
  const shuffled = day.toSorted((a, b) => Math.sin(a.ts) - Math.sin(b.ts));
  expect(drives).toHaveLength(2);
  for (const rows of [day.toReversed(), shuffled, day.toSorted((a, b) => a.lat - b.lat)])
    expect(detectDrives(rows)).toEqual(drives);
});

test.each([3, 60])("a file whose clock is set back %i minutes mid-drive holds one drive", (minutes) => {
  const rows = fixes.map((fix, i) => (i < 60 ? fix : { ...fix, ts: fix.ts - minutes * MINUTE }));
  expect(detectDrives(rows).map(({ metres }) => metres)).toEqual([expect.closeTo(7_000, -2.3)]);
});

test("batches that are late, overlapping and repeated give the same drive", async () => {
  const delays = fc.array(fc.integer({ min: 0, max: 2 * MINUTE }), { minLength: 7, maxLength: 20 });
  const property = fc.property(delays, fc.integer({ min: 1, max: 12 }), (delay, size) => {
    const batches = fixes
      .map((_, i) => ({
        fixes: fixes.slice(i, i + size + 2),
        now: (fixes[i + size + 1]?.ts ?? now) + delay[i % delay.length]!,
      }))
      .filter((_, i) => i % size === 0)
      .sort((a, b) => a.now - b.now);
    const detector = new MemoryDetector();
    for (const batch of [...batches, { fixes, now: now + 3 * MINUTE }])
      detector.handle({ type: "fixes", ...batch });
    detector.handle({ type: "time", now: now + 10 * MINUTE });
    expect(detector.drives).toEqual(inOrder);
    expect(detector.missed).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

const FALSEHOODS: Record<string, (fix: Fix) => Partial<Fix>> = {
  "at 0, 0": () => ({ lat: 0, lng: 0 }),
  "off the globe": () => ({ lat: 91 }),
  "not a number": () => ({ lng: Number.NaN }),
  "50 km away": (fix) => offset(fix, 50_000, 0),
  "from 1970": () => ({ ts: 1_000 }),
  "from next year": (fix) => ({ ts: fix.ts + 525_600 * MINUTE }),
};

test.each(Object.keys(FALSEHOODS))("fixes that are %s are ignored, and recording goes on", (name) => {
  for (const count of [1, 3]) {
    for (const at of [0, 10, 50, 100, 150]) {
      const spoiled = fixes.map((fix, i) =>
        i >= at && i < at + count ? { ...fix, ...FALSEHOODS[name]!(fix) } : fix,
      );
      expectWithin(onlyDrive(spoiled).metres, 7_000, 50);
    }
  }
});

test("a fix 300 m off the road adds no distance", () => {
  const spiked = fixes.with(50, { ...fixes[50]!, ...offset(fixes[50]!, 300, 0) });
  expectWithin(onlyDrive(spiked).metres, 7_000, 50);
});

test("one false fix far from a resting phone offers no missed drive", () => {
  const resting = trace().park(180, { everyS: 600 }).fixes;
  const { drives, missed } = feed(resting.with(5, { ...resting[5]!, ...offset(resting[5]!, 9_000, 0) }));
  expect([...drives, ...missed]).toEqual([]);
});

test.each([null, -1, 0])(
  "a phone that reports speed and accuracy as %s is measured all the same",
  (unknown) => {
    expectWithin(
      onlyDrive(fixes.map((fix) => ({ ...fix, speed: unknown, accuracy: unknown }))).metres,
      7_000,
      70,
    );
  },
);

test("whatever happens, drives are well formed, never overlap, and recording ends", async () => {
  const happening = fc.record({
    type: fc.constantFrom(...Array(20).fill("fixes"), "time", "wake", "start", "stop"),
    seconds: fc.constantFrom(0, 1, 5, 5, 5, 30, 30, 90, 400, 4_000),
    northM: fc.constantFrom(0, 3, 60, 60, 100, 400, 400, -400, 3_000, 90_000),
    accuracy: fc.constantFrom(null, 5, 5, 65, 1_500),
    speed: fc.constantFrom(null, 0, 15),
    activity: fc.constantFrom(null, "automotive", "walking"),
  });
  const property = fc.property(fc.array(happening, { maxLength: 150, size: "max" }), (happenings) => {
    const detector = new MemoryDetector();
    let fix = fixes[0]!;
    for (const { type, seconds, northM, ...reading } of happenings) {
      fix = { ...reading, ...offset(fix, northM, 0), ts: fix.ts + seconds * 1000 };
      detector.handle({ type, fixes: [fix], now: fix.ts } as DetectorEvent);
    }
    detector.handle({ type: "time", now: fix.ts + 61 * MINUTE });
    expect(statusOf(detector.state)).toMatchObject({ gps: "parked", recording: null });
    let endedAt = 0;
    for (const { startAt, endAt, metres, bridgedM, route } of detector.drives) {
      expect(startAt).toBeGreaterThanOrEqual(endedAt);
      expect(endAt).toBeGreaterThan(startAt);
      expect(metres).toBeGreaterThanOrEqual(Math.max(1, bridgedM, ...route.stops.map((stop) => stop.metres)));
      expect(metres / (endAt - startAt)).toBeLessThan(0.2);
      endedAt = endAt;
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
