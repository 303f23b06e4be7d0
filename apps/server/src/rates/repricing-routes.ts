import { Problem, repricingFilterSchema } from "@team-mileage/domain";
import { string } from "yup";
import type { Context } from "../context.ts";
import { ADMIN, type Api } from "../http/api.ts";
import { changeTeam } from "../teams/change-team.ts";
import { lockMembers } from "../teams/lock-team.ts";
import { loadRateBook } from "./rate-books.ts";
import { applyRepricing, findRepriced, previewOf, teamDrives } from "./repricing.ts";

export function repricingRoutes(app: Api, context: Context) {
  app.get(
    "/repricing",
    {
      config: ADMIN,
      schema: {
        summary: "Preview giving business drives their dates' present rates",
        querystring: repricingFilterSchema,
      },
    },
    async ({ actor, query }) => {
      const book = await loadRateBook(context.db, actor.user.id);
      return previewOf(
        await findRepriced(context.db, teamDrives(context.db, actor.team.id, query), book),
        book,
      );
    },
  );

  app.post(
    "/repricing",
    {
      config: ADMIN,
      schema: {
        summary: "Apply a preview, named by its filters and version",
        body: repricingFilterSchema.shape({ version: string().max(100).required() }),
      },
    },
    ({ actor, body: { version, ...filter } }) =>
      changeTeam(context, actor, async (change) => {
        const { trx, team, actorId } = change;
        await lockMembers(trx, team.id);
        const book = await loadRateBook(trx, actorId);
        const drives = await findRepriced(trx, teamDrives(trx, team.id, filter), book);
        const preview = previewOf(drives, book);
        if (preview.version !== version) {
          throw new Problem(
            "conflict",
            "Drives or rates changed since this preview. Check the new one.",
            "version",
          );
        }
        await applyRepricing(change, book, drives);
        return preview;
      }),
  );
}
