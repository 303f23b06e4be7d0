import type { Database } from "../database/tables.ts";

/**
 * Holds off other changes to the team's members and rates until the transaction ends.
 * A transaction that locks users too must lock their teams first.
 */
export async function lockTeam(trx: Database, teamId: string): Promise<void> {
  await trx
    .updateTable("teams")
    .set((eb) => ({ createdAt: eb.ref("createdAt") }))
    .where("id", "=", teamId)
    .execute();
}

/** Holds off drives being priced by anyone who is or was in the team, until the transaction ends. */
export async function lockMembers(trx: Database, teamId: string): Promise<void> {
  await trx
    .updateTable("users")
    .set((eb) => ({ syncCounter: eb.ref("syncCounter") }))
    .where("id", "in", trx.selectFrom("memberships").select("userId").where("teamId", "=", teamId))
    .execute();
}
