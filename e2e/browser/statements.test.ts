import { readFileSync } from "node:fs";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";

const { server, open } = await useApp();

const NOVEMBER = { from: "2026-11-01", to: "2026-11-30" };
const DECEMBER = { from: "2026-12-01", to: "2026-12-31" };
server.clock.set("2027-01-04T17:00:00Z");

const button = (scope: Pick<Page, "getByRole">, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });
const dialog = (page: Page) => page.getByRole("dialog");
const shows = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return readFileSync(await file.path(), "utf8");
}

async function look(page: Page, name: string) {
  await expectAccessible(page);
  await screenshot(page, name);
}

async function newTeam(ratePerUnit: string) {
  const admin = await server.signUp("Team admin", { ratePerUnit });
  const purposeId = await admin.purposeId();
  const drive = (user: typeof admin, date: string, given = {}) =>
    user.addDrive({ purposeId, startAt: `${date}T16:00:00Z`, ...given });
  return { admin, drive };
}

test("an admin closes a month for 60 drivers in 6 clicks", async () => {
  const { admin, drive } = await newTeam("0.70");
  for (let route = 1; route <= 60; route += 1) {
    const driver = await admin.invite(`Route ${String(route).padStart(2, "0")} driver`);
    await drive(driver, "2026-12-10", { distance: route });
    await driver.post("/statements", DECEMBER);
  }
  const page = await open("reports", { as: admin, size: "desktop" });
  await page.getByRole("tab", { name: "Statements" }).waitFor();
  await page.evaluate("clicks = 0; addEventListener('pointerdown', () => clicks++, true)");

  await page.getByRole("tab", { name: "Statements" }).click();
  await button(page, "Approve 60").click();
  await shows(page, "$1,281.00 becomes due");
  await button(dialog(page), "Approve").click();
  const rows = (await download(page, "Payroll file")).trimEnd().split("\r\n");
  await button(page, "Mark 60 paid").click();
  await button(dialog(page), "Mark paid").click();
  await shows(page, "Nothing to review or pay");

  expect(await page.evaluate("clicks")).toBe(6);
  await page.getByRole("radio", { name: "All" }).click();
  expect((await download(page, "Payroll file")).trimEnd().split("\r\n")).toEqual(rows);
  expect(rows).toHaveLength(61);
  expect(rows[60]).toBe(",driver,Route 60,2026-12-01,2026-12-31,42.00,0.00,42.00,USD");
  expect((await admin.get("/statements?status=paid&limit=100")).items).toHaveLength(60);
}, 120_000);

test("a driver is told of unclassified drives, submits, and submits again after a return", async () => {
  const { admin, drive } = await newTeam("0.70");
  const driver = await admin.invite("North route driver");
  const corrected = await drive(driver, "2026-11-12", { distance: 20 });
  const november = await driver.post("/statements", NOVEMBER);
  for (const action of ["approve", "pay"]) await admin.post(`/statements/${november.id}/${action}`);
  await driver.patch(`/drives/${corrected.id}`, { distance: 15 });
  await drive(driver, "2026-12-10", { parkingFee: 5, notes: "Two pallets, signed for at the dock" });
  await driver.addDrive({ startAt: "2026-12-11T16:00:00Z" });

  const page = await open("statements", { as: driver });
  await shows(page, "1 drive · 1 correction");
  await look(page, "statements-own");
  await button(page, /^December 2026/).click();
  await shows(page, "1 drive of this period is not classified");
  await shows(page, "$14.00 was approved, and it is now worth $10.50.");
  await look(page, "statement-submit");
  await button(page, "Submit").click();
  await shows(page, "Submitted by North route driver");

  const [{ id, total }] = (await admin.get("/statements?status=submitted")).items;
  expect(total).toBe("8.50");
  await admin.post(`/statements/${id}/return`, { reason: "Which client was this for?" });
  await button(page, "Review and submit again").click();
  await button(page, "Submit").click();
  await expect.poll(async () => (await admin.get(`/statements/${id}`)).status).toBe("submitted");
});

test("flagged statements wait for a look, and one that changes behind the dialog is not approved", async () => {
  const { admin, drive } = await newTeam("0.80");
  const [north, south, east] = await Promise.all(
    ["North", "South", "East"].map((name) => admin.invite(`${name} route driver`)),
  );
  const edited = await drive(north!, "2026-12-10");
  await drive(south!, "2026-12-10", { distance: 140, endAt: "2026-12-10T16:30:00Z" });
  await drive(south!, "2026-12-14", { tollFee: "2.50", endAddress: "1200 Seventeenth Street, Denver" });
  await drive(east!, "2026-12-10", { distance: 212 });
  await drive(await admin.invite("West route driver"), "2026-12-10");
  for (const driver of [north, south]) await driver!.post("/statements", DECEMBER);
  await admin.post(`/statements/${(await east!.post("/statements", DECEMBER)).id}/approve`);

  const page = await open("statements", { as: admin, size: "desktop" });
  await shows(page, "$8.48 of what is to pay is above the IRS rate");
  await shows(page, "Not submitted for December 2026");
  await look(page, "statements-inbox");
  await button(page, "Approve 1").click();
  await north!.patch(`/drives/${edited.id}`, { distance: 30 });
  await button(dialog(page), "Approve").click();
  await shows(page, "Not approved. This statement has changed since it was shown.");

  await button(page, /^South route driver/).click();
  await shows(page, "Impossible speed");
  await look(page, "statement");
  expect(await download(page, "PDF")).toMatch(/^%PDF/);
  await button(page, "Return").click();
  await dialog(page).getByRole("textbox", { name: "Reason" }).fill("140 miles in half an hour?");
  await button(dialog(page), "Return").click();
  await shows(page, "1 statement returned.");

  await button(page, "Back").click();
  await page.getByRole("radio", { name: "All" }).click();
  await button(page, /^South route driver.*Returned/).waitFor();
  await look(page, "statements-all");
  await button(page, "History").click();
  await shows(page, "Statement returned");
  await look(page, "history");
  await button(page, /^Topic: /).click();
  await page.getByRole("radio", { name: "Drives" }).click();
  const csv = await download(page, "Export CSV");
  expect(csv).toContain("Distance: 10.00 mi to 30.00 mi");
  expect(csv).not.toContain("statements");
});

test("an admin fits the payroll file to their service", async () => {
  const { admin } = await newTeam("0.70");
  await admin.invite("North route driver");
  const page = await open("payroll", { as: admin });
  await button(page, "Gusto").click();
  await button(page, /^gusto_employee_id/).click();
  await dialog(page).getByRole("textbox", { name: "Header" }).fill("employee");
  await button(dialog(page), "Save").click();
  await button(page, "Move employee up").click();
  await button(page, /^North route driver/).click();
  await dialog(page).getByRole("textbox", { name: "Payroll ID" }).fill("00042");
  await button(dialog(page), "Save").click();
  await dialog(page).waitFor({ state: "hidden" });
  await shows(page, "00042");
  await look(page, "payroll");
  expect(await admin.post("/payroll/file")).toBe(
    "last_name,employee,first_name,reimbursement,taxable_mileage\r\n",
  );
});
