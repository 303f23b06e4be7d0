import { expect, test } from "vitest";
import { METRES_PER_DEGREE } from "../places/geometry.ts";
import { placeAt } from "../places/place.ts";
import { aDrive, miles } from "../testing/builders.ts";
import { DAY_MS } from "../time/calendar.ts";
import type { Classification, DriveFields } from "./drive.ts";
import { habitsOf } from "./suggestions.ts";

const at = (northM: number, lng = -105) => placeAt("", { lat: 40 + northM / METRES_PER_DEGREE, lng });
const toClinic = aDrive({ start: at(0), end: at(9_000) });
const back = { start: toClinic.end, end: toClinic.start };

const visit: Classification = { status: "business", purposeId: "visit" };
const delivery: Classification = { status: "business", purposeId: "delivery" };
const personal: Classification = { status: "personal" };

/** Newest first. */
const driven = (choices: Classification[], route: Partial<DriveFields> = {}) =>
  choices.map((classification, age) => {
    const times = { ...toClinic.times, startAt: toClinic.times.startAt - (age + 1) * DAY_MS };
    return { ...toClinic, ...route, classification, times };
  });

test.each<[string, Classification[], Classification | null]>([
  ["one earlier drive", [visit], visit],
  ["personal drives", [personal, personal], personal],
  ["mixed choices", [visit, personal, visit], null],
  ["mixed purposes", [visit, delivery], null],
  ["a new habit, three times", [personal, personal, personal, visit], personal],
  ["only work hours' choices", [{ status: "personal", auto: true }], null],
  [
    "a ride and an unclassified drive",
    [{ status: "personal", kind: "notDriving" }, { status: "unclassified" }, visit],
    visit,
  ],
])("after %s", (_, choices, suggestion) => {
  expect(habitsOf(driven(choices))(toClinic)).toEqual(suggestion);
});

test.each<[string, Partial<DriveFields>, Classification | null]>([
  ["parked 240 m north", { end: at(9_240) }, visit],
  ["left from 240 m south", { start: at(-240) }, visit],
  ["parked 300 m away", { end: at(9_300) }, null],
  ["as far north in another town", { end: at(9_000, -104) }, null],
  ["the way back", back, visit],
  ["a long detour", { distance: { metres: miles(16), basis: "recorded" } }, null],
  ["perhaps a bus", { origin: { source: "auto", doubt: "transit" } }, null],
  ["an interrupted recording", { origin: { source: "auto", interrupted: true } }, null],
])("a familiar route, %s", (_, change, suggestion) => {
  expect(habitsOf(driven([visit]))({ ...toClinic, ...change })).toEqual(suggestion);
});

test("each direction keeps its own habit", () => {
  const suggest = habitsOf([...driven([visit]), ...driven([personal], back)]);
  expect([suggest(toClinic), suggest({ ...toClinic, ...back })]).toEqual([visit, personal]);
});

test("typed places match by their text, and places with neither text nor position match nothing", () => {
  const named = (from: string, to: string) => ({ start: placeAt(from), end: placeAt(to) });
  const suggest = habitsOf([...driven([visit], named("Depot", "Café")), ...driven([visit], named("", ""))]);
  expect(suggest(aDrive(named("depot ", "CAFE")))).toEqual(visit);
  expect(suggest(aDrive(named("Depot", "Clinic")))).toBeNull();
  expect(suggest(aDrive(named("", "")))).toBeNull();
});
