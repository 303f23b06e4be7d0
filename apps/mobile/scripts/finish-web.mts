// After `expo export`: tells the service worker which files make up the app, and readies them for the server.
import { createHash } from "node:crypto";
import { globSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const WORKER = "service-worker.js";
/** The highest quality would add many seconds to each build. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

process.chdir(join(import.meta.dirname, "../dist"));
const files = globSync([
  "index.html",
  "favicon.ico",
  "warm-up.js",
  "_expo/**/*.js",
  "assets/**/*.ttf",
]).sort();

// The app starts just after its script has run. Were the script still on the stack when the browser took
// a stack trace, all of it would be parsed again to find the line.
for (const file of globSync("_expo/**/index-*.js")) {
  const script = readFileSync(file, "utf8");
  writeFileSync(file, script.replace(/^(__r\(\d+\));$/gm, "queueMicrotask(() => $1);"));
}

const id = createHash("sha1")
  .update(files.join())
  .update(readFileSync("index.html"))
  .update(readFileSync("warm-up.js"))
  .digest("hex");
const worker = readFileSync(WORKER, "utf8");
writeFileSync(
  WORKER,
  worker.replace(/^const BUILD = .*$/m, () => `const BUILD = ${JSON.stringify({ id, files })};`),
);

await Promise.all(
  files.map(async (file) => {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
    writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
  }),
);
