import type { Point } from "@team-mileage/domain";
import { TownSearch } from "./town-search.ts";
import { type Bounds, type Town, Towns } from "./towns.ts";

/** The data's licence asks for this wherever its names are shown. */
export const GAZETTEER_CREDIT = {
  text: "Place names from GeoNames, CC BY 4.0",
  url: "https://www.geonames.org/",
} as const;

let towns: Towns | undefined;
let search: TownSearch | undefined;

/** Null when it cannot be fetched, as in a browser that is offline. The next call tries again. */
async function load(): Promise<Towns | null> {
  if (towns) return towns;
  try {
    // Metro's import() can throw as well as reject.
    const { json } = await import("../../generated/gazetteer.js");
    towns ??= new Towns(JSON.parse(json));
    return towns;
  } catch {
    return null;
  }
}

export async function findTowns(text: string, near: Point | null, count: number): Promise<Town[]> {
  const loaded = await load();
  if (!loaded) return [];
  // Not made at load: a background task only looks up positions.
  search ??= new TownSearch(loaded);
  return search.find(text, near, count);
}

export async function townAround(point: Point): Promise<Town | null> {
  return (await load())?.around(point) ?? null;
}

/** The largest towns and districts in a map's bounds, largest first. */
export async function nearby(bounds: Bounds, count: number): Promise<Town[]> {
  return (await load())?.largestWithin(bounds, count) ?? [];
}
