// Where drives as they are now differ from what the ledger holds for them.
// Each function makes a fixed number of queries, however many drivers it is asked about.
import {
  type Amount,
  addDays,
  type Cents,
  type DateRange,
  NOTHING,
  overlapping,
  type ReviewedDrive,
  sumAmounts,
  wagesOf,
} from "@team-mileage/domain";
import { expressionBuilder, sql } from "kysely";
import type { Database, Tables } from "../database/tables.ts";
import { type DriveKeys, pickedDrives } from "../drives/picked-drives.ts";
import { type SharedRow, selectShared } from "../drives/shared-drives.ts";
import { visibleDrives } from "../drives/visibility.ts";
import { unsettledKeys } from "./settled.ts";
import type { Terms } from "./terms.ts";

export interface Difference {
  drive: SharedRow;
  approved: Amount;
  /** Null while the drive has no rate. */
  worth: Amount | null;
  /** What flags are raised from. Null once the drive is no longer claimed. */
  review: (Omit<ReviewedDrive, "submittedOn"> & { sharedAt: number }) | null;
}

/** A statement holds nothing that the team's admins could not see in a report, whoever is looking at it. */
const sharedWith = (db: Database, teamId: string) =>
  visibleDrives(db, { id: null, teamId, role: "admin" }, {});

const keyOf = ({ userId, id }: { userId: string; id: string }) => `${userId} ${id}`;

async function findOverlaps(db: Database, teamId: string, drives: SharedRow[]): Promise<Set<string>> {
  if (drives.length === 0) return new Set();
  const dates = [...new Set(drives.map(({ date }) => date))];
  const nearby = await sharedWith(db, teamId)
    .select(["id", "userId", "startAt", "endAt", "metres"])
    .where("userId", "in", [...new Set(drives.map(({ userId }) => userId))])
    .where("date", "in", [...new Set(dates.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]))])
    .execute();
  const byDriver = [...Map.groupBy(nearby, ({ userId }) => userId).values()];
  return new Set(byDriver.flatMap((own) => [...overlapping(own)]).map(keyOf));
}

/** Business drives that are worth something else than was approved, and new ones of any period submitted or in `draft`. */
async function findClaims(db: Database, terms: Terms, keys: DriveKeys, draft?: DateRange) {
  const eb = expressionBuilder<Tables, "drives">();
  const approved = (column: "cents" | "wagesCents") =>
    eb
      .selectFrom("statementLines as line")
      .select(({ fn }) => fn.sum<Cents | null>(column).as("sum"))
      .where("line.teamId", "=", terms.id)
      .whereRef("line.userId", "=", "drives.userId")
      .whereRef("line.driveId", "=", "drives.id");
  const submitted = eb.exists(
    eb
      .selectFrom("statements")
      .select("statements.from")
      .whereRef("statements.userId", "=", "drives.userId")
      .where("statements.teamId", "=", terms.id)
      .whereRef("statements.from", "<=", "drives.date")
      .whereRef("statements.to", ">=", "drives.date"),
  );
  const inPeriod = draft ? eb.or([eb.between("date", draft.from, draft.to), submitted]) : submitted;

  const rows = await selectShared(pickedDrives(db, sharedWith(db, terms.id), keys))
    .select(["estimatedM", "mocked", sql<number>`case when route is null then 0 else 1 end`.as("recorded")])
    .select([approved("cents").as("approvedCents"), approved("wagesCents").as("approvedWagesCents")])
    .select(
      eb
        .selectFrom("driveHistory as entry")
        .select("entry.at")
        .whereRef("entry.userId", "=", "drives.userId")
        .whereRef("entry.driveId", "=", "drives.id")
        .whereRef("entry.version", "=", "drives.sharedSince")
        .as("sharedAt"),
    )
    .where("reimbursed", "=", 0)
    // The comparison is null for a drive that was never approved or has no rate.
    .where(sql<boolean>`coalesce(${approved("cents")} <> "valueCents", ${inPeriod})`)
    .execute();

  const overlaps = await findOverlaps(db, terms.id, rows);
  return rows.map((row): Difference => {
    const { estimatedM, mocked, recorded, approvedCents, approvedWagesCents, sharedAt, ...drive } = row;
    const { valueCents, rateE4: e4, rateUnit: unit, metres, date } = drive;
    return {
      drive,
      approved: { cents: approvedCents ?? NOTHING.cents, wagesCents: approvedWagesCents ?? NOTHING.cents },
      worth:
        valueCents === null || e4 === null || unit === null
          ? null
          : { cents: valueCents, wagesCents: wagesOf({ metres, date, rate: { e4, unit } }, terms.irs) },
      review: {
        ...drive,
        estimatedM,
        mocked: mocked === 1,
        recorded: recorded === 1,
        overlaps: overlaps.has(keyOf(drive)),
        sharedAt: sharedAt ?? 0,
      },
    };
  });
}

/** Approved drives that are no longer claimed. All that is shown of them comes from the ledger, none from the drive. */
async function findReversals(db: Database, teamId: string, keys: DriveKeys): Promise<Difference[]> {
  const stillClaimed = sharedWith(db, teamId)
    .select("drives.id")
    .where("drives.id", "=", sql.ref<string>("line.driveId"))
    .where("drives.userId", "=", sql.ref<string>("line.userId"))
    .where("reimbursed", "=", 0);
  const rows = await db
    .selectFrom(keys.as("picked"))
    .crossJoin("statementLines as line")
    .select(["userId", "driveId as id", "cents", "wagesCents", "shown"])
    .where("teamId", "=", teamId)
    .whereRef("userId", "=", "pickedUserId")
    .whereRef("driveId", "=", "pickedId")
    .where((eb) => eb.not(eb.exists(stillClaimed)))
    .orderBy("approval", "desc")
    .execute();
  return [...Map.groupBy(rows, keyOf).values()].flatMap((lines) => {
    const approved = sumAmounts(lines);
    if (!lines[0] || approved.cents === 0) return [];
    return { drive: JSON.parse(lines[0].shown).drive, approved, worth: NOTHING, review: null };
  });
}

/** By driver, oldest first. */
export async function findDifferences(db: Database, terms: Terms, userIds: string[], draft?: DateRange) {
  const keys = unsettledKeys(db, terms.id, userIds, draft);
  const all = [...(await findClaims(db, terms, keys, draft)), ...(await findReversals(db, terms.id, keys))];
  all.sort((a, b) => a.drive.startAt - b.drive.startAt || (a.drive.id < b.drive.id ? -1 : 1));
  return Map.groupBy(all, ({ drive }) => drive.userId);
}
