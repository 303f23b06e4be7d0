import { TestUser } from "@team-mileage/server/testing";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { press } from "../support/controls.ts";
import { expectAccessible, screenshot, signIn, useApp } from "../support/index.ts";

const { server, open } = await useApp();

async function createAccount(page: Page, name: string, email: string) {
  await page.getByRole("textbox", { name: "Your name" }).fill(name);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(TestUser.PASSWORD);
  await press(page, "Create account");
}

async function overHttp(email: string) {
  const reply = await server.request("POST", "/auth/sign-in", { email, password: TestUser.PASSWORD });
  return new TestUser(server.url, reply.body);
}

test("a newcomer creates a team, and a driver joins by its link", async () => {
  const page = await open("", { permissions: ["clipboard-read", "clipboard-write"] });
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await expectAccessible(page);
  await screenshot(page, "sign-in");

  await press(page, "Create an account");
  await page.getByRole("radio", { name: "Create a team" }).click();
  await page.getByRole("cell", { name: "$0.725/mi" }).waitFor();
  await press(page, "Create account");
  await page.getByRole("alert").filter({ hasText: "Team name" }).waitFor();
  await expectAccessible(page);
  await screenshot(page, "sign-up");
  await page.getByLabel("Team name").fill("Home care");
  await createAccount(page, "Team admin", "admin@example.com");

  await page.getByRole("tab", { name: "Team" }).click();
  await press(page, "Copy link");
  await page.getByText("Copied.").waitFor();
  await expectAccessible(page);
  await screenshot(page, "team");

  const link = await page.evaluate<string>("navigator.clipboard.readText()");
  const driver = await open(link.replace(`${server.url}/app/`, ""));
  await createAccount(driver, "North route driver", "north@example.com");
  await driver.getByRole("tab", { name: "Drives" }).waitFor();
  expect((await (await overHttp("north@example.com")).get("/team")).name).toBe("Home care");
});

test("outside the US, the rate is asked for and read in the device's locale", async () => {
  const page = await open("sign-up", { locale: "de-DE", timezoneId: "Europe/Berlin" });
  await page.getByLabel("Rate").fill("0,305");
  await createAccount(page, "Solo driver", "solo@example.com");
  await page.getByRole("tab", { name: "Drives" }).waitFor();

  const user = await overHttp("solo@example.com");
  expect(await user.get("/team")).toMatchObject({ unit: "km", currency: "EUR", timeZone: "Europe/Berlin" });
  expect((await user.get("/purposes")).items[0].ratePerUnit).toBe("0.305");
});

test("a wrong invite code and a lost connection are explained, and what was typed stays", async () => {
  const page = await open("join/WRONG234");
  await createAccount(page, "South route driver", "south@example.com");
  await page.getByLabel("Invite code").and(page.locator("[aria-invalid=true]")).waitFor();

  await page.context().setOffline(true);
  await press(page, "Create account");
  await page.getByText("Can't reach sign-in, try again.").waitFor();
  expect(await page.getByLabel("Your name").inputValue()).toBe("South route driver");
});

test("reload and Back keep the place, and a read that cannot be refreshed is labelled offline", async () => {
  const admin = await server.signUp();
  const { inviteCode } = await admin.get("/team");
  const page = await open("", { as: admin, size: "desktop" });
  await page.getByRole("tab", { name: "Team" }).click();
  await page.getByText(inviteCode).waitFor();
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  await page.goBack();
  await page.getByRole("heading", { name: "Team", exact: true }).waitFor();
  expect(page.url()).toBe(`${server.url}/app/team`);

  // The cache is written at most once a second.
  await page.waitForTimeout(1_200);
  await page.route(`${server.url}/team`, (route) => route.abort());
  await page.reload();
  await page.getByText("offline", { exact: true }).waitFor();
  await page.getByText(inviteCode).waitFor();
});

test("an ended session asks for the password again and keeps the app open", async () => {
  const admin = await server.signUp();
  const page = await open("", { as: admin });
  server.clock.advance(200 * 24 * 3_600_000);
  await page.reload();
  await press(page, "Sign in again");
  const sheet = page.getByRole("dialog", { name: "Sign in again" });
  await sheet.getByLabel("Password").fill(TestUser.PASSWORD);
  await expectAccessible(page);
  await screenshot(page, "sign-in-again");
  await page.keyboard.press("Escape");
  await press(page, "Sign in again");
  await sheet.getByLabel("Password").fill(TestUser.PASSWORD);
  await page.keyboard.press("Enter");
  await page.getByText("Sync is paused").waitFor({ state: "hidden" });

  await page.getByRole("tab", { name: "Settings" }).click();
  await press(page, "Sign out");
  await signIn(page, admin.email);
});
