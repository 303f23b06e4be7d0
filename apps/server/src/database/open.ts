import { Kysely, sql } from "kysely";
import { type Config, SetupError } from "../config.ts";
import type { Database } from "./tables.ts";

export async function openDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  const dialect = databaseUrl
    ? (await import("./postgres.ts")).postgresDialect(databaseUrl)
    : (await import("./sqlite.ts")).sqliteDialect(dataDir);
  const db: Database = new Kysely({ dialect });
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    await db.destroy();
    const where = databaseUrl ? "that DATABASE_URL names" : `in DATA_DIR (${dataDir})`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SetupError(`Can't open the database ${where}: ${message || code}`, { cause });
  }
  return db;
}
