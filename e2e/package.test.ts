import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { globSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { freePort, TestUser } from "@team-mileage/server/testing";
import { expect, onTestFinished, test } from "vitest";

const CHECKOUT = join(import.meta.dirname, "..");

/** Unpacks the package as npm would. Only the dependencies that it names are there, linked rather than fetched. */
function install(folder: string): string {
  execFileSync("npm", ["pack", "--silent", "--pack-destination", folder], { cwd: CHECKOUT, stdio: "ignore" });
  const home = join(folder, "node_modules/team-mileage");
  mkdirSync(home, { recursive: true });
  execFileSync("tar", ["-xzf", ...globSync(join(folder, "*.tgz")), "-C", home, "--strip-components=1"]);
  const { bin, dependencies } = JSON.parse(readFileSync(join(home, "package.json"), "utf8"));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, "node_modules", name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(CHECKOUT, "node_modules", name), link);
  }
  return join(home, bin["team-mileage"]);
}

test("the npm package serves the API, the web app and PDFs, and takes a backup, away from the checkout", async () => {
  const folder = mkdtempSync(join(tmpdir(), "team-mileage-"));
  const command = install(folder);
  const port = await freePort();
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: `${port}`, LOG_LEVEL: "error" } };
  const server = spawn(command, ["start"], { ...options, stdio: ["ignore", "pipe", "inherit"] });
  const exited = once(server, "exit");
  onTestFinished(async () => {
    server.kill();
    await exited;
    rmSync(folder, { recursive: true });
  });
  const url = `http://127.0.0.1:${port}`;
  expect(String(await Promise.race([once(server.stdout, "data"), exited]))).toContain(`${url}/app/`);

  const script = /<script src="([^"]+)"/.exec(await (await fetch(`${url}/app/`)).text())?.[1];
  expect((await fetch(url + script)).headers.get("content-type")).toContain("javascript");

  const team = { name: "Test team", timeZone: "America/Denver" };
  const admin = await TestUser.signUp(url, { displayName: "Team admin", team });
  await admin.addDrive({ purposeId: await admin.purposeId(), startLat: 39.7392, startLng: -104.9903 });
  expect((await admin.get("/reports")).totals.value).toBe("7.25");
  expect(await admin.get("/reports/export?format=pdf")).toMatch(/^%PDF/);

  execFileSync(command, ["admin", "backup"], options);
  expect(globSync(join(folder, "data/backups/*.sqlite"))).toHaveLength(1);

  server.kill();
  expect(await exited).toEqual([0, null]);
});
