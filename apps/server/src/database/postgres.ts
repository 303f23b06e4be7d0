import { type Dialect, PostgresDialect } from "kysely";
import pg from "pg";

// Counts, sums and epoch ms all fit a double, and SQLite gives them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // The pool drops a connection that breaks while idle. Unheard, the event would end the process.
  pool.on("error", () => {});
  return new PostgresDialect({ pool });
}
