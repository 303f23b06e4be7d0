import { startMailCatcher } from "@team-mileage/server/testing";
import { afterAll, expect, test } from "vitest";
import { button, press } from "../support/controls.ts";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";

const relay = await startMailCatcher();
const own = await startMailCatcher();
afterAll(() => Promise.all([relay.stop(), own.stop()]));
const { server, open } = await useApp({ SMTP_URL: relay.url, TEAM_RELAY_HOSTS: `127.0.0.1:${own.port}` });

test("an admin adds recipients, switches a report on, sends one now and resends it to whoever missed it", async () => {
  const admin = await server.signUp();
  const page = await open("team/mail", { as: admin, size: "desktop" });
  await page.getByText("Nothing sent yet").waitFor();
  await screenshot(page, "report-mail-empty");

  const field = page.getByRole("textbox", { name: "E-mail" });
  for (const address of ["finance@example.com", "payroll@example.com", "mistake@example.com"]) {
    await press(page, "Add recipient");
    await field.fill("finance");
    await field.press("Enter");
    await page.getByText("E-mail must be an address such as").waitFor();
    await field.fill(address);
    await press(page, "Add");
    await field.waitFor({ state: "detached" });
  }
  await press(page, "Remove mistake@example.com");
  await page.getByText("Removed mistake@example.com.").waitFor();
  await page.getByRole("switch", { name: "Weekly report" }).click();
  await page.getByText(/week before\.\s+Next: /).waitFor();
  expect(await admin.get("/team")).toMatchObject({
    weeklyReport: true,
    monthlyReport: false,
    reportRecipients: ["finance@example.com", "payroll@example.com"],
  });

  relay.script("payroll@example.com", 550);
  await press(page, "Send now");
  await page.getByRole("radio", { name: /Last month/ }).click();
  await press(page, "Send");
  await button(page, /1 of 2 accepted.*Failed/).waitFor();
  await expectAccessible(page);
  await screenshot(page, "report-mail");

  await page.goto(`${server.url}/app/team`);
  await press(page, /Reports by e-mail.*Weekly, to 2 addresses.*Failed/);
  await press(page, /1 of 2 accepted/);
  await page.getByText("550 No such user").waitFor();
  await expectAccessible(page);
  await screenshot(page, "report-mail-job");
  await press(page, "Resend");
  await page.getByRole("heading", { name: "2 of 2 accepted" }).waitFor();
  expect(relay.mails.map(({ recipients }) => recipients)).toEqual([
    ["finance@example.com"],
    ["payroll@example.com"],
  ]);

  // The mail itself, on the narrowest phone.
  const mail = await page.context().newPage();
  await mail.setViewportSize({ width: 320, height: 640 });
  await mail.setContent(relay.mails[0].html);
  await mail.getByRole("heading", { name: "Monthly mileage report" }).waitFor();
  expect(await mail.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(mail);
});

test("an admin sets the team's own relay, tests it and removes it", async () => {
  const admin = await server.signUp();
  const page = await open("team/mail", { as: admin });
  await press(page, "Use your own relay");
  await page.getByLabel("Sender").fill("fleet@example.com");
  await page.getByRole("textbox", { name: "Port" }).fill(String(relay.port));
  await press(page, "Save");
  await page.getByText("operator does not allow a relay at").waitFor();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Port" }).fill(String(own.port));
  await press(page, "Save");

  await page.getByText("From fleet@example.com").waitFor();
  await press(page, "Send me a test");
  await page.getByText("The relay refused STARTTLS").waitFor();
  await press(page, "Edit relay");
  await page.getByRole("radio", { name: "None" }).click();
  await screenshot(page, "report-mail-relay");
  await press(page, "Save");
  await press(page, "Send me a test");
  await page.getByText(`The relay accepted a mail to ${admin.email}.`).waitFor();
  expect(own.mailsTo(admin.email)).toHaveLength(1);

  await press(page, "Edit relay");
  await press(page, "Remove relay");
  await press(page, "Remove");
  await page.getByText("This server's relay", { exact: true }).waitFor();
});

test("with no relay the screen says that mail is not set up, and a driver is not let in", async () => {
  server.context.config.smtpUrl = null;
  const admin = await server.signUp();
  await admin.patch("/team", { reportRecipients: ["finance@example.com"] });
  const page = await open("team/mail", { as: admin });
  await page.getByText("Mail is not set up").waitFor();
  expect(await page.getByRole("button", { name: /Send/ }).count()).toBe(0);

  const drivers = await open("team/mail", { as: await admin.invite() });
  await drivers.getByText("Not allowed.").waitFor();
});
