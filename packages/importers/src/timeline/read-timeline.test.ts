import { decodePolyline } from "@team-mileage/domain";
import { expect, test } from "vitest";
import { preview } from "../testing/preview.ts";

const during = { startTime: "2026-03-09T22:30:00.000-10:00", endTime: "2026-03-09T22:50:00.000-10:00" };
const read = (json: unknown) => preview(JSON.stringify(json, null, 1));
const ios = (activity: object) => ({
  ...during,
  activity: {
    start: "geo:21.3,-157.8",
    end: "geo:21.4,-157.8",
    topCandidate: { type: "in passenger vehicle", probability: "0.000000" },
    ...activity,
  },
});

test("Android and iOS give the same unclassified drive, on the date and time where it was driven", async () => {
  const android = await read({
    rawSignals: [{ position: {} }],
    semanticSegments: [
      {
        ...during,
        activity: {
          start: { latLng: "21.3°, -157.8°" },
          end: { latLng: "21.4°, -157.8°" },
          distanceMeters: 15_000.4,
          topCandidate: { type: "IN_PASSENGER_VEHICLE" },
        },
      },
      { ...during, timelinePath: [{ point: "21.35°, -157.85°", time: "2026-03-09T22:40:00.000-10:00" }] },
    ],
  });
  const iphone = await read([
    ios({ distanceMeters: "15000.400000" }),
    { ...during, timelinePath: [{ point: "geo:21.35,-157.85", durationMinutesOffsetFromStartTime: "10" }] },
  ]);
  expect([android.format, android.rows]).toEqual([
    "google-timeline",
    ["2026-03-09 22:30 | 9.32 | unclassified |  | "],
  ]);
  expect(decodePolyline(android.drafts[0]!.route!.polyline)).toHaveLength(3);
  expect({ ...iphone.drafts[0], line: 0 }).toEqual({ ...android.drafts[0], line: 0 });
});

test("Takeout: degrees times 10^7, milliseconds, names from visits, and a home that stays private", async () => {
  const at = Date.parse("2019-06-03T15:00Z");
  const duration = (from: number, to: number) => ({
    startTimestampMs: `${at + from * 60_000}`,
    endTimestampMs: `${at + to * 60_000}`,
  });
  const [home, mill] = [
    { latitudeE7: 397000000, longitudeE7: -1050000000 },
    { latitudeE7: 398000000, longitudeE7: 2 ** 32 - 1050000000 },
  ];
  const { rows, drafts, plan } = await read({
    timelineObjects: [
      {
        placeVisit: {
          location: { ...home, address: "1 Elm St\nGolden", semanticType: "TYPE_HOME" },
          duration: duration(-60, 0),
        },
      },
      {
        activitySegment: {
          startLocation: home,
          endLocation: mill,
          duration: duration(0, 20),
          distance: 16_093,
          activityType: "IN_PASSENGER_VEHICLE",
        },
      },
      { placeVisit: { location: { ...mill, name: "Mill" }, duration: duration(20, 60) } },
      { activitySegment: { duration: duration(60, 70), distance: 500, activityType: "WALKING" } },
      { activitySegment: { duration: duration(70, 80), distance: 500 } },
    ],
  });
  expect(rows).toEqual(["2019-06-03 09:00 | 10.00 | unclassified | 1 Elm St, Golden | Mill"]);
  expect(drafts[0]).toMatchObject({
    start: { private: true },
    end: { private: false, point: { lat: 39.8, lng: -105 } },
  });
  expect(plan.skipped).toHaveLength(2);
});

test("with no distance a drive takes its path's, without a stray point, else the straight line × 1.3", async () => {
  const timelinePath = [
    { point: "geo:21.35,-157.8", durationMinutesOffsetFromStartTime: "8" },
    { point: "geo:0,-50", durationMinutesOffsetFromStartTime: "9" },
  ];
  expect((await read([ios({}), { ...during, timelinePath }])).drafts[0]!.distance).toEqual({
    metres: 11_120,
    basis: "imported",
  });
  expect((await read([ios({})])).drafts[0]!.distance).toEqual({ metres: 14_455, basis: "estimated" });
});

test("an entry that cannot be read is named by the line on which it starts", async () => {
  const { faults, drafts } = await read([{ ...ios({}), startTime: "soon" }, ios({})]);
  expect([faults, drafts[0]!.line]).toEqual([["2: The drive's start time is missing or can't be read."], 14]);
});

test("a history with no drives is recognised, and other JSON is not", async () => {
  expect((await read({ semanticSegments: [] })).rows).toEqual([]);
  await expect(read({ name: "something" })).rejects.toThrow("neither a Google Timeline export");
  await expect(read([{ name: "something" }])).rejects.toThrow("no Google Timeline entries");
  await expect(preview('{"semanticSegments": [\n{"startTime": ')).rejects.toThrow(
    "Line 2: The JSON is cut short",
  );
  await expect(preview('[{},\n\n{"a" 1}]')).rejects.toThrow("Line 3: The JSON is damaged");
});
