import { type Kysely, sql } from "kysely";

/** Runs SQL that both databases understand, one statement at a time as SQLite's driver requires. */
export async function runStatements(db: Kysely<unknown>, script: string): Promise<void> {
  for (const statement of script.split(";")) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
