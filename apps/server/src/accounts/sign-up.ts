import { randomUUID } from "node:crypto";
import {
  NO_WORK_HOURS,
  PREFERENCES_ID,
  Problem,
  type signUpSchema,
  vehicleFields,
} from "@team-mileage/domain";
import type { InferType } from "yup";
import type { Context } from "../context.ts";
import { UserRecords } from "../records/user-records.ts";
import { createTeam } from "../teams/create-team.ts";
import { addMember, findInvitingTeam } from "../teams/membership.ts";
import { hashPassword } from "./passwords.ts";

export const normalizeEmail = (email: string) => email.trim().toLowerCase();

/** Makes a user with a vehicle, as the admin of a new team or a driver in an inviting one. Gives the user's id. */
export async function signUp({ db, now }: Pick<Context, "db" | "now">, form: InferType<typeof signUpSchema>) {
  const passwordHash = await hashPassword(form.password);
  const id = randomUUID();
  await db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto("users")
      .values({
        id,
        email: normalizeEmail(form.email),
        displayName: form.displayName.trim(),
        passwordHash,
        syncCounter: 0,
        createdAt: now(),
      })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!created)
      throw new Problem("conflict", "That address has an account already. Sign in instead.", "email");

    const teamId = form.team
      ? await createTeam(trx, form.team, now())
      : await findInvitingTeam(trx, form.inviteCode ?? "");
    await addMember(trx, { userId: id, teamId, role: form.team ? "admin" : "driver", joinedAt: now() });

    const records = await UserRecords.lock(trx, id);
    const vehicleId = randomUUID();
    const preferences = { workHours: NO_WORK_HOURS, defaultVehicleId: vehicleId, detectionEnabled: true };
    const cause = { at: now(), actorId: id, action: "created" } as const;
    records.put(
      { kind: "vehicle", id: vehicleId, fields: vehicleFields({ name: "My car" }), stamps: {} },
      cause,
    );
    records.put({ kind: "preferences", id: PREFERENCES_ID, fields: preferences, stamps: {} }, cause);
    await records.save();
  });
  return id;
}
