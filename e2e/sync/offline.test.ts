import { NotSaved, sqliteStore } from "@team-mileage/client";
import { nodeSqlite } from "@team-mileage/client/testing";
import { cents, DAY_MS, LIMITS } from "@team-mileage/domain";
import { miles } from "@team-mileage/domain/testing";
import { expect, test, vi } from "vitest";
import { Device, losesReplies, newDrive, offline, personal, signedIn, typed, useServer } from "./device.ts";

const server = await useServer();

test("acceptance check 10: a drive added offline is saved, and syncs by itself once the server is back", async () => {
  const { user, phone } = await signedIn(server);
  phone.log.sync.start();
  let id = "";
  await server.restart(async () => {
    id = await phone.add();
    await vi.waitFor(
      () => expect(phone.log.sync.snapshot()).toMatchObject({ connection: "offline", waiting: 1 }),
      30_000,
    );
    expect(phone.now.drives).toMatchObject([{ id, waiting: true }]);
  });
  await vi.waitFor(() => expect(phone.now.drives).toMatchObject([{ id, waiting: false }]), 30_000);
  expect((await user.get(`/drives/${id}`)).distance).toBe("10.00");
  phone.client.close();
});

test("a distance edited 10 to 12 to 15 offline is 15 at once, valued and waiting, and one drive after sync", async () => {
  const { phone, totals } = await signedIn(server);
  phone.network = offline;
  const id = await phone.add({ classification: phone.business });
  await phone.log.editDrive(id, typed(12));
  await phone.log.editDrive(id, typed(15));
  await phone.restart();
  expect(phone.now.drives).toMatchObject([
    { distance: { metres: miles(15) }, valueCents: 1050, waiting: true },
  ]);
  phone.network = fetch;
  await phone.sync();
  expect(await totals()).toMatchObject({ drives: 1, distance: "15.00", value: "10.50" });
});

test("a batch and a token refresh whose replies are lost five times give one drive and no sign-out", async () => {
  const { phone, totals } = await signedIn(server);
  await phone.add({ classification: phone.business });
  for (const lostPath of ["/sync", "/auth/refresh"]) {
    phone.network = (url, init) => (url.endsWith(lostPath) ? losesReplies : fetch)(url, init);
    for (let i = 0; i < 5; i += 1) expect((await phone.sync()).connection).toBe("offline");
    server.clock.advance(DAY_MS);
  }
  phone.network = fetch;
  expect(await phone.sync()).toMatchObject({ connection: "online", waiting: 0 });
  expect((await totals()).drives).toBe(1);
});

test("90 days offline with 1,200 drives: all arrive with no new sign-in, and a new device gets the newest first", async () => {
  const { user, phone, totals } = await signedIn(server);
  const drives = Array.from({ length: 1_200 }, (_, i) => {
    const startAt = server.clock.now() + (i * 90 * DAY_MS) / 1_200;
    return newDrive({ times: { startAt, endAt: startAt, timeZone: "UTC" }, classification: phone.business });
  });
  server.clock.advance(90 * DAY_MS);
  await phone.log.addDrives(drives);
  expect(await phone.sync()).toMatchObject({ connection: "online", waiting: 0 });
  expect(await totals()).toMatchObject({ drives: 1_200, value: "8400.00" });

  const tablet = await Device.of(server, user);
  expect(tablet.log.sync.snapshot().pulling).toBe(true);
  expect(tablet.now.drives[0]).toEqual(phone.now.drives[0]);
  await tablet.sync();
  expect(tablet.now.drives).toEqual(phone.now.drives);
});

test("a tablet's later note leaves a drive personal, and a clock a year fast wins nothing", async () => {
  const { user, phone } = await signedIn(server);
  const id = await phone.add({ classification: phone.business });
  await phone.sync();
  const tablet = await Device.of(server, user);
  tablet.skewMs = 365 * DAY_MS;
  await tablet.log.editDrive(id, { tollCents: cents(100) });
  server.clock.advance(DAY_MS);
  await phone.log.editDrive(id, { classification: personal, tollCents: cents(200) });
  await phone.sync();
  server.clock.advance(DAY_MS);
  // A form saves all of its fields, changed or not.
  await tablet.log.editDrive(id, { classification: tablet.business, notes: "Wednesday" });
  await tablet.sync();
  expect(tablet.log.drive(id)).toMatchObject({
    classification: personal,
    notes: "Wednesday",
    tollCents: 200,
  });
});

test("batches shrink to what a proxy lets through, and a change that never fits holds up no other", async () => {
  const { phone, totals } = await signedIn(server);
  const long = await phone.add({ route: { polyline: "??".repeat(LIMITS.routePoints), stops: [] } });
  await phone.log.addDrives(Array(40).fill(newDrive({ classification: phone.business })));
  phone.network = async (url, init) =>
    String(init.body).length > 10_000
      ? new Response("<h1>Too large</h1>", { status: 413 })
      : fetch(url, init);
  expect((await phone.sync()).waiting).toBe(0);
  expect((await totals()).drives).toBe(40);
  expect(phone.now.needsAttention).toMatchObject([{ id: long, problem: { code: "too-large" } }]);
});

test("when the phone's storage is full it says 'not saved', shows nothing new, and recovers", async () => {
  const db = nodeSqlite();
  const { phone } = await signedIn(server, { store: sqliteStore(async () => db) });
  const before = phone.now;
  await db.execAsync("PRAGMA max_page_count = 1");
  const failure = await phone.log.addDrives(Array(100).fill(newDrive())).catch((error) => error);
  expect(failure).toBeInstanceOf(NotSaved);
  expect(failure.message).toMatch(/^Not saved/);
  expect(phone.now).toBe(before);
  expect(await phone.log.countUnsent()).toBe(0);

  await db.execAsync("PRAGMA max_page_count = 100000");
  await phone.add();
  expect(phone.now.drives).toHaveLength(1);
});

test("a slow request does not let an earlier swipe beat a switch to personal", async () => {
  const { user, phone } = await signedIn(server);
  const id = await phone.add();
  await phone.sync();
  const tablet = await Device.of(server, user);
  await tablet.log.classify(id, tablet.business);
  tablet.network = async (url, init) => {
    server.clock.advance(10_000);
    await phone.log.classify(id, personal);
    server.clock.advance(15_000);
    return fetch(url, init);
  };
  await tablet.sync();
  await phone.sync();
  expect(phone.log.drive(id)).toMatchObject({ classification: personal, waiting: false });
});
