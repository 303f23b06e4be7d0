import type { Migration } from "kysely/migration";
import * as core from "./001-core.ts";

/** Only ever appended to: a released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-core": core,
};
