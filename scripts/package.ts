// Builds dist/, the whole of the npm package. Node refuses .ts files under node_modules, so it holds JavaScript.
import { chmodSync, cpSync, globSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { build } from "rolldown";

const dependenciesOf = (folder: string): Record<string, string> =>
  JSON.parse(readFileSync(`${folder}/package.json`, "utf8")).dependencies;
const isOurs = (name: string) => name.startsWith("@team-mileage/");

const needed = Object.entries({ ...dependenciesOf("apps/server"), ...dependenciesOf("packages/domain") });
const missing = needed.filter(([name, version]) => !isOurs(name) && dependenciesOf(".")[name] !== version);
if (missing.length > 0) {
  const names = missing.map(([name, version]) => `${name}@${version}`).join(" ");
  throw new Error(`The package must depend on all that the server does. Run: npm install ${names}`);
}

rmSync("dist", { recursive: true, force: true });
await build({
  input: ["apps/server/src/main.ts", ...globSync("apps/server/src/**/*worker.ts")],
  platform: "node",
  external: (id) => !/^[./\0]/.test(id) && !isOurs(id),
  plugins: [
    {
      name: "workers",
      renderChunk: (code) => code.replaceAll('.ts", import.meta.url', '.js", import.meta.url'),
    },
  ],
  // The checkout's layout is kept, so that paths from one file to another still hold.
  output: { dir: "dist", preserveModules: true, preserveModulesRoot: "." },
});
cpSync("apps/mobile/dist", "dist/apps/mobile/dist", { recursive: true });
writeFileSync("dist/team-mileage.js", '#!/usr/bin/env node\nawait import("./apps/server/src/main.js");\n');
chmodSync("dist/team-mileage.js", 0o755);
