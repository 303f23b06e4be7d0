import { MINUTE_MS } from "@team-mileage/domain";
import { seedDrives, type TestUser } from "@team-mileage/server/testing";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import {
  button,
  choose,
  eventually,
  field,
  pickPlace,
  press,
  see,
  sheet,
  toggle,
} from "../support/controls.ts";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";
import { aRound } from "../support/rounds.ts";

const { server, open } = await useApp();

const drivesOf = async (user: TestUser) => (await user.get("/drives")).items;

async function driverAt70Cents() {
  const admin = await server.signUp();
  await admin.patch(`/purposes/${await admin.purposeId()}`, { ratePerUnit: "0.70" });
  return { admin, driver: await admin.invite() };
}

async function typeDrive(page: Page, distance: string) {
  await pickPlace(page, "From", "Our depot");
  await pickPlace(page, "To", "North clinic");
  await field(page, "Distance").fill(distance);
}

test("acceptance check 2: manual drive", async () => {
  const { admin, driver } = await driverAt70Cents();
  const page = await open("drives", { as: driver });
  await press(page, "Add a drive");
  await button(page, "Save drive").waitFor();
  await screenshot(page, "add-drive-empty");
  await press(page, "Save drive");
  await see(page, "Choose where the drive began.");
  await see(page, "Enter the distance.");
  await expectAccessible(page);

  await typeDrive(page, "2000.01");
  await see(page, "Distance must be a number above 0 and at most 2,000.");
  await field(page, "Distance").fill("10");
  await field(page, "Parking").fill("5.00");
  await choose(page, "Business");
  await see(page, "$12.00");
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Save drive");

  await press(page, /^Our depot North clinic/);
  const value = page.getByRole("group", { name: "Value" });
  await see(value, "$12.00");
  expect(await value.innerText()).toMatch(/10\.00\smi × \$0\.70\/mi\s+\$7\.00\s+\+ parking\s+\$5\.00/);
  await see(page, "Typed by you");
  await eventually(async () => (await admin.get("/reports")).totals).toMatchObject({
    drives: 1,
    value: "12.00",
  });
});

test("acceptance check 10: offline drive, with the server restarted meanwhile", async () => {
  const { driver } = await driverAt70Cents();
  const page = await open("drives", { as: driver });
  await page.clock.install();
  await page.reload();
  await press(page, "Add a drive");
  await button(page, "Save drive").waitFor();
  await page.context().setOffline(true);
  await server.restart(async () => {
    await typeDrive(page, "10");
    await choose(page, "Business");
    await press(page, "Save drive");
    await see(page, "1 change waiting");
    await button(page, /^Our depot North clinic.*\$7\.00.*Waiting/).waitFor();
  });
  expect(await drivesOf(driver)).toEqual([]);

  // With the page's timers stopped, only the reconnection itself can start the sync: no retry or poll does.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await page.context().setOffline(false);
  await eventually(() => drivesOf(driver)).toMatchObject([{ distance: "10.00", value: "7.00" }]);
});

test("in a German locale, 12,5 is twelve and a half", async () => {
  const { driver } = await driverAt70Cents();
  const page = await open("add-drive", { as: driver, locale: "de-DE" });
  await typeDrive(page, "12,5");
  await field(page, "Tolls").fill("1,5");
  await choose(page, "Business");
  await see(page, /10,25\s\$/);
  await press(page, "Save drive");
  await eventually(() => drivesOf(driver)).toMatchObject([
    { distance: "12.50", tollFee: "1.50", value: "10.25" },
  ]);
});

test("a round trip between towns is estimated, and its fees count once", async () => {
  const { driver } = await driverAt70Cents();
  const page = await open("add-drive", { as: driver });
  await pickPlace(page, "From", "denv", "Denver, CO");
  await press(page, /^To: /);
  await field(page, "Name or address").fill("12 Elm St, bould");
  await see(page, "GeoNames");
  await expectAccessible(page);
  await screenshot(page, "place-search");
  await press(page, /^12 Elm St, Boulder, CO/);
  await see(page, /^About 31\.\d\d\smi, from a straight line/);
  const estimate = await field(page, "Distance").inputValue();

  await field(page, "Distance").fill("40");
  await press(page, /^Use about 31/);
  await choose(page, "Business");
  await toggle(page, "Round trip").click();
  await page.getByLabel("Date").fill("2026-03-10");
  await page.getByLabel("Start time").fill("10:00");
  await page.getByLabel("End time").fill("09:00");
  await field(page, "Parking").fill("4");
  await press(page, "Save drive");
  await see(page, "The end can't be before the start.");
  await page.getByLabel("End time").fill("10:45");
  await page.getByLabel("Return time").fill("15:00");
  await screenshot(page, "add-drive");
  await press(page, "Save drive");

  const both = { distance: estimate, basis: "estimated", status: "business" };
  await eventually(() => drivesOf(driver)).toMatchObject([
    { ...both, startAt: "2026-03-10T21:00:00.000Z", endAddress: "Denver, CO", parkingFee: "0.00" },
    { ...both, endAt: "2026-03-10T16:45:00.000Z", startAddress: "Denver, CO", parkingFee: "4.00" },
  ]);
});

test("repeating a recorded drive takes its places and distance, and is not called recorded", async () => {
  const { driver } = await driverAt70Cents();
  const [vehicle] = (await driver.get("/vehicles")).items;
  await seedDrives(server.context, driver.id, aRound("2026-06-16", vehicle.id).slice(0, 3));
  const earlier = (await drivesOf(driver)).at(-1);
  const page = await open("add-drive", { as: driver });
  await press(page, "Repeat an earlier drive");
  await expectAccessible(page);
  await screenshot(page, "repeat-drive");
  await press(sheet(page, "Repeat a drive"), /^Home to Depot/);
  await see(page, "as on your recorded drives");
  await choose(page, "Personal");
  await press(page, /^Kind: /);
  await choose(page, /^Commute/);
  await press(page, "Save drive");
  await eventually(async () => (await drivesOf(driver))[0]).toMatchObject({
    source: "manual",
    basis: "routed",
    status: "personal",
    startAddress: "Home",
    endAddress: "Depot",
    distance: earlier.distance,
  });
});
