import { placeAt, sharedLabel } from "@team-mileage/domain";
import { expect, test } from "vitest";
import { preview } from "../testing/preview.ts";
import { nameEnds } from "./name-ends.ts";

test("an imported drive from a private place shows its town, not the address known there", async () => {
  const rows = Array.from(
    { length: 60 },
    (_, i) => `${Date.UTC(2026, 2, 10, 16, 0, i * 10)},${40 + i / 800},-105,5,14,`,
  );
  const { plan } = await preview(["ts,lat,lng,accuracy,speed,activity", ...rows].join("\n"));
  await nameEnds(plan, async (point) => {
    const isHome = point.lat < 40.01;
    return { ...placeAt(isHome ? "12 Elm St" : "Clinic", point, "Erie, CO"), private: isHome };
  });
  const { start, end } = plan.entries[0]!.draft;
  expect([start, end].map((place) => sharedLabel(place, 0, []))).toEqual(["Erie, CO", "Clinic"]);
});
