import { LIMITS, Problem } from "@team-mileage/domain";
import type { Database, MembershipRow } from "../database/tables.ts";
import { lockTeam } from "./lock-team.ts";

export async function countMembers(db: Database, teamId: string): Promise<number> {
  const { members } = await db
    .selectFrom("memberships")
    .select((eb) => eb.fn.countAll<number>().as("members"))
    .where("teamId", "=", teamId)
    .where("leftAt", "is", null)
    .executeTakeFirstOrThrow();
  return members;
}

/** Forgives letter case, spaces and dashes in the code. */
export async function findInvitingTeam(db: Database, inviteCode: string): Promise<string> {
  const team = await db
    .selectFrom("teams")
    .select("id")
    .where("inviteCode", "=", inviteCode.toUpperCase().replace(/[\s-]/g, ""))
    .executeTakeFirst();
  if (!team) {
    throw new Problem(
      "invalid",
      "No team has that invite code. Ask your admin for the current one.",
      "inviteCode",
    );
  }
  return team.id;
}

/** For a user who is in no team at this point of the transaction. */
export async function addMember(trx: Database, membership: Omit<MembershipRow, "leftAt">): Promise<void> {
  await lockTeam(trx, membership.teamId);
  if ((await countMembers(trx, membership.teamId)) >= LIMITS.members) {
    const limit = LIMITS.members.toLocaleString("en-US");
    throw new Problem("conflict", `A team can have at most ${limit} members.`, "inviteCode");
  }
  await trx
    .insertInto("memberships")
    .values(membership)
    .onConflict((conflict) =>
      conflict.columns(["userId", "teamId"]).doUpdateSet({ ...membership, leftAt: null }),
    )
    .execute();
}
