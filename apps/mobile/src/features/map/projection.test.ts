import { metresBetween } from "@team-mileage/domain";
import { fitView, scaleBar } from "./projection";

test.each([
  ["Denver to Boulder", { lat: 39.74, lng: -104.99 }, { lat: 40.01, lng: -105.27 }],
  ["across the 180th meridian", { lat: -16.8, lng: 179.95 }, { lat: -16.75, lng: -179.92 }],
])("%s fits the frame, and the scale bar measures it", (_, start, end) => {
  const view = fitView([start, end], 360, 200, 400);
  const [a, b] = [view.project(start), view.project(end)];
  for (const { x, y } of [a, b]) expect(x > 0 && x < 360 && y > 0 && y < 200).toBe(true);
  const bar = scaleBar(view.metresPerPixel, "km");
  const measuredM = (Math.hypot(a.x - b.x, a.y - b.y) / bar.pixels) * bar.distance * 1000;
  expect(measuredM / metresBetween(start, end)).toBeCloseTo(1, 2);
});

test("the tiles around Greenwich on the equator are the four that meet there", () => {
  const tiles = fitView([{ lat: 0, lng: 0 }], 200, 200, 400).tiles("{z}/{x}/{y}");
  expect(tiles.map(({ url }) => url)).toEqual([
    "16/32767/32767",
    "16/32767/32768",
    "16/32768/32767",
    "16/32768/32768",
  ]);
});
