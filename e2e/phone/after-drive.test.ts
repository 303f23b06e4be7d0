import { HOUR_MS, NO_WORK_HOURS, ownLabel } from "@team-mileage/domain";
import { describe, expect, test } from "vitest";
import { HOME, look, MONDAY } from "./driver.ts";
import { PHONES, useScenes } from "./scene.ts";

const scene = await useScenes();

describe.each(PHONES)("%s", (os) => {
  test("acceptance check 6: work hours", async () => {
    const { phone, world, drive, rest, onServer, titles } = await scene(os);
    const workHours = NO_WORK_HOURS.map((day) => ({ ...day, enabled: day.weekday >= 1 && day.weekday <= 5 }));
    await (await look(phone)).logbook.setPreferences({ workHours });
    phone.leave();
    for (const hour of [10, 19.5]) {
      world.stayUntil(MONDAY + (hour - 6) * HOUR_MS);
      drive(6_000);
    }
    await rest();
    expect(await onServer()).toMatchObject([
      { status: "personal", autoClassified: true },
      { status: "unclassified", autoClassified: false },
    ]);
    expect(titles()).toEqual(["Drive recorded"]);
  });

  test("the ends take a favorite's name or the phone's address, and the notification names neither", async () => {
    const { phone, drive, rest } = await scene(os);
    await (await look(phone)).logbook.addFavorite({ name: "Depot", point: HOME });
    phone.leave();
    drive(6_000);
    await rest();
    expect(phone.tray.history).toMatchObject([
      { title: "Drive recorded", buttons: ["Business", "Personal"] },
    ]);
    expect(phone.tray.history[0].body).toMatch(
      /^\d+\.\d\d\smi, [\d:]+\sAM – [\d:]+\sAM\. Business or personal\?$/,
    );
    const { drives, logbook } = await look(phone);
    expect(ownLabel(drives[0].start, logbook.snapshot().favorites)).toBe("Depot");
    expect(drives[0].end.address).toMatch(/^\d+ Sample Street, Denver, CO$/);
  });

  test("with address look-up off, the phone's geocoder is told nothing", async () => {
    const { phone, drive, rest, onServer } = await scene(os);
    await (await look(phone)).logbook.local.set("addressLookup", false);
    phone.leave();
    drive(6_000);
    await rest();
    expect(phone.geocoded).toBe(0);
    expect(await onServer()).toMatchObject([{ endAddress: expect.stringMatching(/^Near /) }]);
  });

  test("Business on the notification works with the app killed, and a second tap changes nothing", async () => {
    const { phone, drive, rest, onServer } = await scene(os);
    drive(6_000);
    await rest();
    const [id] = phone.tray.shown.keys();
    phone.kill();
    await phone.tap(id, "Business");
    expect(phone.tray.shown.size).toBe(0);
    await phone.tap(id, "Personal");
    expect(await onServer()).toMatchObject([{ status: "business", rateApplied: "0.725" }]);
  });

  test("Personal on the notification works with the app alive", async () => {
    const { phone, drive, rest, onServer } = await scene(os);
    drive(6_000);
    await rest();
    await phone.tap([...phone.tray.shown.keys()][0], "Personal");
    expect(await onServer()).toMatchObject([{ status: "personal" }]);
  });

  test("with notifications refused there is no prompt, and the drive waits for the badge", async () => {
    const { phone, drive, rest, titles } = await scene(os);
    phone.settings.notifications = false;
    drive(6_000);
    await rest();
    expect(titles()).toEqual([]);
    expect((await look(phone)).logbook.snapshot().unclassified).toHaveLength(1);
  });

  test("opening the app after a night makes the place private at once, and an evening there does not", async () => {
    const { phone, world, drive, rest, user } = await scene(os);
    drive(6_000);
    await rest();
    await phone.tap([...phone.tray.shown.keys()][0], "Business");
    async function sharedAt(hours: number) {
      await phone.runUntil(world.stayUntil(MONDAY + hours * HOUR_MS).now);
      await phone.open();
      await phone.runUntil(phone.time + 5_000);
      phone.leave();
      return Object.values((await user.get("/reports")).items[0]);
    }
    expect(await sharedAt(16)).not.toContain("Denver, CO");
    expect(await sharedAt(25)).toContain("Denver, CO");
  });

  test("where the phone rested overnight is private, for the drive that arrived and the one that left", async () => {
    const { phone, world, drive, rest, user } = await scene(os);
    drive(6_000);
    await rest();
    await phone.tap([...phone.tray.shown.keys()][0], "Business");
    world.stayUntil(MONDAY + 26 * HOUR_MS);
    drive(6_000);
    await rest();
    expect((await look(phone)).drives).toMatchObject([
      { start: { private: false }, end: { private: true } },
      { start: { private: true }, end: { private: false } },
    ]);
    const [line] = (await user.get("/reports")).items;
    expect(Object.values(line)).toContain("Denver, CO");
  });
});

test("on iOS the step count shows that a fast run was no drive", async () => {
  const { phone, world, rest } = await scene("ios", { motionSilent: true });
  world.travel("run", world.away(4_000));
  await rest();
  const { app, logbook, drives } = await look(phone);
  expect(drives).toEqual([]);
  expect(JSON.stringify(await app.readLog(logbook.local))).toContain("on foot");
});
