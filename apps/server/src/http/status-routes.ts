import { sql } from "kysely";
import manifest from "../../package.json" with { type: "json" };
import type { Context } from "../context.ts";
import { type Api, PUBLIC } from "./api.ts";

export function statusRoutes(app: Api, { db, config }: Context) {
  app.get(
    "/healthz",
    { config: PUBLIC, schema: { summary: "Whether the server can do its work" } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: "ok" };
    },
  );

  app.get("/about", { config: PUBLIC, schema: { summary: "What this server offers" } }, () => ({
    version: manifest.version,
    mail: config.smtpUrl !== null,
    router: config.routerUrl !== null,
    newTeams: config.newTeams,
    tiles: config.tiles,
  }));
}
