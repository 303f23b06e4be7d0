import { createTransport, type SMTPTransportOptions } from "nodemailer";
import type { Config } from "../config.ts";

export type Relay = ReturnType<typeof openRelay>;

/** Each message gets its own connection, so a sign-in mail never waits behind a report. */
export function openRelay(options: SMTPTransportOptions, from: string) {
  return createTransport(
    {
      connectionTimeout: 15_000,
      greetingTimeout: 15_000,
      socketTimeout: 60_000,
      disableFileAccess: true,
      disableUrlAccess: true,
      ...options,
    },
    { from, headers: { "Auto-Submitted": "auto-generated" } },
  );
}

/** The relay in SMTP_URL, or null where mail is not set up. */
export function operatorRelay({ smtpUrl, mailFrom, publicUrl }: Config): Relay | null {
  if (!smtpUrl) return null;
  const host = publicUrl ? new URL(publicUrl).hostname : "localhost";
  return openRelay({ url: smtpUrl }, mailFrom ?? `Team Mileage <mileage@${host}>`);
}
