import { EARLIEST_DATE, type Employment, localDate } from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";

/**
 * When each of a user's teams stood to them as an employer, by team id. A team that never had another
 * member is left out. One that the user began alone counts from the day on which someone else joined,
 * or from the start of their own first statement if that is earlier.
 */
export async function loadEmployments(db: Database, userId: string): Promise<Map<string, Employment>> {
  const teams = await db
    .selectFrom("memberships as mine")
    .innerJoin("teams", "teams.id", "mine.teamId")
    // Only an admin can have been alone in a team, so a driver's colleagues need not be read.
    .leftJoin("memberships as other", (join) =>
      join
        .on("mine.role", "=", "admin")
        .onRef("other.teamId", "=", "mine.teamId")
        .onRef("other.userId", "!=", "mine.userId"),
    )
    .select(["mine.teamId", "mine.role", "mine.joinedAt", "mine.leftAt", "timeZone"])
    .select(({ fn, selectFrom }) => [
      fn.count<number>("other.userId").as("others"),
      fn.count<number>("other.leftAt").as("gone"),
      fn.min<number>("other.joinedAt").as("firstJoinedAt"),
      fn.max<number>("other.leftAt").as("lastLeftAt"),
      selectFrom("statements")
        .select((statements) => statements.fn.min<string | null>("from").as("from"))
        .where("statements.userId", "=", userId)
        .whereRef("statements.teamId", "=", "mine.teamId")
        .as("firstClaimed"),
    ])
    .where("mine.userId", "=", userId)
    .groupBy(["mine.teamId", "mine.role", "mine.joinedAt", "mine.leftAt", "timeZone"])
    .execute();

  const employments = new Map<string, Employment>();
  for (const { teamId, role, timeZone, ...team } of teams) {
    if (role !== "admin") employments.set(teamId, { from: EARLIEST_DATE, to: null });
    if (team.others === 0) continue;
    const grew = team.joinedAt < team.firstJoinedAt ? localDate(team.firstJoinedAt, timeZone) : EARLIEST_DATE;
    const leftAlone = team.gone === team.others && team.lastLeftAt <= (team.leftAt ?? team.lastLeftAt);
    employments.set(teamId, {
      from: team.firstClaimed && team.firstClaimed < grew ? team.firstClaimed : grew,
      to: leftAlone ? localDate(team.lastLeftAt, timeZone) : null,
    });
  }
  return employments;
}
