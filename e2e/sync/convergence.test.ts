import { cents, DAY_MS, HOUR_MS, MINUTE_MS, Problem, REQUEST_DELAY_MS } from "@team-mileage/domain";
import { miles } from "@team-mileage/domain/testing";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import {
  Device,
  losesReplies,
  type Network,
  offline,
  personal,
  recorded,
  signedIn,
  useServer,
} from "./device.ts";

const server = await useServer();
// Shrinking a failure would replay scripts against the server for many minutes.
const SETTINGS = {
  endOnFailure: true,
  seed: Number(process.env.SEED ?? 2027),
  numRuns: Number(process.env.RUNS ?? 15),
};
const SKEWS = [0, 0, 365 * DAY_MS, -30 * DAY_MS, HOUR_MS, -5 * MINUTE_MS];
const FAULTS = ["none", "none", "lostRequest", "lostReply", "repeated", "delayed", "delayed"] as const;
const TROUBLES = ["sync", "sync", "sync", "sync", "deliver", "replay", "restart", "jump", "wait"] as const;

interface Step {
  device: number;
  act: string;
  pick: number;
}

const scripts = (acts: string[]) =>
  fc.tuple(
    fc.array(fc.constantFrom(...SKEWS), { minLength: 3, maxLength: 3 }),
    fc.array(
      fc.noBias(
        fc.record({ device: fc.nat(2), act: fc.constantFrom(...acts, ...TROUBLES), pick: fc.nat(999) }),
      ),
      { minLength: 1, maxLength: 90, size: "max" },
    ),
  );
const picked = <Item>(items: readonly Item[], pick: number) => items[pick % items.length]!;

/** Three devices of one driver, and the network between them and the server. */
async function threeDevices(skews: number[]) {
  const { user, phone } = await signedIn(server);
  const devices = [phone, await Device.of(server, user), await Device.of(server, user)];
  for (const [index, device] of devices.entries()) device.skewMs = skews[index]!;
  const underWay: { since: number; send: () => Promise<unknown> }[] = [];
  const delivered: (() => Promise<unknown>)[] = [];
  const jumps = new Map(devices.map((device) => [device, { count: 0 }]));
  let restoreBackup: (() => Promise<void>) | undefined;
  const sender = (url: string, init: RequestInit) => async () =>
    (await fetch(url, { ...init, signal: null })).text();
  const networks: Record<(typeof FAULTS)[number], Network> = {
    none: fetch,
    lostRequest: offline,
    lostReply: losesReplies,
    async repeated(url, init) {
      delivered.push(sender(url, init));
      await sender(url, init)();
      return fetch(url, init);
    },
    delayed(url, init) {
      underWay.push({ since: server.clock.now(), send: sender(url, init) });
      return offline(url, init);
    },
  };

  async function pass(ms: number) {
    // A request may be under way for nearly as long as the protocol allows, but no longer.
    while (underWay[0] && server.clock.now() + ms - underWay[0].since >= REQUEST_DELAY_MS)
      await underWay.shift()!.send();
    server.clock.advance(ms);
  }

  async function trouble({ device: index, act, pick }: Step) {
    const device = devices[index]!;
    if (act === "deliver") await underWay.splice(pick % (underWay.length || 1), 1)[0]?.send();
    if (act === "replay" && delivered.length > 0) await picked(delivered, pick)();
    if (act === "restart") await device.restart();
    if (act === "backup") {
      await restoreBackup?.();
      restoreBackup = restoreBackup ? undefined : await server.backUpRecords();
    }
    if (act === "jump") {
      device.skewMs = picked(SKEWS, pick);
      jumps.get(device)!.count += 1;
    }
    if (act === "wait") await pass(picked([10 * MINUTE_MS, DAY_MS], pick));
    if (act === "sync") {
      device.network = networks[picked(FAULTS, pick)];
      const { connection, waiting } = await device.sync();
      if (connection === "online" && waiting === 0) jumps.set(device, { count: 0 });
    }
    await pass(5_000);
  }

  /** Mends the network, and checks that all devices show what a new one gets from the server. */
  async function settle() {
    await pass(HOUR_MS);
    for (const device of [...devices, ...devices]) {
      device.network = fetch;
      expect(await device.sync()).toMatchObject({ connection: "online", waiting: 0 });
    }
    const fresh = await Device.of(server, user);
    for (const device of devices) {
      for (const refusal of device.now.needsAttention) {
        expect(refusal.problem.code).toBe("conflict");
        await device.log.discard(refusal);
      }
      await device.log.dismissRepriced([...device.now.drives, ...device.now.deleted].map(({ id }) => id));
      expect([device.now.drives, device.now.deleted]).toEqual([fresh.now.drives, fresh.now.deleted]);
    }
    return fresh;
  }

  /** For an edit made now, to be asked at the end. A clock that jumps away and back between two syncs leaves no trace. */
  function jumpsAround(device: Device) {
    const sinceSync = jumps.get(device)!;
    return () => sinceSync.count;
  }
  return { devices, trouble, settle, jumpsAround };
}

