import { sql } from "kysely";
import { inBatches } from "../database/batches.ts";
import type { Database, DriveRow, RecordRow } from "../database/tables.ts";

const fromNewRow = (row: object | undefined) =>
  Object.fromEntries(Object.keys(row ?? {}).map((column) => [column, sql.ref(`excluded.${column}`)]));

export async function upsertRecords(trx: Database, all: RecordRow[]): Promise<void> {
  for (const rows of inBatches(all)) {
    await trx
      .insertInto("records")
      .values(rows)
      .onConflict((conflict) => conflict.columns(["userId", "kind", "id"]).doUpdateSet(fromNewRow(rows[0])))
      .execute();
  }
}

export async function upsertDrives(trx: Database, all: DriveRow[]): Promise<void> {
  for (const rows of inBatches(all)) {
    await trx
      .insertInto("drives")
      .values(rows)
      .onConflict((conflict) => conflict.columns(["id", "userId"]).doUpdateSet(fromNewRow(rows[0])))
      .execute();
  }
}
