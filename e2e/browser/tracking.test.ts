import { offset } from "@team-mileage/detection/testing";
import { DAY_MS, utcDate } from "@team-mileage/domain";
import { seedDrives } from "@team-mileage/server/testing";
import { expect, test } from "vitest";
import { download, eventually, field, pickPlace, press } from "../support/controls.ts";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";
import { aRound } from "../support/rounds.ts";

const { server, open } = await useApp();
const DENVER = { lat: 39.7392, lng: -104.9903 };
const positionAt = (northM: number) => {
  const { lat, lng } = offset(DENVER, northM, 0);
  return { latitude: lat, longitude: lng, accuracy: 5 };
};

test("acceptance check 11: location refused", async () => {
  const driver = await server.signUp();
  const page = await open("drives", { as: driver, permissions: [] });
  const banner = page.getByRole("status").filter({ hasText: "Automatic detection is off" });
  await banner.waitFor();
  await screenshot(page, "tracking-refused");
  await press(page, "Start recording");
  await page.getByText("Recording needs your precise location.").waitFor();

  await press(page, "Add a drive");
  await pickPlace(page, "From", "Our depot");
  await pickPlace(page, "To", "North clinic");
  await field(page, "Distance").fill("10");
  await press(page, "Save drive");
  await banner.waitFor();
  await expect
    .poll(async () => (await driver.get("/drives")).items, { timeout: 20_000 })
    .toMatchObject([{ distance: "10.00" }]);
});

test("a browser says once that it cannot record by itself, and records between Start and Stop", async () => {
  const driver = await server.signUp();
  const page = await open("drives", { as: driver, permissions: ["geolocation"], geolocation: positionAt(0) });
  const note = page.getByText("Drives record themselves in the phone app.");
  await note.waitFor();
  await screenshot(page, "tracking-browser-note");
  await press(page, "Got it");

  await press(page, "Start recording");
  await page.getByText("Keep this page open until you press Stop.").waitFor();
  // Positions carry the real time, so this is a short drive at a motorway's speed.
  for (let metres = 10; metres <= 200; metres += 10) {
    await page.waitForTimeout(250);
    await page.context().setGeolocation(positionAt(metres));
    if (metres === 100) await page.reload();
  }
  await screenshot(page, "tracking-recording");
  await press(page, "Stop recording");
  await expect.poll(async () => (await driver.get("/drives")).items, { timeout: 20_000 }).toHaveLength(1);
  const [drive] = (await driver.get("/drives")).items;
  expect(drive).toMatchObject({ status: "unclassified", basis: "recorded" });
  expect(Number(drive.distance)).toBeGreaterThan(0.1);
  expect(Number(drive.distance)).toBeLessThan(0.14);
  expect(await note.count()).toBe(0);

  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Tracking health" }).click();
  await page.getByText("Stop pressed").waitFor();
  await expectAccessible(page);
  await screenshot(page, "tracking-health");
  const log = (await download(page, "Export the event log")).bytes.toString();
  expect(log).toMatch(/Start pressed.*Stop pressed/s);
  expect(log).not.toMatch(/39\.7|104\.9|Denver/);
});

test("a leg that is missing between two recorded drives is offered, and can be declined or added", async () => {
  const driver = await server.signUp();
  const [vehicle] = (await driver.get("/vehicles")).items;
  const [first, , third] = aRound(utcDate(Date.now() - 2 * DAY_MS), vehicle.id);
  await seedDrives(server.context, driver.id, [first, third]);
  const page = await open("drives", { as: driver });
  await page.getByText("Nothing was recorded from Depot to North clinic.").waitFor();
  await screenshot(page, "tracking-missing-leg");
  await press(page, "Add the missing drive");
  await page.getByRole("button", { name: "From: Depot" }).waitFor();
  await page.getByRole("button", { name: "To: North clinic" }).waitFor();
  const form = page.url();
  await page.goto(`${server.url}/app/drives`);
  await press(page, "I didn't drive");
  await page.getByText("A drive may be missing").waitFor({ state: "hidden" });
  expect((await driver.get("/drives")).items).toHaveLength(2);

  await page.goto(form);
  await field(page, "Distance").fill("8");
  await press(page, "Save drive");
  await eventually(async () => (await driver.get("/drives")).items[1]).toMatchObject({
    source: "manual",
    startAddress: first.end.address,
    endAddress: third.start.address,
  });
});
