import { LIMITS, type OwnedRecord, type SyncReply, syncRequestSchema } from "@team-mileage/domain";
import type { Context } from "../context.ts";
import type { Api } from "../http/api.ts";
import { loadMemberBooks, visibleBook } from "../rates/rate-books.ts";
import { recordKey } from "../records/user-records.ts";
import { countMembers } from "../teams/membership.ts";
import { isFromBeforeRestore, parseCursor, pull } from "./pull.ts";
import { push } from "./push.ts";
import { sealOf } from "./seal.ts";

export function syncRoutes(app: Api, context: Context) {
  const { db, installation, now } = context;
  app.post(
    "/sync",
    {
      bodyLimit: LIMITS.syncBytes,
      schema: { summary: "Send a device's changes and get what it lacks", body: syncRequestSchema },
    },
    async ({ actor, body }): Promise<SyncReply> => {
      const userId = actor.user.id;
      const cursor = parseCursor(body.cursor);
      // Changes made against data that a restore took away wait, unanswered, until the device has resent it.
      const changes = isFromBeforeRestore(cursor, installation) ? [] : body.changes;
      const { answers, touched } = await push(context, actor, { ...body, changes });
      const { records, ...position } = await pull(context, userId, cursor);

      // What was pulled was read last, so it replaces a touched copy.
      const latest = new Map([...touched, ...records].map((record) => [recordKey(record), record]));
      const sealed = (record: OwnedRecord) =>
        record.kind === "drive" && record.valuation.teamId
          ? { ...record, seal: sealOf(installation, userId, record) }
          : record;
      const account = {
        user: actor.user,
        team: { ...actor.team, solo: (await countMembers(db, actor.team.id)) === 1 },
        rateBooks: (await loadMemberBooks(db, userId)).map(visibleBook),
      };
      return { ...position, clock: now(), answers, account, records: [...latest.values()].map(sealed) };
    },
  );
}
