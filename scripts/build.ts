// Builds what is missing or stale: `node scripts/build.ts [STEP...]`.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

interface Step {
  name: string;
  title: string;
  inputs: string[];
  output: string;
  commands: [string, ...string[]][];
  cwd: string;
}

const STEPS: Step[] = [
  {
    name: "gazetteer",
    title: "the gazetteer",
    inputs: ["packages/places/scripts/*.ts", "packages/places/package.json"],
    output: "packages/places/generated",
    commands: [["node", "scripts/build-gazetteer.ts"]],
    cwd: "packages/places",
  },
  {
    name: "web",
    title: "the web app (about a minute the first time)",
    inputs: [
      "package-lock.json",
      "packages/*/{src,scripts}/**/*.ts",
      "apps/mobile/{.,src/**,assets,public,scripts}/*.*",
    ],
    output: "apps/mobile/dist",
    commands: [
      ["expo", "export", "--platform", "web"],
      ["node", "scripts/finish-web.mts"],
    ],
    cwd: "apps/mobile",
  },
  {
    // A server that has to strip its own types keeps the 30 MB that this takes.
    name: "server",
    title: "the server's compile cache",
    inputs: ["package-lock.json", "{packages/*,apps/server}/src/**/*.ts"],
    output: "node_modules/.cache/node",
    commands: [["node", "--import", "./src/server.ts", "src/main.ts", "--help"]],
    cwd: "apps/server",
  },
];

function fingerprint(patterns: string[]): string {
  const hash = createHash("sha1");
  for (const file of globSync(patterns, { exclude: ["**/*.test.*"] }).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest("hex");
}

const wanted = process.argv.slice(2);
for (const { name, title, inputs, output, commands, cwd } of STEPS) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  const record = `node_modules/.cache/built/${name}`;
  const current = fingerprint(inputs);
  if (existsSync(output) && existsSync(record) && readFileSync(record, "utf8") === current) continue;

  console.error(`Building ${title}...`);
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  for (const [program, ...args] of commands) {
    execFileSync(program, args, { cwd, env, stdio: ["ignore", "ignore", "inherit"] });
  }
  mkdirSync(dirname(record), { recursive: true });
  writeFileSync(record, current);
}
