import { writeFileSync } from "node:fs";
import { cents, type DriveFields, placeAt } from "@team-mileage/domain";
import { aDrive, miles, timesAt } from "@team-mileage/domain/testing";
import { NO_PDF_TOOLS, pdfText, seedDrives, type TestUser } from "@team-mileage/server/testing";
import type { Locator, Page } from "playwright-core";
import { expect, test } from "vitest";
import { choose, download, field, press } from "../support/controls.ts";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";

const { server, open } = await useApp();

const sees = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text, { exact: true }).first().waitFor();
const totals = (page: Page) => page.getByRole("group", { name: "Totals" });

/** A year of 9,000 business and 2,000 commuting miles in one car, with a few drives to mend. */
async function driveAYear(user: TestUser) {
  const vehicleId = (await user.get("/vehicles")).items[0].id;
  const business = { status: "business", purposeId: await user.purposeId("Client visit") } as const;
  const unstated = { classification: { ...business, purposeId: await user.purposeId() } };
  const on = (day: string, length: number, more: Partial<DriveFields> = {}) =>
    aDrive({
      vehicleId,
      classification: business,
      times: timesAt(`2026-${day}T18:00:00Z`),
      distance: { metres: miles(length), basis: "typed" },
      ...more,
    });
  await seedDrives(server.context, user.id, [
    on("01-12", 2_000, { parkingCents: cents(1_250) }),
    on("03-12", 2_000, { tollCents: cents(750), end: placeAt("") }),
    on("08-12", 2_000, unstated),
    on("09-12", 1_500, unstated),
    on("11-12", 1_500, { ...unstated, end: placeAt("Quarry") }),
    on("03-20", 2_000, {
      classification: { status: "personal", kind: "commute" },
      parkingCents: cents(1_800),
    }),
    on("06-03", 40, {
      classification: { status: "unclassified" },
      end: placeAt("Dentist"),
      tollCents: cents(300),
    }),
  ]);
  return on;
}

async function addReading(page: Page, reading: string) {
  await press(page, /^Add an odometer reading/);
  await page.getByLabel("Reading").fill(reading);
  await press(page, "Save reading");
}

test("a solo driver completes the year offline, and the PDF then agrees with the page", async () => {
  const solo = await server.signUp("Solo driver");
  await driveAYear(solo);
  const page = await open("tax-year?year=2026", { as: solo });
  await sees(totals(page), "$6,720.00");
  await expectAccessible(page);
  await screenshot(page, "tax-year");

  await press(page, /^Depot to Dentist/);
  await page.getByRole("radio", { name: "Personal" }).click();
  await press(page, /^Kind/);
  await page.getByRole("radio", { name: /^Medical/ }).click();
  await press(page, "Back");
  await page.getByRole("heading", { name: "Medical deduction" }).waitFor();
  await sees(page, "$11.20");

  await page.context().setOffline(true);
  await addReading(page, "20000");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await addReading(page, "3500");
  await sees(page, /^An earlier reading is higher/);
  await expectAccessible(page);
  await page.getByLabel("Reading").fill("35000");
  await press(page, "Save reading");
  await sees(totals(page), "60.0%");
  await sees(page, /^3,960\.00\smi unlogged/);

  await press(page, /^In service since/);
  await page.getByLabel("In service since").fill("2024-05-06");
  await press(page, "Save");
  const unstated = page.getByRole("group", { name: "No stated purpose" });
  await unstated.getByRole("button").first().click();
  await choose(page, /^The 2 drives to /);
  await press(page, "Save");
  await sees(page, "Say what it was for.");
  await field(page, "Note").fill("Survey of a roof");
  await press(page, "Save");
  await sees(page, "Note added to 2 drives.");
  await press(unstated, /^Depot to Quarry/);
  await field(page, "Note").fill("Load of gravel");
  await press(page, "Save");
  await unstated.waitFor({ state: "detached" });
  await page.getByRole("group", { name: "No destination" }).getByRole("button").click();
  await page.getByRole("dialog", { name: "End" }).waitFor();
  await press(page, "Close");

  await page.context().setOffline(false);
  const { name, bytes } = await download(page, "Export PDF");
  expect(name).toBe("tax-year-2026.pdf");
  if (process.env.SCREENSHOTS) writeFileSync("screenshots/tax-year.pdf", bytes);
  if (NO_PDF_TOOLS) return;
  const text = pdfText(bytes);
  expect(text).toMatch(/May 6, 2024 +Odometer +9,000\.00 +2,000\.00 +4,000\.00 +15,000\.00 +60\.0%/);
  expect(text).toMatch(/6,720\.00 +11\.20/);
  expect(text.match(/Survey of a roof/g)).toHaveLength(2);
});

test("drives for a team are set apart, until its admin says that it is their own business", async () => {
  const founder = await server.signUp();
  const admin = await founder.invite();
  await founder.patch(`/team/members/${admin.id}`, { role: "admin" });
  await driveAYear(admin);
  const page = await open("tax-year?year=2026", { as: admin, size: "desktop" });
  await page.getByRole("heading", { name: "Claimed from an employer" }).waitFor();
  expect(await totals(page).innerText()).not.toContain("deduction");
  await expectAccessible(page);
  await screenshot(page, "tax-year-claimed");
  await page.getByRole("switch", { name: "Test team is my own business" }).click();
  await sees(totals(page), "$6,720.00");
  await page.reload();
  await sees(totals(page), "$6,720.00");

  await press(page, "Year: 2026");
  await page.getByRole("radio", { checked: false }).first().click();
  await sees(page, /^No drives in \d{4}\..*/);
});

test("a driver sees what they spend by month and vehicle, offline too", async () => {
  const user = await server.signUp();
  const on = await driveAYear(user);
  const van = await user.post("/vehicles", { name: "Van" });
  await seedDrives(server.context, user.id, [
    on("08-20", 5, { vehicleId: van.id, parkingCents: cents(900), tollCents: cents(125) }),
    on("08-21", 5, { vehicleId: van.id, parkingCents: cents(5_000), deletedAt: Date.now() }),
  ]);
  const page = await open("spend?year=2026", { as: user, size: "desktop" });
  await sees(totals(page), "$51.25");
  await page.getByRole("img", { name: "Parking and tolls by month, as a bar chart" }).waitFor();
  await page.getByRole("row", { name: "March 2026 $18.00 $7.50 $7.50 $18.00 $0.00 $25.50" }).waitFor();
  await page.getByRole("row", { name: "Van $9.00 $1.25 $10.25 $0.00 $0.00 $10.25" }).waitFor();
  await expectAccessible(page);
  await screenshot(page, "spend");

  await page.context().setOffline(true);
  await press(page, "Vehicle: All vehicles");
  await page.getByRole("radio", { name: "Van" }).click();
  await sees(totals(page), "$10.25");
  await press(page, "Period: 2026");
  await page.getByRole("radio", { name: `${new Date().getFullYear()}` }).click();
  await page.getByRole("heading", { name: "No parking or tolls in this period" }).waitFor();
});
