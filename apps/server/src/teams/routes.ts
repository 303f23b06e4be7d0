import type { Context } from "../context.ts";
import type { Api } from "../http/api.ts";
import { countMembers } from "./membership.ts";

export function teamRoutes(app: Api, { db }: Context) {
  app.get(
    "/team",
    { schema: { summary: "The team; admins also get its invite code" } },
    async ({ actor }) => {
      const team = { ...actor.team, solo: (await countMembers(db, actor.team.id)) === 1 };
      if (actor.user.role !== "admin") return team;
      const invite = db.selectFrom("teams").select("inviteCode").where("id", "=", team.id);
      return { ...team, ...(await invite.executeTakeFirstOrThrow()) };
    },
  );
}
