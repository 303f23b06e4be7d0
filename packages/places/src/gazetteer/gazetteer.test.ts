import { expect, test, vi } from "vitest";
import { findTowns, nearby, townAround } from "./gazetteer.ts";

test.each([
  ["a city's outskirts", 41.95, -87.65, "Chicago, IL"],
  ["a town beside a larger one", 40.735, -74.17, "Newark, NJ"],
  ["a district, which is named by its city", 47.37, 8.53, "Zürich, Switzerland"],
  ["the pole", 90, 0, undefined],
])("the town around %s", async (_, lat, lng, label) => {
  expect((await townAround({ lat, lng }))?.label).toBe(label);
});

test("a map gets the largest towns in its bounds", async () => {
  const towns = await nearby({ south: 39.6, west: -105.4, north: 40.1, east: -104.7 }, 2);
  expect(towns.map((town) => town.name)).toEqual(["Denver", "Aurora"]);
  expect(towns[0]?.point).toEqual({ lat: 39.739, lng: -104.985 });
});

test("a map may cross the 180th meridian", async () => {
  const towns = await nearby({ south: -22, west: 177, north: -17, east: -174 }, 50);
  expect(towns.map((town) => town.label)).toEqual(
    expect.arrayContaining(["Suva, Fiji", "Nuku‘alofa, Tonga"]),
  );
  expect(towns.every(({ point }) => Math.abs(point.lng) >= 174)).toBe(true);
});

test("a position gets the same town from its own bands as from the whole gazetteer", async () => {
  await findTowns("Denver", null, 1);
  for (const lat of [-33.9, 40.4, 41.39, 45.46, 47.37, 48.86]) {
    vi.resetModules();
    const fresh = await import("./gazetteer.ts");
    const point = { lat, lng: lat < 0 ? 151.2 : 8.53 };
    expect(await fresh.townAround(point)).toEqual(await townAround(point));
  }
});

test("when the gazetteer cannot be fetched there are no towns, until it can", async () => {
  const file = "../../generated/gazetteer.js";
  vi.resetModules();
  vi.doMock(file, () => Promise.reject(new Error("offline")));
  const fresh = await import("./gazetteer.ts");
  expect(await fresh.findTowns("Denver", null, 1)).toEqual([]);
  vi.doUnmock(file);
  expect(await fresh.findTowns("Denver", null, 1)).toMatchObject([{ label: "Denver, CO" }]);
});
