import {
  formatDistance,
  formatMoney,
  formatRate,
  type HistoryAction,
  type HistoryEntry,
  type HistoryField,
} from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";
import type { Units } from "./shared-drives.ts";
import type { Snapshot } from "./snapshot.ts";
import type { VisibleDrives } from "./visibility.ts";

type Names = ReadonlyMap<string, string | null>;

function describe(
  drive: Snapshot,
  names: Names,
  { unit, currency }: Units,
): Partial<Record<HistoryField, string | null>> {
  const provisional = drive.provisional ? " (provisional)" : "";
  return {
    status: drive.status,
    purpose: names.get(drive.purposeId ?? "") ?? null,
    date: drive.date,
    startAt: new Date(drive.startAt).toISOString(),
    endAt: new Date(drive.endAt).toISOString(),
    distance: `${formatDistance(drive.metres, unit)} ${unit}`,
    basis: drive.basis,
    vehicle: names.get(drive.vehicleId) ?? null,
    notes: drive.notes || null,
    parkingFee: drive.parkingCents ? formatMoney(drive.parkingCents, currency) : null,
    tollFee: drive.tollCents ? formatMoney(drive.tollCents, currency) : null,
    rate: drive.rateE4 === null ? null : `${formatRate(drive.rateE4)}/${drive.rateUnit}${provisional}`,
    value: drive.valueCents === null ? null : formatMoney(drive.valueCents, currency),
    reimbursed: drive.reimbursed ? "yes" : null,
    deleted: drive.deleted ? "yes" : null,
  };
}

/** What changed between two snapshots. The first entry that a viewer gets has no `before`. */
export function changesBetween(before: Snapshot | null, after: Snapshot, names: Names, units: Units) {
  const [was, is] = [before ? describe(before, names, units) : {}, describe(after, names, units)];
  const changes: HistoryEntry["changes"] = (Object.keys(is) as HistoryField[])
    .map((field) => ({ field, from: was[field] ?? null, to: is[field] ?? null }))
    .filter(({ from, to }) => from !== to);
  const renamed = before ? (after.renamed ?? []) : [];
  return changes.concat(renamed.map((field) => ({ field, from: null, to: null })));
}

/** The history of visible drives. For anyone but their owner it starts where each last became business. */
export function selectHistory(drives: VisibleDrives, forOwner: boolean) {
  return drives
    .innerJoin("driveHistory as entry", (join) =>
      join.onRef("entry.userId", "=", "drives.userId").onRef("entry.driveId", "=", "drives.id"),
    )
    .innerJoin("users as actor", "actor.id", "entry.actorId")
    .$if(!forOwner, (query) => query.whereRef("entry.version", ">=", "drives.sharedSince"))
    .select(["entry.userId", "entry.at", "entry.action", "entry.snapshot", "actor.displayName as by"]);
}

/** One drive's history, oldest first. */
export async function driveHistory(db: Database, drive: VisibleDrives, forOwner: boolean, units: Units) {
  const rows = await selectHistory(drive, forOwner).orderBy("entry.version").execute();
  const snapshots = rows.map((row): Snapshot => JSON.parse(row.snapshot));
  const named = await db
    .selectFrom("purposes")
    .select(["id", "name"])
    .where("id", "in", ["", ...new Set(snapshots.flatMap(({ purposeId }) => purposeId ?? []))])
    .unionAll(
      db
        .selectFrom("records")
        .select(["id", "name"])
        .$narrowType<{ name: string }>()
        .where("userId", "=", rows[0]?.userId ?? "")
        .where("kind", "=", "vehicle"),
    )
    .execute();
  const names = new Map(named.map(({ id, name }) => [id, name]));

  return rows.map(({ at, by, action }, index): HistoryEntry => {
    const before = snapshots[index - 1] ?? null;
    return {
      at: new Date(at).toISOString(),
      by,
      // How it came to be business, as by an undo, would tell of its time as a private drive.
      action: before || forOwner || action === "resent" ? (action as HistoryAction) : "shared",
      changes: changesBetween(before, snapshots[index] as Snapshot, names, units),
    };
  });
}
