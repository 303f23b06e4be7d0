import { randomInt, randomUUID } from "node:crypto";
import {
  EARLIEST_DATE,
  IRS_RATES,
  type newTeamSchema,
  type PurposePeriod,
  parseRate,
  teamDefaults,
} from "@team-mileage/domain";
import type { InferType } from "yup";
import { type Database, flag } from "../database/tables.ts";

// No I, L, O, 0 or 1: the code is read aloud and typed from paper.
const CODE_LETTERS = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

export const newInviteCode = () =>
  Array.from({ length: 8 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join("");

/**
 * Makes a team with a program and two purposes. The IRS table is in dollars and holds in the US only,
 * so any other team has no rate until its admin gives one.
 */
export async function createTeam(trx: Database, form: InferType<typeof newTeamSchema>, createdAt: number) {
  const defaults = teamDefaults(form.timeZone);
  const { unit = defaults.unit, currency = defaults.currency, timeZone } = form;
  const e4 = form.ratePerUnit === undefined ? null : parseRate(form.ratePerUnit);
  const irs = e4 === null && defaults.inUnitedStates && currency === "USD";
  const rates: PurposePeriod[] = e4 === null ? [] : [{ from: EARLIEST_DATE, rate: { e4, unit } }];
  const [teamId, programId] = [randomUUID(), randomUUID()];

  await trx
    .insertInto("teams")
    .values({
      id: teamId,
      name: form.name.trim(),
      inviteCode: newInviteCode(),
      unit,
      currency,
      timeZone,
      activeProgramId: programId,
      createdAt,
    })
    .execute();
  await trx
    .insertInto("programs")
    .values({
      id: programId,
      teamId,
      name: irs ? "IRS standard rate" : "Team rates",
      rateSource: irs ? "irs" : "custom",
      rates: JSON.stringify(irs ? IRS_RATES.business : []),
      createdAt,
    })
    .execute();
  await trx
    .insertInto("purposes")
    .values(
      ["Business", "Client visit"].map((name, index) => ({
        id: randomUUID(),
        teamId,
        programId,
        name,
        isDefault: flag(index === 0),
        archived: flag(false),
        rates: JSON.stringify(rates),
        createdAt,
      })),
    )
    .execute();
  return teamId;
}
