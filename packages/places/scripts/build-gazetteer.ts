import { mkdirSync } from "node:fs";

mkdirSync("generated", { recursive: true });
