import { describe, expect, test } from "vitest";
import { MemoryDetector } from "./detect-drives.ts";
import { advance, collectDrives, type Fix, initialState, statusOf, trackNeededFrom } from "./index.ts";
import { expectAt, expectWithin, feed, MINUTE } from "./testing/expectations.ts";
import { offset, trace } from "./testing/trace-builder.ts";

const gps = (detector: MemoryDetector) => statusOf(detector.state).gps;
const between = (fixes: Fix[], from: number, to = Number.POSITIVE_INFINITY) =>
  fixes.filter(({ ts }) => ts >= from && ts < to);

describe("GPS", () => {
  test("it checks on a wake, records after a minute at speed, and rests five minutes after arrival", () => {
    const { fixes, truth } = trace().park(10).drive(5_000, { kmh: 22 }).park(10);
    const { startAt, endAt, start, end } = truth[1]!;
    const detector = feed(between(fixes, 0, startAt));
    expect(statusOf(detector.state)).toMatchObject({ gps: "parked", recording: null, settleAt: null });
    expectAt(statusOf(detector.state).fence!, start);

    detector.handle({ type: "wake", now: startAt });
    expect(gps(feed(between(fixes, startAt, startAt + 50_000), detector))).toBe("checking");
    expect(gps(feed(between(fixes, startAt + 50_000, startAt + 80_000), detector))).toBe("recording");
    expect(gps(feed(between(fixes, startAt + 80_000, endAt + 4.8 * MINUTE), detector))).toBe("recording");
    expectWithin(statusOf(detector.state).recording!.metres, 5_000, 100);
    expect(gps(feed(between(fixes, endAt + 4.8 * MINUTE, endAt + 5.2 * MINUTE), detector))).toBe("parked");
    expectAt(statusOf(detector.state).fence!, end);
  });

  test("a false wake costs three minutes, however often it is repeated within them", () => {
    const { fixes, now } = trace().park(1);
    const detector = feed(fixes);
    detector.handle({ type: "wake", now });
    detector.handle({ type: "wake", now: now + 2 * MINUTE });
    expect(statusOf(detector.state)).toMatchObject({ gps: "checking", settleAt: now + 3 * MINUTE });
    detector.handle({ type: "time", now: now + 3 * MINUTE });
    expect(gps(detector)).toBe("parked");
  });

  test("a misleading cell tower wakes it once an hour at most", () => {
    const { fixes, now, position } = trace().park(1);
    const tower = (ts: number) => ({ ...fixes[0]!, ...offset(position, 2_000, 0), accuracy: 1_500, ts });
    const detector = feed([...fixes, tower(now)]);
    expect(gps(detector)).toBe("checking");
    expect(gps(feed([tower(now + 10 * MINUTE)], detector))).toBe("parked");
  });

  test("indoor drift after parking does not keep it on", () => {
    for (let seed = 0; seed < 10; seed += 1) {
      expect(gps(feed(trace({ seed }).drive(3_000).drift(6).fixes))).toBe("parked");
    }
  });

  test("an automotive reading starts the recording at the first movement", () => {
    const { fixes, truth } = trace().park(1).drive(3_000);
    const { startAt } = truth[1]!;
    const detector = feed(between(fixes, 0, startAt));
    detector.handle({ type: "motion", activity: "automotive", now: startAt });
    expect(gps(detector)).toBe("checking");
    expect(gps(feed(between(fixes, startAt, startAt + 15_000), detector))).toBe("recording");
  });

  test("a garage with no fix ends the drive on the clock, dated at arrival", () => {
    const { fixes, truth } = trace().drive(4_000).park(0.05);
    const detector = feed(fixes);
    detector.handle({ type: "time", now: statusOf(detector.state).settleAt! });
    expect(detector.drives).toMatchObject([{ endAt: truth[0]!.endAt, interrupted: false }]);
    expect(gps(detector)).toBe("parked");
  });

  test("a long tunnel lets it rest, and the drive goes on at the far end", () => {
    const { fixes, truth } = trace().tunnel(12_000, { kmh: 80 }).park(6);
    const inside = truth[0]!.startAt + 7 * MINUTE;
    const detector = feed(between(fixes, 0, inside));
    detector.handle({ type: "time", now: inside });
    expect(gps(detector)).toBe("parked");
    for (const fix of between(fixes, inside)) {
      feed([fix], detector).handle({ type: "time", now: fix.ts });
    }
    expect(detector.drives).toHaveLength(1);
    expectWithin(detector.drives[0]!.metres, 14_000, 300);
  });
});

