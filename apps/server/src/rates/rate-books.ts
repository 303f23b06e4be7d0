import { EARLIEST_DATE, type Program, type Purpose, type RateBook } from "@team-mileage/domain";
import type { Database, ProgramRow, PurposeRow } from "../database/tables.ts";
import { loadEmployments } from "../teams/employment.ts";

export function toProgram({ id, name, rateSource, rates }: ProgramRow): Program {
  return { id, name, rateSource, rates: JSON.parse(rates) };
}

export function toPurpose({ id, programId, name, isDefault, archived, rates }: PurposeRow): Purpose {
  return {
    id,
    programId,
    name,
    isDefault: isDefault === 1,
    archived: archived === 1,
    rates: JSON.parse(rates),
  };
}

export interface MemberBook {
  book: RateBook;
  /** When the user left that team. Purposes made since then are left out of the book. */
  leftAt: number | null;
}

/** The rate book of each team that a user is or was in, the current team's first. */
export async function loadMemberBooks(db: Database, userId: string): Promise<MemberBook[]> {
  const teams = await db
    .selectFrom("memberships")
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select(["teamId", "name as teamName", "currency", "activeProgramId", "leftAt", "role"])
    .where("userId", "=", userId)
    .orderBy("leftAt", (order) => order.desc().nullsFirst())
    .execute();
  const teamIds = teams.map(({ teamId }) => teamId);
  const programs = await db
    .selectFrom("programs")
    .selectAll()
    .where("teamId", "in", teamIds)
    .orderBy("createdAt")
    .execute();
  const purposes = await db
    .selectFrom("purposes")
    .selectAll()
    .where("teamId", "in", teamIds)
    .orderBy("createdAt")
    .orderBy("name")
    .execute();
  const employments = teams.some(({ role }) => role === "admin") ? await loadEmployments(db, userId) : null;

  return teams.map(({ leftAt, role, ...team }) => {
    const known = (row: ProgramRow | PurposeRow) =>
      row.teamId === team.teamId && (leftAt === null || row.createdAt <= leftAt);
    return {
      leftAt,
      book: {
        ...team,
        programs: programs.filter(known).map(toProgram),
        purposes: purposes.filter(known).map(toPurpose),
        employment: role === "admin" ? employments?.get(team.teamId) : { from: EARLIEST_DATE, to: null },
      },
    };
  });
}

/** What a user may see of a book: a former member gets the names on their drives, but no rates. */
export function visibleBook({ book, leftAt }: MemberBook): RateBook {
  if (leftAt === null) return book;
  const unrated = <Rated>(rated: Rated) => ({ ...rated, rates: [] });
  return { ...book, programs: book.programs.map(unrated), purposes: book.purposes.map(unrated) };
}

/** The book of a user's current team. */
export async function loadRateBook(db: Database, userId: string): Promise<RateBook> {
  const [current] = await loadMemberBooks(db, userId);
  if (!current) throw new Error(`User ${userId} is in no team`);
  return current.book;
}
