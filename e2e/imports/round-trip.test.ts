import { cents, placeAt } from "@team-mileage/domain";
import { miles, timesAt } from "@team-mileage/domain/testing";
import { batchOf, exportMyData, openImport, planImport, usualChoices } from "@team-mileage/importers";
import { expect, test } from "vitest";
import { destinationOf, wholeLog } from "../../apps/mobile/src/features/imports/destination.ts";
import { Device, useServer } from "../sync/device.ts";

const server = await useServer();
const owner = await server.signUp();
const phone = await Device.of(server, owner);
const classification = phone.business;
await phone.log.editVehicle(phone.now.vehicles[0]!.id, { plate: "AB 123" });
await phone.add({
  classification,
  parkingCents: cents(500),
  notes: "=SUM(A1)",
  start: placeAt('Mill, "North" gate'),
});
await phone.add({
  classification,
  tollCents: cents(125),
  times: timesAt("2026-01-01T05:30:00Z"),
  distance: { metres: miles(1.4), basis: "recorded" },
});
await phone.add({
  classification: { status: "personal", kind: "medical" },
  times: timesAt("2026-04-01T16:00:00Z"),
});
await phone.sync();

async function importInto(device: Device, file: string) {
  const opened = await openImport(Buffer.from(file));
  const plan = await planImport(opened, { timeZone: "Asia/Tokyo" }, await destinationOf(device.log));
  const batch = batchOf(plan, usualChoices(true), new Map());
  await device.log.importDrives(batch);
  await device.sync();
  expect([plan.problems, device.now.needsAttention]).toEqual([[], []]);
  return batch;
}

async function reportOf(user: typeof owner) {
  const { totals, items } = await user.get("/reports");
  return { totals, rows: items.map((it: any) => [it.date, it.from, it.to, it.distance, it.notes, it.value]) };
}

const myData = async () => exportMyData(await wholeLog(phone.log), Date.now());
const reportCsv = async () => String((await owner.request("GET", "/reports/export?format=csv")).body);

test.each([
  ["my data", myData, 3],
  ["a report's CSV", reportCsv, 2],
])(
  "%s gives a new account the same report, and adds nothing to either a second time",
  async (_, write, drives) => {
    const file = await write();
    const newcomer = await server.signUp();
    const device = await Device.of(server, newcomer);
    expect((await importInto(device, file)).drives).toHaveLength(drives);
    expect(await reportOf(newcomer)).toEqual(await reportOf(owner));
    expect((await reportOf(newcomer)).totals).toMatchObject({ drives: 2, value: "14.48" });
    for (const again of [device, phone]) expect((await importInto(again, file)).drives).toEqual([]);
  },
);

test("my data fills in the vehicle that a new account starts with", async () => {
  const device = await Device.of(server, await server.signUp());
  expect(await importInto(device, await myData())).toMatchObject({
    vehicles: [],
    vehicleEdits: [{ id: device.now.vehicles[0]!.id, edit: { plate: "AB 123" } }],
  });
});