describe("a phone that wakes late", () => {
  /** A night at rest, then only the fixes from so many seconds into the drive. */
  function wakeAfter(seconds: number, metres = 9_000) {
    const { fixes, truth } = trace().park(1).silence(600).drive(metres).park(6);
    const drive = truth[2]!;
    return {
      drive,
      resting: between(fixes, 0, drive.startAt),
      seen: between(fixes, drive.startAt + seconds * 1000),
    };
  }

  test("no geofence event, then a coarse fix 2 km off: it wakes and starts from the parking place", () => {
    const { drive, resting, seen } = wakeAfter(150);
    const detector = feed([...resting, { ...seen[0]!, accuracy: 1_000, speed: null }]);
    expect(gps(detector)).toBe("checking");
    const { drives, missed } = feed(seen.slice(2), detector);
    expect(drives).toHaveLength(1);
    expect(missed).toEqual([]);
    expectAt(drives[0]!.start, drive.start);
    expectWithin(drives[0]!.startAt, drive.startAt, 2 * MINUTE);
    expectWithin(drives[0]!.bridgedM, 2_170 * 1.3, 100);
    expectWithin(drives[0]!.metres - drives[0]!.bridgedM, 9_000 - 2_170, 100);
  });

  test("a fix too vague to prove a move wakes it only if the system sends it for a move", () => {
    const { resting, seen } = wakeAfter(60);
    const modeAfter = (fix: Fix, onMove: boolean) => {
      const detector = feed(resting);
      detector.handle({ type: "fixes", fixes: [{ ...fix, accuracy: 2_000 }], now: fix.ts, onMove });
      return gps(detector);
    };
    expect([modeAfter(seen[0]!, true), modeAfter(seen[0]!, false)]).toEqual(["checking", "parked"]);
    const parked = resting.at(-1)!;
    expect(modeAfter({ ...parked, ts: parked.ts + 3_000 }, true)).toBe("parked");
  });

  test("sensors that still tell of the walk to the car do not cost the drive its start", () => {
    const { drive, resting, seen } = wakeAfter(60);
    const lagging = seen.map((fix, i) => (i < 4 ? { ...fix, activity: "walking", speed: null } : fix));
    const { drives, missed } = feed([...resting, ...lagging]);
    expectAt(drives[0]!.start, drive.start);
    expect(missed).toEqual([]);
  });

  test("last seen on a walk 700 m from the car, and next seen driving near it: it starts at the car", () => {
    const day = trace({ activity: true }).park(1).drive(3_000).walk(700, { heading: 0 }).park(6).silence(40);
    const { fixes, truth } = day.walk(700, { heading: 180 }).drive(4_000, { heading: 90 }).park(6);
    const { startAt, start } = truth[6]!;
    const { drives } = feed([...between(fixes, 0, truth[4]!.startAt), ...between(fixes, startAt + 25_000)]);
    expectAt(drives[1]!.start, start);
  });

  test("waking at a red light still starts the drive at the parking place", () => {
    const { fixes, truth } = trace().park(1).silence(600).drive(450).park(1.5).drive(4_000).park(6);
    const { drives } = feed([...between(fixes, 0, truth[2]!.startAt), ...between(fixes, truth[3]!.startAt)]);
    expectAt(drives[0]!.start, truth[2]!.start);
    expectWithin(drives[0]!.bridgedM, 450 * 1.3, 20);
  });

  test("after a short rest the start is dated from the way covered, not from the last fix at rest", () => {
    const { fixes, truth } = trace().park(1).silence(8).drive(9_000, { kmh: 60 }).park(6);
    const { startAt } = truth[2]!;
    const { drives } = feed([...between(fixes, 0, startAt), ...between(fixes, startAt + 3 * MINUTE)]);
    expectWithin(drives[0]!.startAt, startAt, 3 * MINUTE);
  });

  test("on a live phone, Wi-Fi's fixes from the road do not move the start of the drive", () => {
    const journey = trace().park(5).silence(60).drive(6_000).park(10);
    const [home, , drive] = journey.truth;
    const detector = new MemoryDetector();
    for (const fix of journey.fixes) {
      const intoDriveMs = fix.ts - drive.startAt;
      const asleep = intoDriveMs >= 0 && intoDriveMs < 30_000;
      detector.handle({
        type: "fixes",
        fixes: [asleep ? { ...fix, accuracy: 240, speed: null } : fix],
        now: fix.ts,
        live: true,
      });
    }
    expectAt(detector.drives[0].start, home.start, 20);
  });

  test("a short drive is recorded from its last half minute", () => {
    const { resting, seen } = wakeAfter(55, 1_100);
    expect(feed([...resting, ...seen]).drives).toHaveLength(1);
  });

  test("the drive starts at the car, not at the desk", () => {
    const day = trace().drive(4_000).walk(300, { heading: 0 }).park(6).silence(200);
    const { fixes, truth } = day.walk(300, { heading: 180 }).drive(4_000, { heading: 90 }).park(6);
    const { drives } = feed([
      ...between(fixes, 0, truth[3]!.startAt),
      ...between(fixes, truth[5]!.startAt + 50_000),
    ]);
    expectAt(drives[1]!.start, truth[0]!.end);
  });

  test("an unseen start of over 5 km is offered, and only what was seen is recorded", () => {
    const { drive, resting, seen } = wakeAfter(600, 12_000);
    const { drives, missed } = feed([...resting, ...seen]);
    expect(drives).toMatchObject([{ bridgedM: 0 }]);
    expect(missed).toHaveLength(1);
    expectAt(missed[0]!.start, drive.start);
    expectAt(missed[0]!.end, drives[0]!.start);
  });

  test("one drive ends at a client and the next starts at home: the missing leg is offered, never added", () => {
    const day = trace().drive(5_000).park(6).silence(60).drive(4_000).park(60).drive(3_000).park(6);
    const [, , , leg] = day.truth;
    const { drives, missed } = feed([
      ...between(day.fixes, 0, leg!.startAt),
      ...between(day.fixes, leg!.endAt),
    ]);
    expect(drives.map((drive) => [Math.round(drive.metres / 100), drive.doubt])).toEqual([
      [50, null],
      [30, null],
    ]);
    expect(missed).toHaveLength(1);
    expectAt(missed[0]!.start, leg!.start);
    expectAt(missed[0]!.end, leg!.end);
    expectWithin(missed[0]!.metres, 4_000 * 1.3, 30);
  });

  test("a flight is neither a drive nor a missed one", () => {
    const before = trace().park(5);
    const after = trace({ from: { lat: 40.64, lng: -73.78 }, startAt: before.now + 240 * MINUTE })
      .park(10)
      .drive(5_000)
      .park(6);
    const { drives, missed } = feed([...before.fixes, ...after.fixes]);
    expect(missed).toEqual([]);
    expect(drives).toHaveLength(1);
    expectWithin(drives[0]!.metres, 5_000, 50);
  });
});

