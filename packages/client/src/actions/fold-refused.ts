import { type Op, seenOf } from "@team-mileage/domain";
import type { Ledger } from "../logbook/ledger.ts";
import { LANES, type Pending, type Row, spansRecords } from "../logbook/row.ts";

/** Forgets a row's refused changes, and with a merge or split, its part in the other drives too. */
export async function dropRefused(ledger: Ledger, row: Row, which: (pending: Pending) => boolean) {
  for (const { change } of row.pending.filter((pending) => pending.refused && which(pending))) {
    await ledger.load(change.records);
    for (const other of change.records.map((key) => ledger.row(key))) {
      other.pending = other.pending.filter((pending) => pending.change.id !== change.id);
      ledger.touch(other);
    }
  }
}

/**
 * Queues a record's refused changes again as one, with the values that it shows now.
 * A refused merge or split is dropped: its drives have changed, so it has to be chosen afresh.
 */
export async function foldRefused(ledger: Ledger, row: Row): Promise<void> {
  await dropRefused(ledger, row, spansRecords);
  const refused = row.pending.filter((pending) => pending.refused);
  const record = ledger.current(row);
  if (refused.length === 0 || !record) return;
  // Edits that wait behind a refused create will be refused in turn, and are folded into it then.
  if (!row.confirmed && refused.length < row.pending.length) return;

  await dropRefused(ledger, row, () => true);
  const { kind, id } = record;
  const rate = record.kind === "drive" ? record.valuation.rate : undefined;
  if (!row.confirmed) {
    ledger.enqueue([{ op: { type: "create", kind, id, fields: record.fields } as Op, rate }], LANES.ordinary);
    return;
  }
  const held: Record<string, unknown> = { ...row.confirmed.fields };
  const fields = Object.entries(record.fields).filter(([field, value]) => value !== held[field]);
  if (fields.length === 0) return;
  const op = {
    type: "edit",
    kind,
    id,
    fields: Object.fromEntries(fields),
    seen: seenOf(record.stamps),
  } as Op;
  ledger.enqueue([{ op, rate }], LANES.ordinary);
}
