// How a record is stored: as the server last confirmed it, with this device's changes since.
import {
  type Cents,
  type Change,
  type DriveRecord,
  type FrozenRate,
  type Kind,
  keyOf,
  NOT_VALUED,
  newerFields,
  type Op,
  type OwnedRecord,
  type ProblemDetail,
  type PurposeEntry,
  targetOf,
  valueDrive,
} from "@team-mileage/domain";

export type RecordKey = `${Kind}/${string}`;
export const targetKey = (op: Op) => keyOf(targetOf(op));

/** The outbox is sent lane by lane. What a restored server lacks goes first, and drives after their vehicles. */
export const LANES = { resentFirst: 0, resentDrives: 1, ordinary: 2, bulk: 3 } as const;
export type Lane = (typeof LANES)[keyof typeof LANES];

/** A change in the outbox. Its ops are in the rows of its records. */
export interface Queued extends Omit<Change, "ops"> {
  number: number;
  lane: Lane;
  records: RecordKey[];
}

/** A record's part in a change that the server has not taken. */
export interface Pending {
  change: Queued;
  op: Op;
  /** The rate that the driver was shown. */
  rate?: FrozenRate | null;
  refused?: ProblemDetail;
}

export interface Row {
  key: RecordKey;
  confirmed: OwnedRecord | null;
  /** How many restores of a backup this device had met when the server last confirmed the record. */
  restores: number;
  /** Oldest first. */
  pending: Pending[];
  /** The value that the driver was shown, until they have seen that the server's differs. */
  shownCents?: Cents;
}

export type Purposes = ReadonlyMap<string, PurposeEntry>;

/** A merge or a split, or the undo of one. */
export const spansRecords = ({ change }: Pending) => change.records.length > 1;

/** A record with the fields in which a copy of it is ahead. */
function withNewer(record: OwnedRecord, copy: OwnedRecord): OwnedRecord {
  const newer = newerFields(copy, record);
  const pick = (from: object) => Object.entries(from).filter(([field]) => newer.includes(field));
  const repriced = newer.includes("classification") || newer.includes("times");
  return {
    ...(repriced ? copy : record),
    fields: { ...record.fields, ...Object.fromEntries(pick(copy.fields)) },
    stamps: { ...record.stamps, ...Object.fromEntries(pick(copy.stamps)) },
  } as OwnedRecord;
}

/** A record after an op, not yet valued. */
export function applyOp(record: OwnedRecord | null, op: Op): OwnedRecord | null {
  if (op.type === "resend") return record ? withNewer(record, op.record) : op.record;
  if (op.type === "edit")
    return record && ({ ...record, fields: { ...record.fields, ...op.fields } } as OwnedRecord);
  const { kind, id, fields } = op;
  return (
    record ??
    ({ kind, id, fields, stamps: {}, ...(kind === "drive" && { valuation: NOT_VALUED }) } as OwnedRecord)
  );
}

function valued(drive: DriveRecord, purposes: Purposes, shown: FrozenRate | null): DriveRecord {
  const { classification } = drive.fields;
  try {
    return { ...drive, valuation: valueDrive(drive.fields, drive.valuation, purposes, shown) };
  } catch {
    // The purpose has gone since. The server will say so; until then the drive looks as it did.
    return {
      ...drive,
      valuation: { ...drive.valuation, rate: classification.status === "business" ? shown : null },
    };
  }
}

/** The record as the driver sees it. A refused edit still shows, but a refused merge or split does not. */
export function currentRecord(row: Row, purposes: Purposes): OwnedRecord | null {
  let record = row.confirmed;
  for (const pending of row.pending) {
    if (pending.refused && spansRecords(pending)) continue;
    record = applyOp(record, pending.op);
    if (record?.kind === "drive" && pending.op.type !== "resend") {
      record = valued(record, purposes, pending.rate ?? null);
    }
  }
  return record;
}
