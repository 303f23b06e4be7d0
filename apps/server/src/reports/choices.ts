import type { Named, ReportChoices } from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";
import type { Scope } from "./scope.ts";
import { byName, summarize } from "./totals.ts";

function formerTeams(db: Database, userId: string): Promise<Named[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select(["teams.id", "teams.name"])
    .where("memberships.userId", "=", userId)
    .where("leftAt", "is not", null)
    .where("teams.id", "in", db.selectFrom("drives").select("sharedTeamId").where("userId", "=", userId))
    .execute();
}

/** Read off the drives themselves, so a vehicle that is only driven privately is never named to an admin. */
export async function reportChoices(
  db: Database,
  userId: string,
  { drives, team }: Scope,
): Promise<ReportChoices> {
  const { byMember, byVehicle } = await summarize(db, drives, team);
  const purposes = await db
    .selectFrom("purposes")
    .select(["id", "name"])
    .where("id", "in", drives.select("purposeId").distinct())
    .execute();
  return {
    members: byMember.map(({ id, name }) => ({ id, name })),
    vehicles: byVehicle.map(({ id, name, userId }) => ({ id, name, userId })),
    purposes: purposes.sort(byName),
    formerTeams: (await formerTeams(db, userId)).sort(byName),
  };
}
