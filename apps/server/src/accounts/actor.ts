import type { Team, User } from "@team-mileage/domain";
import type { Database } from "../database/tables.ts";

/** Who is asking, and their team as it is at this moment. */
export interface Actor {
  sessionId: string;
  user: User;
  team: Omit<Team, "solo">;
}

const compileQuery = (db: Database) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .innerJoin("memberships", "memberships.userId", "users.id")
    .innerJoin("teams", "teams.id", "memberships.teamId")
    .select(["users.id", "email", "displayName", "teamId", "role"])
    .select(["name", "unit", "currency", "timeZone", "activeProgramId"])
    .where("sessions.id", "=", "")
    .where("leftAt", "is", null)
    .compile();
// Every request asks this, and building the query takes as long as answering it.
const queries = new WeakMap<Database, ReturnType<typeof compileQuery>>();

/** Null once the session has ended. */
export async function findActor(db: Database, sessionId: string): Promise<Actor | null> {
  const query = queries.get(db) ?? compileQuery(db);
  queries.set(db, query);
  const [row] = (await db.executeQuery({ ...query, parameters: [sessionId] } as typeof query)).rows;
  if (!row?.email) return null;
  const { id, email, displayName, teamId, role, ...team } = row;
  return { sessionId, user: { id, email, displayName, teamId, role }, team: { id: teamId, ...team } };
}
