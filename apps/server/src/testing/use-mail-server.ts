import { randomUUID } from "node:crypto";
import type { ReportJob } from "@team-mileage/domain";
import { afterAll, afterEach } from "vitest";
import { startMailCatcher } from "./mail-catcher.ts";
import { useServer } from "./use-server.ts";

/** 08:00 in Denver, when the week of 9 to 15 March is due. Test drives are on the 10th unless told otherwise. */
export const MONDAY = Date.parse("2026-03-16T14:00:00Z");
export const FRIDAY_BEFORE = Date.parse("2026-03-13T18:00:00Z");

export const newAddress = () => `${randomUUID()}@example.com`;

/** A server for a test file, with a real SMTP server as its operator's relay. */
export async function useMailServer(env: Record<string, string> = {}) {
  const relay = await startMailCatcher();
  afterAll(relay.stop);
  const server = await useServer({ SMTP_URL: relay.url, ...env });
  // The next test moves the clock: forward, where this one's reports fall due, and back, before its throttles end.
  afterEach(async () => {
    for (const table of ["reportSettings", "throttles"] as const)
      await server.context.db.deleteFrom(table).execute();
  });

  /** Does what the server's timers would do at an instant, and waits for it. */
  async function runAt(instant: number | string = server.clock.now()) {
    server.clock.set(instant);
    await server.app.reportWorker.catchUp();
  }

  /** A team that switched its weekly mail on before `MONDAY`, for one recipient, unless `settings` differ. */
  async function newTeam(settings: object = {}, at: number | string = FRIDAY_BEFORE) {
    server.clock.set(at);
    const admin = await server.signUp();
    const team = await admin.patch("/team", {
      weeklyReport: true,
      reportRecipients: [newAddress()],
      ...settings,
    });
    const purposeId = await admin.purposeId();
    return {
      admin,
      purposeId,
      teamId: team.id as string,
      recipients: team.reportRecipients as string[],
      inbox: () => relay.mailsTo(team.reportRecipients[0]),
      jobs: async (): Promise<ReportJob[]> => (await admin.get("/report-jobs")).items,
    };
  }

  return { server, relay, runAt, newTeam };
}
