import { LIMITS, type OwnedRecord, type SyncReply, syncRequestSchema } from "@team-mileage/domain";
import type { Context } from "../context.ts";
import type { Api } from "../http/api.ts";
import { loadMemberBooks, visibleBook } from "../rates/rate-books.ts";
import { recordKey } from "../records/user-records.ts";
import { isSolo } from "../teams/membership.ts";
import { parseCursor, pull } from "./pull.ts";
import { push } from "./push.ts";
import { sealOf } from "./seal.ts";
import { createTurns } from "./turns.ts";

export function syncRoutes(app: Api, context: Context) {
  const { db, installation, now } = context;
  const inTurn = createTurns(context.config);
  app.post(
    "/sync",
    {
      bodyLimit: LIMITS.syncBytes,
      schema: { summary: "Send a device's changes and get what it lacks", body: syncRequestSchema },
    },
    async ({ actor, body }, reply): Promise<SyncReply> => {
      const arrivedAt = now();
      const userId = actor.user.id;
      const cursor = parseCursor(body.cursor);
      const batch = { ...body, cursor };
      const pushed =
        body.changes.length > 0 ? await inTurn(reply, () => push(context, actor, batch, arrivedAt)) : null;
      // A device that was up to date need not have its own writes read back.
      const ahead =
        cursor && cursor.version === pushed?.written.after
          ? { ...cursor, version: pushed.written.upTo }
          : cursor;
      const { records, ...position } = await pull(context, userId, ahead);

      // What was pulled was read last, so it replaces an earlier copy.
      const copies = [...(pushed?.touched ?? []), ...(pushed?.written.records ?? []), ...records];
      const latest = new Map(copies.map((record) => [recordKey(record), record]));
      const sealed = (record: OwnedRecord) =>
        record.kind === "drive" && record.valuation.teamId
          ? { ...record, seal: sealOf(installation, userId, record) }
          : record;
      const account = {
        user: actor.user,
        team: { ...actor.team, solo: await isSolo(db, actor.team.id) },
        rateBooks: (pushed?.books ?? (await loadMemberBooks(db, userId))).map(visibleBook),
      };
      return {
        ...position,
        clock: now(),
        answers: pushed?.answers ?? [],
        account,
        records: [...latest.values()].map(sealed),
      };
    },
  );
}
