import type { ReportFilter, Team } from "@team-mileage/domain";
import type { Actor } from "../accounts/actor.ts";
import type { Database } from "../database/tables.ts";
import { type VisibleDrives, visibleDrives } from "../drives/visibility.ts";

/** What one report is about: the drives, the filter that chose them, and whose name and money they are in. */
export interface Scope {
  drives: VisibleDrives;
  filter: ReportFilter;
  team: Pick<Team, "name" | "unit" | "currency">;
}

/** A former team's drives are in that team's currency, and in the unit that the viewer uses now. */
export async function scopeOf(db: Database, { user, team }: Actor, filter: ReportFilter): Promise<Scope> {
  const drives = visibleDrives(db, user, filter);
  if (!filter.team || filter.team === team.id) return { drives, filter, team };
  const former = await db
    .selectFrom("memberships")
    .innerJoin("teams", "teams.id", "teamId")
    .select(["name", "currency"])
    .where("userId", "=", user.id)
    .where("teamId", "=", filter.team)
    .executeTakeFirst();
  return { drives, filter, team: { ...team, ...former } };
}
