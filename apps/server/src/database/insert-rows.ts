import { CompiledQuery, PostgresAdapter } from "kysely";
import { inBatches } from "./batches.ts";
import type { Database, Tables } from "./tables.ts";

export const isPostgres = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

const quoted = (columns: readonly string[]) => columns.map((column) => `"${column}"`).join(", ");

/**
 * Inserts many whole rows; with `key`, a row that exists is replaced. Building such a statement value by
 * value costs more than running it, so each database gets one statement that it can keep prepared.
 */
export async function insertRows<Table extends keyof Tables>(
  trx: Database,
  table: Table,
  rows: readonly Tables[Table][],
  key?: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const into = `insert into "${table}" (${quoted(columns)})`;
  const replacements = columns.map((column) => `"${column}" = excluded."${column}"`);
  const orReplace = key ? `on conflict (${quoted(key)}) do update set ${replacements.join(", ")}` : "";

  if (isPostgres(trx)) {
    const sql = `${into} select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1) ${orReplace}`;
    for (const batch of inBatches(rows))
      await trx.executeQuery(CompiledQuery.raw(sql, [JSON.stringify(batch)]));
    return;
  }
  const statement = CompiledQuery.raw(`${into} values (${columns.map(() => "?").join(", ")}) ${orReplace}`);
  for (const row of rows)
    await trx.executeQuery({ ...statement, parameters: columns.map((column) => row[column]) });
}
