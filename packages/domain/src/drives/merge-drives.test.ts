import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { cents } from "../money/money.ts";
import { countPolylinePoints, decodePolyline, encodePolyline } from "../places/geometry.ts";
import { placeAt } from "../places/place.ts";
import { indexPurposes } from "../teams/rate-book.ts";
import { aDrive, aRateBook, miles, timesAt } from "../testing/builders.ts";
import { type DriveFields, editDistance } from "./drive.ts";
import { mergeDrives } from "./merge-drives.ts";
import { splitDrive } from "./split-drive.ts";
import { NOT_VALUED, valueDrive } from "./valuation.ts";

const north = (step: number) => ({ lat: 40 + step / 8, lng: -105 });
const record = (id: string, fields: DriveFields) => {
  return { id, fields, valuation: valueDrive(fields, NOT_VALUED, indexPurposes([aRateBook()])) };
};

function leg(steps: number[], metres: number, instant: string, given: Partial<DriveFields> = {}) {
  return aDrive({
    distance: { metres, basis: "recorded" },
    times: timesAt(instant),
    start: placeAt("", north(steps[0]!)),
    end: placeAt("", north(steps.at(-1)!)),
    route: { polyline: encodePolyline(steps.map(north)), stops: [] },
    ...given,
  });
}
const out = leg([0, 1, 2], miles(12), "2026-03-10T16:00:00Z", { parkingCents: cents(200), notes: "Samples" });
const on = leg([2, 3], miles(8), "2026-03-10T16:27:00Z", { parkingCents: cents(150), tollCents: cents(75) });
const merged = (...drives: DriveFields[]) => mergeDrives(drives.map((it, i) => record(`${i}`, it))).fields;

describe("merging", () => {
  test("12 mi, a 7-minute stop and 8 mi give 20 mi with the fees added up", () => {
    const { id, fields } = mergeDrives([record("second", on), record("first", out)]);
    expect(id).toBe("first");
    expect(fields).toMatchObject({
      distance: { metres: miles(20), basis: "recorded" },
      times: { startAt: out.times.startAt, endAt: on.times.endAt },
      start: out.start,
      end: on.end,
      parkingCents: 350,
      tollCents: 75,
      notes: "Samples",
    });
    expect(fields.route!.stops).toEqual([
      { ...north(2), arrivedAt: out.times.endAt, leftAt: on.times.startAt, metres: miles(12) },
    ]);
  });

  test("an edited or typed part does not pass as recorded", () => {
    expect(merged(out, { ...on, distance: { metres: 100, basis: "typed" } }).distance.basis).toBe("typed");
    expect(merged(out, { ...on, distance: editDistance(on.distance, miles(9)) }).distance).toEqual({
      metres: miles(12) + miles(9),
      basis: "edited",
      firstM: miles(20),
    });
  });

  const business = { classification: { status: "business", purposeId: "visit" } } as const;
  test.for<[string, Partial<DriveFields>, Partial<DriveFields>]>([
    ["same classification", business, {}],
    ["same rate", business, { ...business, times: timesAt("2026-07-01T16:00:00Z") }],
    ["same vehicle", {}, { vehicleId: "van" }],
    ["same reimbursement", {}, { reimbursed: true }],
    ["deleted drive", {}, { deletedAt: 1 }],
  ])("is refused with words about the %s", ([words, first, second]) => {
    expect(() => merged({ ...out, ...first }, { ...on, ...second })).toThrow(words);
  });

  test("long routes are thinned to the limit and keep their ends", () => {
    const long = (from: number) => Array.from({ length: 10_000 }, (_, i) => from + i / 1000);
    const { route } = merged(
      leg(long(0), 1, "2026-03-10T16:00:00Z"),
      leg([...long(10).slice(1), 20], 1, "2026-03-10T17:00:00Z"),
    );
    expect(countPolylinePoints(route!.polyline)).toBeLessThanOrEqual(10_000);
    expect(decodePolyline(route!.polyline).at(-1)).toEqual(north(20));
  });
});

describe("splitting", () => {
  test("at the stop of a merged drive gives its parts back, with the fees on the first", () => {
    const [first, second] = splitDrive(merged(out, on), 0);
    expect(first).toMatchObject({
      distance: out.distance,
      times: out.times,
      end: out.end,
      parkingCents: 350,
    });
    expect(second).toMatchObject({
      distance: on.distance,
      times: on.times,
      start: on.start,
      parkingCents: 0,
    });
  });

  test("a route that passes the stop twice is cut where it stopped", () => {
    const stops = [{ ...north(1), arrivedAt: 0, leftAt: 0, metres: 3_000 }];
    const route = { polyline: encodePolyline([0, 1, 2, 1, 0].map(north)), stops };
    const [, second] = splitDrive(aDrive({ route, distance: { metres: 4_000, basis: "recorded" } }), 0);
    expect(decodePolyline(second.route!.polyline)).toEqual([north(1), north(0)]);
  });

  test("conserves metres, whatever distance was typed over the recorded one", () => {
    const whole = merged(out, on);
    return fc.assert(
      fc.property(fc.integer({ min: 2, max: 3_000_000 }), (metres) => {
        const [first, second] = splitDrive({ ...whole, distance: editDistance(whole.distance, metres) }, 0);
        expect(first.distance.metres + second.distance.metres).toBe(metres);
        expect(Math.abs(first.distance.metres - metres * 0.6)).toBeLessThan(metres / 10_000 + 1);
      }),
      { seed: 1 },
    );
  });

  test("needs a stop", () => {
    expect(() => splitDrive(out, 0)).toThrow("only at one of its stops");
  });
});
