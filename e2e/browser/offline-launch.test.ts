import { expect, test } from "vitest";
import { eventually } from "../support/controls.ts";
import { useApp } from "../support/index.ts";
import { swipe, topCard } from "../support/pile.ts";

const { server, open } = await useApp();

test("the app reloads while its server is down, and the browser's cache holds none of the API's replies", async () => {
  const driver = await server.signUp();
  await driver.addDrive();
  const page = await open("drives", { as: driver, serviceWorkers: "allow" });
  await eventually(() => page.evaluate("!!navigator.serviceWorker.controller")).toBe(true);

  await server.restart(async () => {
    await page.reload();
    await topCard(page).waitFor();
    await swipe(page, "left");
    await page.getByText("Offline. 1 change waiting").waitFor();
    await page.goto(`${server.url}/app/settings`);
    await page.getByRole("heading", { name: "Settings", level: 1 }).waitFor();
  });
  await page.reload();
  await eventually(async () => (await driver.get("/drives")).items[0].status).toBe("personal");

  const kept = await page.evaluate<string[]>(
    "caches.keys().then(([name]) => caches.open(name)).then((it) => it.keys()).then((all) => all.map(({ url }) => url))",
  );
  expect(kept).toContain(`${server.url}/app/index.html`);
  expect(kept.filter((url) => !/\/app\/.*\.(html|js|ttf|ico)$/.test(url))).toEqual([]);
});

test("the app's code is sent compressed", async () => {
  const [script] = /\/app\/_expo[^"]*index[^"]*\.js/.exec((await server.request("GET", "/app/")).body)!;
  for (const encoding of ["br", "gzip"]) {
    const reply = await fetch(server.url + script, { headers: { "accept-encoding": encoding } });
    expect(reply.headers.get("content-encoding")).toBe(encoding);
    expect(await reply.text()).toContain("Team Mileage");
  }
});
