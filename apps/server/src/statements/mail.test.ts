import { afterAll, expect, test } from "vitest";
import { startMailCatcher } from "../testing/index.ts";
import { useServer } from "../testing/use-server.ts";
import { remindDrivers } from "./reminders.ts";
import { on, teamAt } from "./testing/team.ts";

const relay = await startMailCatcher();
afterAll(relay.stop);
const server = await useServer({ SMTP_URL: relay.url, PUBLIC_URL: "https://mileage.example.com" });

test("the driver is told of each step, and the admin of the submission", async () => {
  const { admin, driver, drive, submit } = await teamAt(server, "0.70");
  await drive();
  const { id } = await submit(3);
  expect((await relay.next(admin.email)).subject).toBe("A mileage statement was submitted by Route driver");
  expect((await relay.next(driver.email)).text).toContain(`https://mileage.example.com/app/statements/${id}`);
  await admin.post(`/statements/${id}/return`, { reason: "Name the client." });
  expect((await relay.next(driver.email)).text).toContain("Name the client.");
  await submit(3);
  await relay.next(driver.email);
  for (const [action, status] of [
    ["approve", "approved"],
    ["pay", "paid"],
  ]) {
    await admin.post(`/statements/${action}`, { statements: [{ id }] });
    const { subject, text } = await relay.next(driver.email);
    expect(subject).toBe(`Your mileage statement for March 2026 was ${status}`);
    expect(text).toContain("7.00 USD");
  }
});

test("a relay that refuses or hangs neither fails an action nor holds it up", async () => {
  const { admin, driver, drive, close } = await teamAt(server, "0.70");
  relay.script(admin.email, 550);
  relay.script(driver.email, "silence", 451, "silence");
  await drive();
  expect((await close(3)).status).toBe("paid");
});

test("at 08:00 on the 1st, drivers with no statement are reminded once, in teams that use statements", async () => {
  const remindAt = async (instant: string) => {
    server.clock.set(instant);
    await Promise.all([1, 2].map(() => remindDrivers(server.context, server.app.log)));
  };
  server.clock.set("2026-04-30T18:00:00Z");
  const { admin, driver, drive, submit } = await teamAt(server, "0.70");
  const behind = await admin.invite("Night driver");
  const reportsOnly = await teamAt(server, "0.70");
  await drive(on("2026-04-10"));
  await submit(4);
  const reminded = () =>
    [behind, driver, admin, reportsOnly.driver].map(
      ({ email }) =>
        relay.mailsTo(email).filter(({ subject }) => subject === "Submit your mileage for April 2026").length,
    );

  await remindAt("2026-05-01T07:59:00-06:00");
  expect(reminded()).toEqual([0, 0, 0, 0]);
  await remindAt("2026-05-01T08:00:00-06:00");
  await remindAt("2026-05-02T08:00:00-06:00");
  expect(reminded()).toEqual([1, 0, 0, 0]);
});
