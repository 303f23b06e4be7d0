import { randomUUID } from "node:crypto";
import {
  type DateRange,
  EARLIEST_DATE,
  formatMoney,
  localDate,
  monthOf,
  type OpenPeriod,
  type StatementPreview,
  sumAmounts,
  type User,
} from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";
import { notAllowed } from "../http/problems.ts";
import { type Line, readContents, readLedger } from "./ledger.ts";
import { showFigures, showLines } from "./present.ts";
import { loadTerms, type Terms } from "./terms.ts";

export interface PeriodRequest extends DateRange {
  team?: string;
}

async function teamsOf(db: Database, user: User): Promise<string[]> {
  const rows = await db
    .selectFrom("memberships")
    .select("teamId")
    .where("userId", "=", user.id)
    .orderBy("joinedAt")
    .execute();
  return rows.map(({ teamId }) => teamId);
}

/** What a driver would submit for a period. A returned statement of the same period is taken up again. */
export async function draftStatement(db: Database, user: User, request: PeriodRequest, now: number) {
  const { from, to, team: teamId = user.teamId } = request;
  if (!(await teamsOf(db, user)).includes(teamId)) throw notAllowed();
  const returned = await db
    .selectFrom("statements")
    .selectAll()
    .where((eb) => eb.and({ teamId, userId: user.id, from, to, status: "returned" }))
    .orderBy("submittedAt")
    .executeTakeFirst();
  const draft = returned ?? { id: randomUUID(), userId: user.id, from, to, submittedAt: now, steps: "[]" };
  const terms = await loadTerms(db, teamId);
  return { draft, terms, contents: await readContents(db, terms, draft, true) };
}

export async function previewStatement(
  db: Database,
  user: User,
  request: PeriodRequest,
  now: number,
): Promise<StatementPreview> {
  const { terms, contents } = await draftStatement(db, user, request, now);
  const whose = { teamId: terms.id, team: terms.name, userId: user.id, member: user.displayName };
  const { from, to } = request;
  return { ...whose, from, to, ...showFigures(contents.figures), lines: showLines(contents) };
}

async function openPeriodsIn(db: Database, user: User, terms: Terms, now: number): Promise<OpenPeriod[]> {
  const everything = { id: "", userId: user.id, from: EARLIEST_DATE, to: "9999-12-31", submittedAt: now };
  const { lines } = (await readLedger(db, terms, [user.id], everything))(everything);
  const statements = await db
    .selectFrom("statements")
    .select(["from", "to", "status"])
    .where((eb) => eb.and({ teamId: terms.id, userId: user.id }))
    .execute();
  const statusesOn = (date: string) =>
    statements.filter(({ from, to }) => from <= date && date <= to).map(({ status }) => status);

  const isCorrection = ({ kind, drive }: Line) =>
    kind !== "drive" || statusesOn(drive.date).some((status) => status !== "returned");
  // A returned statement is already in the driver's list, with its own drives and any corrections.
  const fresh = lines.filter(({ kind, drive }) => kind === "drive" && statusesOn(drive.date).length === 0);
  const corrections = statements.some(({ status }) => status === "returned")
    ? []
    : lines.filter(isCorrection);

  const byMonth = Map.groupBy(fresh, ({ drive }) => monthOf(drive.date).from);
  const months = [...byMonth.keys()].sort();
  if (months.length === 0 && corrections.length > 0) months.push(localDate(now, terms.timeZone));
  return months.map((month, index) => {
    const [drives, corrected] = [byMonth.get(month) ?? [], index === 0 ? corrections : []];
    return {
      ...monthOf(month),
      teamId: terms.id,
      team: terms.name,
      currency: terms.currency,
      drives: drives.length,
      corrections: corrected.length,
      total: formatMoney(sumAmounts([...drives, ...corrected]).cents, terms.currency),
    };
  });
}

/** The months that a driver has yet to submit, in their team and in former ones, oldest first. */
export async function listOpenPeriods(db: Database, user: User, now: number): Promise<OpenPeriod[]> {
  const periods: OpenPeriod[] = [];
  for (const teamId of await teamsOf(db, user)) {
    periods.push(...(await openPeriodsIn(db, user, await loadTerms(db, teamId), now)));
  }
  return periods;
}
