// Short stories for the tests, on a phone whose geofence does not fail unless the story says so.
import { MINUTE_MS } from "@team-mileage/domain";
import { startTestServer } from "@team-mileage/server/testing";
import { afterAll, expect, onTestFinished } from "vitest";
import { HOME, MONDAY, signedInPhone } from "./driver.ts";
import { Chance } from "./fake/chance.ts";
import type { Os, Quirks } from "./fake/phone.ts";
import { World } from "./fake/world.ts";

export const PHONES: Os[] = ["ios", "android"];
export const minutes = (count: number) => count * MINUTE_MS;

export async function useScenes() {
  const server = await startTestServer();
  afterAll(server.stop);

  /** The phone has been at home for half an hour. A test goes on with the story before it lets time pass. */
  return async function scene(os: Os, quirks: Partial<Quirks> = {}) {
    const world = new World(new Chance(7), MONDAY, HOME).stay(30, "open");
    const steady = { lostExits: 0, falseExits: false, turns: false, ...quirks };
    const { phone, user } = await signedInPhone(server, os, world, new Chance(8), steady);
    onTestFinished(() => expect(phone.uncaught).toEqual([]));
    await phone.runUntil(MONDAY + minutes(20));
    return {
      phone,
      world,
      user,
      drive: (metres: number) => world.travel("car", world.away(metres)),
      /** Lets the story so far happen, and then a rest. */
      rest: (restMinutes = 15) => phone.runUntil(world.stay(restMinutes).now),
      onServer: async () => (await user.get("/drives")).items,
      titles: () => phone.tray.history.map(({ title }) => title),
    };
  };
}

export function expectNear(actual: number, expected: number, share: number) {
  expect(Math.abs(actual / expected - 1), `${actual} for ${Math.round(expected)}`).toBeLessThan(share);
}
