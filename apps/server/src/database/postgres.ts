import { type Dialect, PostgresDialect } from "kysely";
import pg from "pg";

// Counts, sums and epoch ms all fit a double, and SQLite gives them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const PREPARED_KEPT = 300;
const FEW_VALUES = 16;
const statementNames = new Map<string, string>();

/** Names the statements that recur, so that PostgreSQL parses and plans each once per connection. */
class PreparingClient extends pg.Client {
  // biome-ignore lint/suspicious/noExplicitAny: pg's `query` has seven overloads, and all but one pass through
  override query(text: any, values?: any, callback?: any): any {
    if (typeof text !== "string" || !(values?.length > 0 && values.length <= FEW_VALUES)) {
      return super.query(text, values, callback);
    }
    if (!statementNames.has(text) && statementNames.size < PREPARED_KEPT) {
      statementNames.set(text, `s${statementNames.size}`);
    }
    return super.query({ name: statementNames.get(text), text, values }, callback);
  }
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, Client: PreparingClient });
  // The pool drops a connection that breaks while idle. Unheard, the event would end the process.
  pool.on("error", () => {});
  return new PostgresDialect({ pool });
}
