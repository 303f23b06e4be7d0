import type { Database } from "../database/tables.ts";
import { lockTeam } from "./lock-team.ts";

export interface TeamHistoryRow {
  teamId: string;
  /** Counts a team's entries from 1, in the order in which they were made. */
  position: number;
  at: number;
  actorId: string;
  subject: "team" | "member" | "program" | "purpose" | "drives" | "statement";
  /** A few words in lower case: "promoted", "rate changed", "repriced". */
  action: string;
  /** A sentence to show as it is, with names and rates as they were at the time. */
  details: string;
}

declare module "../database/tables.ts" {
  interface Tables {
    teamHistory: TeamHistoryRow;
  }
}

/** Call inside the transaction that makes the change. Entries are never edited. */
export async function recordTeamHistory(trx: Database, entry: Omit<TeamHistoryRow, "position">) {
  await lockTeam(trx, entry.teamId);
  const { last } = await trx
    .selectFrom("teamHistory")
    .select((eb) => eb.fn.max<number | null>("position").as("last"))
    .where("teamId", "=", entry.teamId)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto("teamHistory")
    .values({ ...entry, position: (last ?? 0) + 1 })
    .execute();
}