describe("interruptions", () => {
  test.each(["time", "fixes"])(
    "the battery dies mid-drive: a later %s event closes it at its last fix, for review",
    (type) => {
      const { fixes, truth, now } = trace().drive(20_000).silence(120).park(5);
      const seen = between(fixes, 0, truth[0]!.startAt + 10 * MINUTE);
      const detector = feed(seen);
      if (type === "time") detector.handle({ type, now });
      else feed(between(fixes, truth[2]!.startAt), detector);
      expect(detector.drives).toMatchObject([{ endAt: seen.at(-1)!.ts, interrupted: true }]);
      expect(detector.missed).toHaveLength(type === "time" ? 0 : 1);
      expect(statusOf(detector.state)).toMatchObject({ gps: "parked", recording: null });
    },
  );

  test("fixes of 08:07 that are handled at 11:05 keep their own time, batch after batch", () => {
    const { fixes, now } = trace().park(1).drive(6_000).park(6);
    const detector = new MemoryDetector();
    for (let i = 0; i < fixes.length; i += 20) {
      detector.handle({ type: "fixes", fixes: fixes.slice(i, i + 20), now: now + 178 * MINUTE });
    }
    expect(detector.drives).toHaveLength(1);
    expect(detector.drives).toEqual(feed(fixes).drives);
  });

  test.each([3, 60, 525_600])(
    "a clock set back %i minutes mid-drive leaves one drive, on the new clock",
    (minutes) => {
      const { fixes, truth } = trace().park(1).drive(9_000).park(6);
      const { drives } = feed(
        fixes.map((fix, i) => (i < 70 ? fix : { ...fix, ts: fix.ts - minutes * MINUTE })),
      );
      expect(drives).toHaveLength(1);
      expectWithin(drives[0]!.metres, 9_000, 90);
      expectWithin(drives[0]!.endAt, truth[1]!.endAt - minutes * MINUTE, 10_000);
      expectWithin(drives[0]!.endAt - drives[0]!.startAt, truth[1]!.endAt - truth[1]!.startAt, 20_000);
    },
  );

  test.each([3, 60, 525_600])("a clock set forward %i minutes mid-drive loses no distance", (minutes) => {
    const { fixes } = trace().park(1).drive(9_000).park(6);
    const { drives } = feed(
      fixes.map((fix, i) => (i < 70 ? fix : { ...fix, ts: fix.ts + minutes * MINUTE })),
    );
    expectWithin(
      drives.reduce((sum, drive) => sum + drive.metres, 0),
      9_000,
      90,
    );
  });
});

