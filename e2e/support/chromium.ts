import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const onPath = (process.env.PATH ?? "")
  .split(delimiter)
  .flatMap((folder) => NAMES.map((name) => join(folder, name)));

/** The CHROMIUM setting, else the first one on the PATH. */
export const chromiumPath = process.env.CHROMIUM ?? onPath.find((file) => existsSync(file));

export const launchChromium = () =>
  chromium.launch({ executablePath: chromiumPath, args: ["--disable-background-networking"] });
