import { trace, traceCsv } from "@team-mileage/detection/testing";
import type { Page } from "playwright-core";
import { expect, test } from "vitest";
import { expectAccessible, screenshot, useApp } from "../support/index.ts";

const { server, open } = await useApp();

const press = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true }).click();

async function choose(page: Page, button: string, name: string, content: string) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, button);
  await (await chooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

test("a trace's drives are added once, named and unclassified, and a malformed trace adds nothing", async () => {
  const driver = await server.signUp();
  const csv = traceCsv(trace().park(5).drive(8_000).park(30).drive(4_000).park(10).fixes);
  const page = await open("add-trace", { as: driver });

  await choose(page, "Choose a trace file", "day.csv", `${csv.split("\n")[0]}\n1781539200000,north,-105,,,`);
  await page
    .getByRole("alert")
    .filter({ hasText: 'Line 2: The latitude "north" is not a number.' })
    .waitFor();
  await expectAccessible(page);
  await screenshot(page, "add-trace");

  await choose(page, "Choose a trace file", "day.csv", csv);
  await page.getByText("Added 2 drives.").waitFor();
  const drives = async () => (await driver.get("/drives")).items;
  await expect.poll(drives, { timeout: 20_000 }).toHaveLength(2);
  expect((await drives()).at(-1)).toMatchObject({
    status: "unclassified",
    source: "auto",
    basis: "recorded",
    startAddress: expect.stringContaining("Denver"),
  });

  await page.goto(`${server.url}/app/add-trace`);
  await choose(page, "Choose a trace file", "copy.csv", csv);
  await page.getByText("Your log already has the 2 drives in copy.csv.").waitFor();
});