describe("Start and Stop", () => {
  test("what lies between them is kept, however short and slow", () => {
    const { fixes, truth, now } = trace().park(5).drive(300, { kmh: 10 }).park(0.5);
    const detector = feed(between(fixes, 0, truth[1]!.startAt));
    detector.handle({ type: "start", now: truth[1]!.startAt });
    expect(statusOf(detector.state)).toMatchObject({ gps: "recording", recording: { manual: true } });
    feed(between(fixes, truth[1]!.startAt), detector).handle({ type: "stop", now });
    expect(detector.drives).toMatchObject([{ manual: true, doubt: null }]);
    expectWithin(detector.drives[0]!.metres, 300, 15);
    expect(gps(detector)).toBe("parked");
  });

  test("a long stop does not end it, but an hour's rest does, dated at arrival", () => {
    const { fixes, truth } = trace().drive(3_000).park(20).drive(2_000).drift(61);
    const detector = new MemoryDetector();
    detector.handle({ type: "start", now: fixes[0]!.ts });
    const { drives } = feed(fixes, detector);
    expect(drives).toHaveLength(1);
    expect(drives[0]!.route.stops).toHaveLength(1);
    expectWithin(drives[0]!.metres, 5_000, 100);
    expectWithin(drives[0]!.endAt, truth[2]!.endAt, 2 * MINUTE);
  });

  test("Start during a detected drive keeps its beginning", () => {
    const { fixes, truth, now } = trace().park(1).silence(600).drive(6_000);
    const detector = feed(fixes.slice(0, 50));
    detector.handle({ type: "start", now: fixes[50]!.ts });
    feed(fixes.slice(50), detector).handle({ type: "stop", now });
    expect(detector.drives).toHaveLength(1);
    expectWithin(detector.drives[0]!.metres, 6_000, 60);
    expectWithin(detector.drives[0]!.startAt, truth[2]!.startAt, 10_000);
  });

  test("nothing is drawn from where the phone was last seen before Start", () => {
    const yesterday = trace().park(1);
    const from = offset(yesterday.position, 30_000, 0);
    const { fixes, now } = trace({ from, startAt: yesterday.now + 900 * MINUTE }).drive(2_000);
    const detector = feed(yesterday.fixes);
    detector.handle({ type: "start", now: fixes[0]!.ts });
    expectWithin(statusOf(feed(fixes, detector).state).recording!.metres, 2_000, 60);
    detector.handle({ type: "stop", now });
    expectWithin(detector.drives[0]!.metres, 2_000, 40);
  });

  test("with no movement between them there is no drive", () => {
    const { fixes, now } = trace().drift(10);
    const detector = new MemoryDetector();
    detector.handle({ type: "start", now: fixes[0]!.ts });
    feed(fixes, detector).handle({ type: "stop", now });
    expect(detector.drives).toEqual([]);
  });
});

describe("the saved state", () => {
  test("a restart after every fix changes nothing, and the state stays small", () => {
    const { fixes } = trace()
      .park(30)
      .drive(60_000)
      .park(3)
      .drive(2_000)
      .walk(900)
      .park(30)
      .drive(4_000)
      .park(30);
    const stored = new Map<number, Fix>();
    const drives = [];
    let json = JSON.stringify(initialState());
    for (const fix of fixes) {
      const before = JSON.parse(json);
      const { state, track } = advance(before, { type: "fixes", fixes: [fix], now: fix.ts });
      expect(JSON.stringify(before)).toBe(json);
      for (const added of track) stored.set(added.ts, added);
      const collected = collectDrives(state, state.ended.length > 0 ? [...stored.values()].reverse() : []);
      drives.push(...collected.drives);
      for (const ts of stored.keys()) if (ts < trackNeededFrom(collected.state)) stored.delete(ts);
      json = JSON.stringify(collected.state);
      expect(json.length).toBeLessThan(2_000);
    }
    expect(drives).toHaveLength(2);
    expect(drives).toEqual(feed(fixes).drives);
    expect(stored.size).toBeLessThan(50);
  });
});

test("a drive of which only the slow end was seen is offered as missed", () => {
  const whole = trace().park(10).drive(1_500).ride(700, { kmh: 19 }).park(10);
  const [, drive, crawl] = whole.truth;
  const resting = whole.fixes.filter(({ ts }) => ts < drive!.startAt);
  const seen = whole.fixes.filter(({ ts }) => ts >= crawl!.startAt + 10_000);
  const { drives, missed } = feed([...resting, ...seen]);
  expect(drives).toEqual([]);
  expect(missed).toHaveLength(1);
  expectAt(missed[0]!.start, drive!.start);
});
