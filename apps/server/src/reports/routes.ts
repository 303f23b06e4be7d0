import { type Report, reportFilterSchema } from "@team-mileage/domain";
import type { Context } from "../context.ts";
import { listSharedDrives } from "../drives/shared-drives.ts";
import { visibleDrives } from "../drives/visibility.ts";
import type { Api } from "../http/api.ts";
import { pageSize, pagingQuery } from "../http/paging.ts";
import { summarize } from "./totals.ts";

export function reportRoutes(app: Api, { db }: Context) {
  app.get(
    "/reports",
    {
      schema: {
        summary: "Totals, breakdowns and a page of drives",
        querystring: reportFilterSchema.shape(pagingQuery),
      },
    },
    async ({ actor: { user, team }, query: { limit, cursor, ...filter } }): Promise<Report> => {
      const drives = visibleDrives(db, user, filter);
      return {
        unit: team.unit,
        currency: team.currency,
        ...(await summarize(db, drives, team)),
        ...(await listSharedDrives(drives, { size: pageSize(limit), cursor, order: "desc" }, team)),
      };
    },
  );
}