interface Edit {
  id: string;
  field: "notes" | "tollCents" | "classification" | "deletedAt";
  value: unknown;
  device: Device;
  at: number;
  /** How often its device's clock jumped between the syncs before and after it. */
  jumps: () => number;
}

test("three devices converge, lose nothing, and let no stale edit undo a delete or a switch to personal", async () => {
  const acts = ["add", "note", "toll", "business", "business", "personal", "personal", "delete", "restore"];
  const property = fc.asyncProperty(scripts([...acts, "backup"]), async ([skews, steps]) => {
    const { devices, trouble, settle, jumpsAround } = await threeDevices(skews);
    const added = [await devices[0]!.add({ id: "a" }), await devices[0]!.add({ id: "b" })];
    await settle();
    const edits: Edit[] = [];

    for (const [number, step] of steps.entries()) {
      const { act, pick } = step;
      const device = devices[step.device]!;
      const { log, business } = device;
      const id = picked(added, pick % 3 ? pick % 2 : pick);
      const actions: Record<string, [Edit["field"], () => Promise<unknown>]> = {
        note: ["notes", () => log.editDrive(id, { notes: `Note ${number}` })],
        toll: ["tollCents", () => log.editDrive(id, { tollCents: cents(number + 1) })],
        business: ["classification", () => log.classify(id, business)],
        personal: ["classification", () => log.classify(id, personal)],
        delete: ["deletedAt", () => log.deleteDrive(id)],
        restore: ["deletedAt", () => log.restoreDrive(id)],
      };
      const before = log.drive(id);
      if (act === "add") added.push(await device.add({ id: `drive-${number}` }));
      if (actions[act] && before) {
        const [field, action] = actions[act];
        await action();
        const value = log.drive(id)![field];
        if (JSON.stringify(value) !== JSON.stringify(before[field]))
          edits.push({ id, field, value, device, at: server.clock.now(), jumps: jumpsAround(device) });
      }
      await trouble(step);
    }

    const { log, now } = await settle();
    expect([...now.drives, ...now.deleted].map(({ id }) => id).sort()).toEqual(added.sort());
    for (const history of Map.groupBy(edits, ({ id, field }) => `${id} ${field}`).values()) {
      const last = history.at(-1)!;
      const final = log.drive(last.id)![last.field];
      const lastOfEachDevice = devices.flatMap(
        (device) => history.findLast((edit) => edit.device === device) ?? [],
      );
      expect(history.map(({ value }) => value)).toContainEqual(final);
      const jumps = lastOfEachDevice.length > 1 ? Math.max(...history.map((edit) => edit.jumps())) : 0;
      if (jumps > 1) continue;
      // Hiding a drive wins even a close call; anything else is sure to win only by a clear lead.
      const clearLead =
        jumps === 0 &&
        lastOfEachDevice.every((edit) => edit === last || last.at - edit.at > 2 * REQUEST_DELAY_MS);
      if (clearLead || (last.value as any)?.status === "personal") expect(final).toEqual(last.value);
      if (last.field === "deletedAt" && last.value !== null) expect(final).not.toBeNull();
    }
  });
  await fc.assert(property, SETTINGS);
}, 600_000);

