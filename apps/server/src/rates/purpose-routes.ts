import { randomUUID } from "node:crypto";
import {
  EARLIEST_DATE,
  editCurrentRate,
  exactObject,
  formatRate,
  indexPurposes,
  localDate,
  nameInput,
  type PurposeEntry,
  parseRate,
  type Rate,
  type RateE4,
  rateInput,
  rateOn,
} from "@team-mileage/domain";
import type { Actor } from "../accounts/actor.ts";
import type { Context } from "../context.ts";
import { ADMIN, type Api, idParams } from "../http/api.ts";
import { notFound } from "../http/problems.ts";
import { loadRateBook } from "./rate-books.ts";

const purposeSchema = exactObject({ name: nameInput(), ratePerUnit: rateInput() });

export function purposeRoutes(app: Api, { db, now }: Context) {
  const today = (actor: Actor) => localDate(now(), actor.team.timeZone);
  const purposesOf = async (actor: Actor) => indexPurposes([await loadRateBook(db, actor.user.id)]);
  const toRate = (actor: Actor, input: string | number): Rate => ({
    e4: parseRate(input) as RateE4,
    unit: actor.team.unit,
  });

  async function findPurpose(actor: Actor, id: string) {
    const entry = (await purposesOf(actor)).get(id);
    if (!entry) throw notFound("purpose");
    return entry;
  }

  function toJson(actor: Actor, { purpose, program }: PurposeEntry) {
    const { rates: _, ...fields } = purpose;
    const rate = rateOn(purpose, program, today(actor));
    return { ...fields, ratePerUnit: rate && formatRate(rate.e4), provisional: rate?.provisional ?? false };
  }

  app.get("/purposes", { schema: { summary: "The active program's purposes" } }, async ({ actor }) => ({
    items: [...(await purposesOf(actor)).values()]
      .filter(({ program }) => program.id === actor.team.activeProgramId)
      .map((entry) => toJson(actor, entry)),
    next: null,
  }));

  app.post(
    "/purposes",
    {
      config: ADMIN,
      schema: { summary: "Add a purpose", body: purposeSchema.shape({ name: nameInput().required() }) },
    },
    async ({ actor, body }, reply) => {
      const id = randomUUID();
      const rates = body.ratePerUnit ? [{ from: EARLIEST_DATE, rate: toRate(actor, body.ratePerUnit) }] : [];
      await db
        .insertInto("purposes")
        .values({
          id,
          teamId: actor.team.id,
          programId: actor.team.activeProgramId,
          name: body.name.trim(),
          isDefault: 0,
          archived: 0,
          rates: JSON.stringify(rates),
          createdAt: now(),
        })
        .execute();
      return reply.code(201).send(toJson(actor, await findPurpose(actor, id)));
    },
  );

  app.patch(
    "/purposes/:id",
    {
      config: ADMIN,
      schema: { summary: "Rename a purpose or edit its current rate", params: idParams, body: purposeSchema },
    },
    async ({ actor, params, body }) => {
      const { purpose, program } = await findPurpose(actor, params.id);
      const rates = body.ratePerUnit
        ? editCurrentRate(purpose, program, today(actor), toRate(actor, body.ratePerUnit))
        : purpose.rates;
      await db
        .updateTable("purposes")
        .set({ name: body.name?.trim(), rates: JSON.stringify(rates) })
        .where("id", "=", purpose.id)
        .execute();
      return toJson(actor, await findPurpose(actor, params.id));
    },
  );
}
