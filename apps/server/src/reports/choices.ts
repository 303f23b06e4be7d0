import type { Named, ReportChoices } from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";
import { DRIVE_NAMES } from "../drives/shared-drives.ts";
import type { Scope } from "./scope.ts";
import { byName } from "./totals.ts";

const onceEach = <Item extends Named>(items: Item[]) =>
  [...new Map(items.map((item) => [item.id, item])).values()].sort(byName);

function formerTeams(db: Database, userId: string): Promise<Named[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select(["teams.id", "teams.name"])
    .where("memberships.userId", "=", userId)
    .where("leftAt", "is not", null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("drives")
          .select("drives.id")
          .where("drives.userId", "=", userId)
          .whereRef("sharedTeamId", "=", "teams.id"),
      ),
    )
    .execute();
}

/** Read off the drives themselves, so a vehicle that is only driven privately is never named to an admin. */
export async function reportChoices(db: Database, userId: string, { drives }: Scope): Promise<ReportChoices> {
  const rows = await db
    .selectFrom(drives.select(["userId", "vehicleId", "purposeId"]).distinct().as("drives"))
    .selectAll()
    .select(DRIVE_NAMES)
    .execute();
  const members = onceEach(rows.map((row) => ({ id: row.userId, name: row.member ?? "" })));
  const ofMember = Map.groupBy(rows, (row) => row.userId);
  return {
    members,
    vehicles: members.flatMap(({ id }) =>
      onceEach(
        (ofMember.get(id) ?? []).map((row) => ({ id: row.vehicleId, name: row.vehicle ?? "", userId: id })),
      ),
    ),
    purposes: onceEach(rows.flatMap(({ purposeId: id, purpose: name }) => (id && name ? { id, name } : []))),
    formerTeams: onceEach(await formerTeams(db, userId)),
  };
}
