import {
  type Change,
  type ChangeAnswer,
  type Op,
  type ProblemDetail,
  SHARED_OUT,
} from "@team-mileage/domain";
import type { Ledger } from "../logbook/ledger.ts";
import { type Pending, type Queued, type Row, spansRecords, targetOf } from "../logbook/row.ts";

export const recordsOf = (changes: Change[]) => changes.flatMap(({ ops }) => ops.map(targetOf));
const partIn = (row: Row, changeId: string) => row.pending.find(({ change }) => change.id === changeId);
const sets = ({ op }: Pending, field: string) => op.type !== "resend" && field in op.fields;

/** A refused edit is moot in the fields that have been set since. */
export function supersede(row: Row, isSetSince: (field: string, refused: Pending) => boolean): void {
  row.pending = row.pending.flatMap((pending) => {
    const { op } = pending;
    if (!pending.refused || op.type !== "edit" || spansRecords(pending)) return [pending];
    const fields = Object.entries(op.fields).filter(([field]) => !isSetSince(field, pending));
    return fields.length > 0 ? [{ ...pending, op: { ...op, fields: Object.fromEntries(fields) } as Op }] : [];
  });
}

function accept(ledger: Ledger, change: Queued): void {
  ledger.dequeue(change);
  for (const row of change.records.map((key) => ledger.row(key))) {
    const own = partIn(row, change.id) as Pending;
    row.pending = row.pending.filter((pending) => pending !== own);
    supersede(row, (field, refused) => refused.change.number < change.number && sets(own, field));
    ledger.touch(row);
  }
}

/** Whether a later change took its figures from a merge or split. Hiding a drive never has to wait for one. */
function buildsOn(later: Pending, regrouping: Pending): boolean {
  if (spansRecords(later) || regrouping.op.type === "create") return true;
  return SHARED_OUT.some((field) => sets(later, field) && sets(regrouping, field));
}

/** What builds on a refused merge or split falls with it, or the same miles could be paid twice. */
async function refuse(ledger: Ledger, change: Queued, problem: ProblemDetail): Promise<void> {
  ledger.dequeue(change);
  await ledger.load(change.records);
  const parts = change.records.map((key) => {
    const row = ledger.row(key);
    const own = partIn(row, change.id) as Pending;
    own.refused = problem;
    ledger.touch(row);
    return { row, own };
  });
  if (parts.length === 1) return;
  for (const { row, own } of parts) {
    for (const later of row.pending.slice(row.pending.indexOf(own))) {
      if (!later.refused && buildsOn(later, own)) await refuse(ledger, later.change, problem);
    }
  }
}

/** Takes answered changes out of the outbox. The ops of a refused one stay in their rows. */
export async function saveAnswers(ledger: Ledger, sent: Change[], answers: ChangeAnswer[]) {
  await ledger.load(recordsOf(sent));
  const byId = new Map(answers.map((answer) => [answer.id, answer]));
  for (const { id, ops } of sent) {
    const answer = byId.get(id);
    const change = ops[0] && partIn(ledger.row(targetOf(ops[0])), id)?.change;
    if (!answer || !change) continue;
    if (answer.refused) await refuse(ledger, change, answer.refused);
    else accept(ledger, change);
  }
}
