import { Problem, type StatementStatus, type User } from "@team-mileage/domain";
import type { FastifyBaseLogger } from "fastify";
import pLimit from "p-limit";
import type { Config } from "../config.ts";
import type { Context } from "../context.ts";
import type { Relay } from "../mail/relay.ts";
import { reportRelay } from "../mail/team-relay.ts";
import { periodName } from "../pdf/wording.ts";
import { describeStep } from "./actions.ts";
import type { StatementRow } from "./tables.ts";

const CONNECTIONS = 4;

const NEXT_FOR_DRIVER: Record<StatementStatus, string> = {
  submitted: "Until it is approved, it follows any changes that you make to its drives.",
  returned: "Correct its drives, then submit it again.",
  approved: "Its lines are now fixed. Later changes go on your next statement.",
  paid: "It has been marked as paid.",
};

/** Paragraphs as a plain-text mail, with a link into the app where the server knows its own address. */
export function mailText({ publicUrl }: Config, path: string, ...paragraphs: string[]): string {
  return `${[...paragraphs, ...(publicUrl ? [`${publicUrl}/app/${path}`] : [])].join("\n\n")}\n`;
}

/** The class of failure only: the relay's own words may quote the message. */
export function logFailure(log: FastifyBaseLogger, error: unknown): void {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  log.warn({ code, responseCode }, "statement mail was not sent");
}

/** The relay that the team's reports go through. Null where mail is not set up. */
export function relayOf(context: Context, teamId: string): Promise<Relay | null> {
  return reportRelay(context, teamId).catch((error) =>
    error instanceof Problem ? null : Promise.reject(error),
  );
}

/** Mail about statements is a courtesy. It goes out after the reply, and no failure reaches the action. */
export function statementMail(context: Context, log: FastifyBaseLogger) {
  const { db, config } = context;
  const inTurn = pLimit(CONNECTIONS);

  async function announce(actor: User, rows: StatementRow[], { teamId, status }: StatementRow) {
    const relay = await relayOf(context, teamId);
    if (!relay) return;
    const send = (to: string, subject: string, text: string) =>
      void inTurn(() => relay.sendMail({ to, subject, text })).catch((error) => logFailure(log, error));
    const people = await db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "memberships.userId")
      .select(["id", "email", "role", "leftAt"])
      .where("teamId", "=", teamId)
      .where((eb) =>
        eb("role", "=", "admin").or(
          "id",
          "in",
          rows.map(({ userId }) => userId),
        ),
      )
      .execute();
    const statementsOf = Map.groupBy(rows, ({ userId }) => userId);
    const done = `${status} by ${actor.displayName}`;

    for (const { id, email, role, leftAt } of people) {
      if (!email) continue;
      for (const row of statementsOf.get(id) ?? []) {
        const paragraphs = [`Your statement was ${done}.`, describeStep(row), NEXT_FOR_DRIVER[status]];
        const subject = `Your mileage statement for ${periodName(row)} was ${status}`;
        send(email, subject, mailText(config, `statements/${row.id}`, ...paragraphs));
      }
      // However many statements an action took, each other admin gets one mail.
      const others = rows.filter(({ userId }) => userId !== id);
      if (role !== "admin" || leftAt !== null || id === actor.id || others.length === 0) continue;
      const count =
        others.length === 1 ? "A mileage statement was" : `${others.length} mileage statements were`;
      const list = others.map(describeStep).join("\n");
      const path = others.length === 1 ? `statements/${others[0]?.id}` : "statements";
      send(email, `${count} ${done}`, mailText(config, path, `${count} ${done}.`, list));
    }
  }

  return {
    /** Tells drivers and admins of one action on statements of one team. */
    async tell(actor: User, rows: StatementRow[]): Promise<void> {
      if (rows[0]) await announce(actor, rows, rows[0]).catch((error) => logFailure(log, error));
    },
    stop: () => inTurn.clearQueue(),
  };
}
