// `./run test`: lint, types, the three bundles and every test. Goes on after a failure, and reports all.
import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const bundles = mkdtempSync(join(tmpdir(), "team-mileage-bundles-"));
const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const exportForPhones = ["export", "--platform", "ios", "--platform", "android", "--output-dir", bundles];
// The Hermes compiler ships for x64 Linux and for macOS only.
if (process.platform === "linux" && process.arch !== "x64") exportForPhones.push("--no-bytecode");

const STEPS: [title: string, cwd: string, command: string, ...args: string[]][] = [
  ["Lint and types", ".", "./run", "check"],
  ["Web build", ".", "./run", "build"],
  ["iOS and Android bundles", "apps/mobile", "expo", ...exportForPhones],
  ["App tests as iOS and Android", "apps/mobile", "jest"],
  ["Package, server and browser tests", ".", "vitest", "run"],
];

const outcomes = STEPS.map(([title, cwd, command, ...args]) => {
  console.log(`\n== ${title}`);
  const startedAt = Date.now();
  const passed = spawnSync(command, args, { cwd, env, stdio: "inherit" }).status === 0;
  return { title, passed, seconds: Math.round((Date.now() - startedAt) / 1000) };
});
rmSync(bundles, { recursive: true, force: true });

console.log();
for (const { title, passed, seconds } of outcomes)
  console.log(`${passed ? "ok    " : "FAILED"} ${title} (${seconds} s)`);
if (outcomes.some(({ passed }) => !passed)) process.exitCode = 1;
