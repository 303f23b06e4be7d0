import {
  type Change,
  type DriveRecord,
  type EditOp,
  type HistoryAction,
  isShared,
  knewOf,
  mergeEdit,
  NOT_VALUED,
  newerFields,
  type Op,
  type OwnedRecord,
  Problem,
  type ResendOp,
  SHARED_OUT,
  type Stamp,
  type WriteOp,
} from "@team-mileage/domain";
import { notFound } from "../http/problems.ts";
import { wasSealedBeforeRestore } from "../sync/seal.ts";
import { checkRecord } from "./check-record.ts";
import { priceDrive } from "./price-drive.ts";
import type { Writer } from "./write.ts";

type Applied = Pick<Change, "intent" | "ops">;

const ACTIONS = { create: "created", edit: "edited", resend: "resent" } as const satisfies Record<
  Op["type"],
  HistoryAction
>;

/** Checks, merges and prices a change. It puts every record of the change, or throws a Problem and puts none. */
export function applyChange(writer: Writer, change: Applied, stamp: Stamp): void {
  checkSpan(writer, change, stamp);
  const marked = change.ops.length > 1 ? { ...stamp, regrouped: true } : stamp;
  const outcomes = change.ops.map((op) => ({
    record: op.type === "resend" ? resend(writer, op) : applyOp(writer, op, change, marked),
    action: change.intent ?? ACTIONS[op.type],
  }));
  for (const { record, action } of outcomes) {
    if (record) writer.records.put(record, { at: stamp.at, actorId: writer.actor.user.id, action });
  }
}

/**
 * A merge or split moves distance between drives. Merged field by field with another device's edits it
 * could lose or double some, so it applies only to the drives as its device knew them.
 */
function checkSpan({ records }: Writer, { intent, ops }: Applied, stamp: Stamp): void {
  if (ops.length === 1) return;
  const targets = ops.map((op) => (op.type === "resend" ? op.record : op));
  if (
    targets.some(({ kind }) => kind !== "drive") ||
    new Set(targets.map(({ id }) => id)).size < ops.length
  ) {
    throw new Problem("invalid", "A change holds one record, or several different drives.", "ops");
  }
  const terms = new Set<string>();
  for (const op of ops) {
    const drive = op.type === "edit" ? records.get("drive", op.id) : undefined;
    if (op.type !== "edit" || !drive) continue;
    if (Object.entries(drive.stamps).some(([field, held]) => !knewOf(held, stamp.by, op.seen[field]))) {
      throw new Problem(
        "conflict",
        "One of these drives was changed on another device. Check them and try again.",
      );
    }
    const { teamId, rate } = drive.valuation;
    const { status } = drive.fields.classification;
    terms.add(JSON.stringify([status, status === "business" && teamId, rate?.e4, rate?.unit]));
  }
  if (intent === "merge" && terms.size > 1) {
    throw new Problem("conflict", "Only drives with the same classification, team and rate can be merged.");
  }
}

/**
 * A figure typed over a drive that another device has since merged or split is one for other miles, so taking
 * it would pay some twice or not at all. An edit that takes the drive out of the team's sight is never held up.
 */
function checkNotRegrouped(
  before: DriveRecord,
  after: DriveRecord,
  { seen }: EditOp,
  won: object,
  { by }: Stamp,
): void {
  if (isShared(before.fields) && !isShared(after.fields)) return;
  const figures = SHARED_OUT.filter((field) => field in won);
  const missed = (field: string) => {
    const held = before.stamps[field];
    return held?.regrouped && !knewOf(held, by, seen[field]);
  };
  if (figures.length > 0 && [...figures, "deletedAt"].some(missed)) {
    throw new Problem(
      "conflict",
      "This drive was merged or split on another device. Check its distance and fees.",
    );
  }
}

/** The record after a create or an edit. Null if that changes nothing. */
function applyOp(writer: Writer, op: WriteOp, { intent }: Applied, stamp: Stamp): OwnedRecord | null {
  const current = writer.records.get(op.kind, op.id);
  if (op.type === "create") {
    if (current) return null;
    const record = { kind: op.kind, id: op.id, fields: op.fields, stamps: {} } as OwnedRecord;
    checkRecord(writer, record, op.fields);
    if (record.kind !== "drive") return record;
    const source = op.rateFrom ? writer.records.get("drive", op.rateFrom)?.valuation : undefined;
    const before = { ...NOT_VALUED, teamId: source?.teamId ?? null };
    return priceDrive(writer, { ...record, valuation: before }, stamp.at, source?.rate);
  }

  if (!current) throw notFound(op.kind);
  const { won, fields, stamps } = mergeEdit<object>(current, op, stamp);
  if (Object.keys(won).length === 0) return null;
  const record = { ...current, fields, stamps } as OwnedRecord;
  checkRecord(writer, record, won);
  if (record.kind !== "drive") return record;
  checkNotRegrouped(current as DriveRecord, record, op, won, stamp);
  return priceDrive(writer, record, stamp.at, intent === "undo" ? record.valuation.previousRate : null);
}

/** Takes from a phone's copy whatever a restored backup lacks, with the stamps that it once had. */
function resend(writer: Writer, { record: copy }: ResendOp): OwnedRecord | null {
  const current = writer.records.get(copy.kind, copy.id);
  const lacking = new Set(current ? newerFields(copy.stamps, current.stamps) : Object.keys(copy.fields));
  if (lacking.size === 0) return null;
  const lackingOf = <Value>(all: object) =>
    Object.entries(all as Record<string, Value>).filter(([field]) => lacking.has(field));

  const taken = Object.fromEntries(lackingOf(copy.fields));
  const stamps = { ...current?.stamps };
  for (const [field, stamp] of lackingOf<Stamp>(copy.stamps))
    stamps[field] = { ...stamp, at: Math.min(stamp.at, writer.now) };
  const fields = current ? { ...current.fields, ...taken } : taken;
  const record = { kind: copy.kind, id: copy.id, fields, stamps } as unknown as OwnedRecord;
  checkRecord(writer, record, taken);
  if (record.kind !== "drive" || copy.kind !== "drive") return record;

  const held = (current as DriveRecord | undefined)?.valuation ?? NOT_VALUED;
  const { teamId, rate } = copy.valuation;
  const trusted =
    wasSealedBeforeRestore(writer.installation, writer.actor.user.id, copy) &&
    teamId !== null &&
    writer.leftAt.has(teamId) &&
    (held.teamId ?? teamId) === teamId;
  // Edits made since the restore may have reclassified the drive; then the copy's rate no longer fits.
  const valuation = trusted ? { teamId, rate: rate ?? held.rate, previousRate: held.previousRate } : held;
  return priceDrive(writer, { ...record, valuation }, writer.now, held.rate);
}