test("merges, splits and their undoing on three devices neither lose nor double a metre or a cent", async () => {
  const acts = ["merge", "merge", "split", "split", "undo", "undo", "note"];
  const property = fc.asyncProperty(scripts(acts), async ([skews, steps]) => {
    const { devices, trouble, settle } = await threeDevices(skews);
    for (const hour of [14, 15, 16]) {
      await devices[0]!.add({ ...recorded(12, `2026-03-10T${hour}:00:00Z`, 3), tollCents: cents(100) });
    }
    await settle();
    const undos = devices.map((): (() => Promise<void>)[] => []);

    for (const step of steps) {
      const { act, pick } = step;
      const { log, now } = devices[step.device]!;
      const undo = undos[step.device]!;
      const [one, next] = [picked(now.drives, pick), picked(now.drives, pick + 1)];
      try {
        if (act === "merge") undo.push((await log.mergeDrives([one.id, next.id])).undo);
        if (act === "split") undo.push((await log.splitDrive(one.id, pick % 2)).undo);
        if (act === "undo") await undo.pop()?.();
        if (act === "note") await log.editDrive(one.id, { notes: `${pick}` });
        if (act === "restart") undo.length = 0;
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
      }
      await trouble(step);
    }

    const { drives } = (await settle()).now;
    expect(drives.reduce((sum, drive) => sum + drive.distance.metres, 0)).toBe(3 * miles(12));
    expect(drives.reduce((sum, drive) => sum + drive.tollCents, 0)).toBe(300);
  });
  await fc.assert(property, SETTINGS);
}, 600_000);

test("miles that one device hid stay out of the team's sight, however the others merge and split them", async () => {
  const acts = [
    "merge",
    "merge",
    "split",
    "split",
    "split",
    "undo",
    "note",
    "business",
    "personal",
    "delete",
  ];
  // Each leg's length is a bit of its own, so a drive's length tells which legs it holds.
  const legsOf = ({ distance }: { distance: { metres: number } }) => distance.metres / 100;
  const property = fc.asyncProperty(scripts(acts), async ([skews, steps]) => {
    const { devices, trouble, settle, jumpsAround } = await threeDevices(skews);
    for (const [index, hour] of [14, 15, 16].entries()) {
      const { route, ...drive } = recorded(12, `2026-03-10T${hour}:00:00Z`, 3);
      const leg = 100 * 8 ** index;
      await devices[0]!.add({
        ...drive,
        classification: devices[0]!.business,
        distance: { metres: 7 * leg, basis: "recorded" },
        route: { ...route!, stops: route!.stops.map((stop, i) => ({ ...stop, metres: (2 * i + 1) * leg })) },
      });
    }
    await settle();
    const undos = devices.map((): (() => Promise<void>)[] => []);
    const choices: { legs: number; hides: boolean; jumps: () => number }[] = [];

    for (const step of steps) {
      const { act, pick } = step;
      const device = devices[step.device]!;
      const { log, now } = device;
      const undo = undos[step.device]!;
      if (act === "restart") undo.length = 0;
      const [one, next] = [picked(now.drives, pick), picked(now.drives, pick + 1)];
      const chose = (hides: boolean, legs = legsOf(one)) =>
        choices.push({ legs, hides, jumps: jumpsAround(device) });
      // Any action on a drive that needs attention sends what it shows again.
      if (acts.includes(act))
        for (const drive of now.drives)
          if (drive.problem && drive.classification.status === "business") chose(false, legsOf(drive));
      try {
        if (one && act === "merge") undo.push((await log.mergeDrives([one.id, next.id])).undo);
        if (one && act === "split") undo.push((await log.splitDrive(one.id, pick % 2)).undo);
        if (act === "undo") await undo.pop()?.();
        if (one && act === "note") await log.editDrive(one.id, { notes: `${pick}` });
        if (one && act === "delete") await log.deleteDrive(one.id).then(() => chose(true));
        if (one && (act === "business" || act === "personal") && one.classification.status !== act) {
          await log.classify(
            one.id,
            act === "personal"
              ? picked([personal, { ...personal, kind: "notDriving" }], pick >> 4)
              : device.business,
          );
          chose(act === "personal");
        }
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
      }
      await trouble(step);
    }

    const { drives } = (await settle()).now;
    const hidden = choices.reduce((legs, it) => (it.hides ? legs | it.legs : legs & ~it.legs), 0);
    const doubtful = choices.reduce((legs, it) => (it.jumps() < 2 ? legs : legs | it.legs), 0);
    const shared = drives.filter(({ classification }) => classification.status === "business");
    expect(shared.map((drive) => legsOf(drive) & hidden & ~doubtful).filter(Boolean)).toEqual([]);
  });
  await fc.assert(property, SETTINGS);
}, 600_000);
