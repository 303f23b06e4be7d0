import { addDays, DAY_MS, instantAt, localDate, monthOf } from "@team-mileage/domain";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context.ts";
import type { Database } from "../database/tables.ts";
import type { Api } from "../http/api.ts";
import { operatorRelay } from "../mail/relay.ts";
import { monthName } from "../pdf/wording.ts";
import { schedule } from "../schedule.ts";
import { logFailure, mailText } from "./mail.ts";

/** A team that has had no statement for this long is taken to want reports only. */
const IN_USE_MS = 100 * DAY_MS;
/** A reminder missed by downtime still goes out within this many days. */
const CATCH_UP_DAYS = 7;

/**
 * Drivers, and admins who have submitted before, with no statement for the month's last day.
 * Their drives play no part, so that the mail tells nobody whether private ones exist.
 */
function findUnreminded(db: Database, teamId: string, lastDay: string, dueAt: number) {
  return db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["users.id", "email"])
    .where("teamId", "=", teamId)
    .where("leftAt", "is", null)
    .where("joinedAt", "<", dueAt)
    .where(({ selectFrom, exists, not, and, eb }) => {
      const own = selectFrom("statements")
        .select("statements.id")
        .whereRef("statements.userId", "=", "users.id")
        .where("statements.teamId", "=", teamId);
      const reminded = selectFrom("statementReminders as sent")
        .select("month")
        .where("sent.teamId", "=", teamId)
        .where("month", "=", lastDay)
        .whereRef("sent.userId", "=", "users.id");
      return and([
        eb("role", "=", "driver").or(exists(own)),
        not(exists(own.where("from", "<=", lastDay).where("to", ">=", lastDay))),
        not(exists(reminded)),
      ]);
    })
    .execute();
}

/** From 08:00 team time on the 1st, reminds each driver once. Any number of processes may run it at once. */
export async function remindDrivers({ db, config, now }: Context, log: FastifyBaseLogger): Promise<void> {
  const relay = operatorRelay(config);
  if (!relay) return;
  const teams = await db
    .selectFrom("teams")
    .select(["id", "name", "timeZone"])
    .where(
      "id",
      "in",
      db
        .selectFrom("statements")
        .select("teamId")
        .where("changedAt", ">", now() - IN_USE_MS),
    )
    .execute();

  for (const { id: teamId, name, timeZone } of teams) {
    const today = localDate(now(), timeZone);
    const { to } = monthOf(today, -1);
    const dueAt = instantAt(addDays(to, 1), "08:00", timeZone);
    if (now() < dueAt || today > addDays(to, CATCH_UP_DAYS)) continue;
    const drivers = await findUnreminded(db, teamId, to, dueAt);
    // While the relay is down nothing is claimed, so a later run sends them.
    if (drivers.length > 0) await relay.verify();

    const month = monthName(to);
    const text = `${month} is over. Classify what is left of its drives, then submit your statement to ${name}.`;
    for (const { id: userId, email } of drivers) {
      const claimed = await db
        .insertInto("statementReminders")
        .values({ teamId, month: to, userId })
        .onConflict((conflict) => conflict.doNothing())
        .returning("userId")
        .executeTakeFirst();
      if (!claimed || !email) continue;
      await relay
        .sendMail({
          to: email,
          subject: `Submit your mileage for ${month}`,
          text: mailText(config, "statements", text),
        })
        .catch((error) => logFailure(log, error));
    }
  }
}

export function statementReminders(app: Api, context: Context) {
  schedule(app, "statement reminders", "*/5 * * * *", () => remindDrivers(context, app.log));
}
