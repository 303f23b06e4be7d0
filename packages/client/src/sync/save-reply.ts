import {
  type Change,
  type ChangeAnswer,
  driveValue,
  type Op,
  type OwnedRecord,
  type SyncReply,
} from "@team-mileage/domain";
import { foldRefused } from "../actions/fold-refused.ts";
import type { Ledger } from "../logbook/ledger.ts";
import { keyOf, type Pending, type Row, spansRecords, targetOf } from "../logbook/row.ts";
import { resendIfAhead, resendMissing } from "./resend.ts";

const recordsOf = (changes: Change[]) => changes.flatMap(({ ops }) => ops.map(targetOf));
const centsOf = (record: OwnedRecord | null) =>
  record?.kind === "drive" ? driveValue(record.fields, record.valuation.rate) : null;

/** A refused edit is moot in the fields that have been set since. */
function supersede(row: Row, isSetSince: (field: string, refused: Pending) => boolean): void {
  row.pending = row.pending.flatMap((pending) => {
    const { op } = pending;
    if (!pending.refused || op.type !== "edit" || spansRecords(pending)) return [pending];
    const fields = Object.entries(op.fields).filter(([field]) => !isSetSince(field, pending));
    return fields.length > 0 ? [{ ...pending, op: { ...op, fields: Object.fromEntries(fields) } as Op }] : [];
  });
}

/** Takes answered changes out of the outbox. The ops of a refused one stay in their rows. */
export async function answerChanges(
  ledger: Ledger,
  sent: Change[],
  answers: ChangeAnswer[],
  restored = false,
) {
  await ledger.load(recordsOf(sent));
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  for (const { id, ops } of sent) {
    const answer = byId.get(id);
    const rows = ops.map((op) => ledger.row(targetOf(op)));
    const change = rows[0]?.pending.find((pending) => pending.change.id === id)?.change;
    if (!answer || !change) continue;
    if (answer.refused && restored) {
      // It may build on a record that the backup lacks, and gets another try once that is resent.
      ledger.rename(change);
      continue;
    }
    ledger.dequeue(change);
    for (const row of rows) {
      const own = row.pending.find((pending) => pending.change.id === id) as Pending;
      ledger.touch(row);
      if (answer.refused) {
        own.refused = answer.refused;
        continue;
      }
      row.pending = row.pending.filter((pending) => pending !== own);
      supersede(row, (field) => own.op.type === "edit" && field in own.op.fields);
    }
  }
}

function confirm(ledger: Ledger, record: OwnedRecord, clockOffset: number): void {
  const { restores, deviceId } = ledger.progress;
  const row = ledger.row(keyOf(record));
  resendIfAhead(ledger, row, record);
  row.confirmed = record;
  row.restores = restores;
  // Else sending it again could undo a switch to personal that this device never showed.
  supersede(row, (field, { change }) => {
    const stamp = record.stamps[field];
    return stamp !== undefined && stamp.by !== deviceId && stamp.at > change.at + clockOffset;
  });
  ledger.touch(row);
}

/** Saves a reply's answers, records, account and cursor, all in the ledger's one transaction. */
export async function saveReply(ledger: Ledger, sent: Change[], reply: SyncReply): Promise<void> {
  const { progress, layout } = ledger;
  const touched = [...new Set(recordsOf(sent))];
  await ledger.load([...touched, ...reply.records.map(keyOf)]);
  const shown = touched
    .map((key) => ledger.row(key))
    .map((row) => ({ row, cents: centsOf(ledger.current(row)) }));

  progress.cursor = reply.cursor;
  progress.more = reply.more;
  progress.serverClock = reply.clock;
  progress.lastSyncAt = ledger.platform.now();
  if (reply.restored) {
    progress.restores += 1;
    progress.comparing = true;
  }
  ledger.useAccount(reply.account);
  await ledger.writer.put([{ key: layout.account, value: reply.account }]);
  await answerChanges(ledger, sent, reply.answers, reply.restored);
  for (const record of reply.records) confirm(ledger, record, reply.clock - progress.lastSyncAt);

  for (const { row, cents } of shown) {
    const value = centsOf(ledger.current(row));
    const first = row.shownCents ?? cents;
    row.shownCents = first === null || value === null || value === first ? undefined : first;
    // A refused create with refused edits behind it: those edits may be what puts it right.
    if (!row.confirmed && row.pending.length > 1) await foldRefused(ledger, row);
  }
  if (progress.comparing && !reply.more) {
    await resendMissing(ledger);
    progress.comparing = false;
  }
}
