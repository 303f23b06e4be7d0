import { sql } from "kysely";
import { isPostgres } from "./insert-rows.ts";
import type { Database } from "./tables.ts";

/** `column in (values)` with the list as one parameter, so that it has no size limit and stays prepared. */
export function isAmong(db: Database, column: string, values: readonly string[]) {
  return isPostgres(db)
    ? sql<boolean>`${sql.ref(column)} = any(${values})`
    : sql<boolean>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
}
