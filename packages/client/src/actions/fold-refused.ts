import { newerFields, type Op, seenOf } from "@team-mileage/domain";
import type { Ledger } from "../logbook/ledger.ts";
import { LANES, type Pending, type Row, spansRecords } from "../logbook/row.ts";

/** Forgets a row's refused changes, and with a merge or split, its part in the other drives too. */
export async function dropRefused(ledger: Ledger, row: Row, which: (pending: Pending) => boolean) {
  for (const { change } of row.pending.filter((pending) => pending.refused && which(pending))) {
    await ledger.load(change.records);
    for (const other of change.records.map((key) => ledger.row(key))) {
      other.pending = other.pending.filter((pending) => pending.change.id !== change.id);
      // The second part of a split that never happened.
      if (!ledger.current(other))
        other.pending = other.pending.filter((it) => !it.refused || spansRecords(it));
      ledger.touch(other);
    }
  }
}

/**
 * Queues a record's refused changes again as one, with the values that it shows now. They keep their time,
 * so that they still lose to what another device did later. A refused merge or split is dropped instead:
 * its drives have changed, so it has to be chosen afresh.
 */
export async function foldRefused(ledger: Ledger, row: Row): Promise<void> {
  await dropRefused(ledger, row, spansRecords);
  const refused = row.pending.filter((pending) => pending.refused);
  const [oldest] = refused;
  const record = ledger.current(row);
  const { confirmed } = row;
  if (!oldest || !record) return;
  // Edits that wait behind a refused create will be refused in turn, and are folded into it then.
  if (!confirmed && refused.length < row.pending.length) return;

  const setBy = (pendings: Pending[]) =>
    pendings.flatMap(({ op }) =>
      op.type === "resend" ? newerFields(op.record, confirmed) : Object.keys(op.fields),
    );
  await dropRefused(ledger, row, () => true);
  const [wanted, onTheirWay] = [setBy(refused), setBy(row.pending)];
  const fields = Object.entries(record.fields).filter(
    ([it]) => wanted.includes(it) && !onTheirWay.includes(it),
  );
  if (confirmed && fields.length === 0) return;
  const { kind, id } = record;
  const op = confirmed
    ? { type: "edit", kind, id, fields: Object.fromEntries(fields), seen: seenOf(confirmed.stamps) }
    : { type: "create", kind, id, fields: record.fields };
  const rate = record.kind === "drive" ? record.valuation.rate : undefined;
  const { at, after, offset } = oldest.change;
  ledger.enqueue([{ op: op as Op, rate }], LANES.ordinary, { at, after, offset });
}
