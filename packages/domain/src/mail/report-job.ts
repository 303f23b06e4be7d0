import type { DateRange } from "../time/calendar.ts";
import type { MailPeriod } from "./schedule.ts";

/**
 * What became of a mail to one address. `rejected`: the relay said no for good. `failed`: it never got through.
 * `unknown`: it may have gone. `dropped`: the address stopped being a recipient first.
 */
export type DeliveryState = "pending" | "accepted" | "rejected" | "failed" | "unknown" | "dropped";

export interface Delivery {
  address: string;
  state: DeliveryState;
  attempts: number;
  /** Why it was not accepted, in the relay's words where it gave any. */
  detail: string | null;
  /** When it is tried next, while it is pending. */
  retryAt: string | null;
}

export type JobStatus = "pending" | "sent" | "failed" | "unknown";

export interface ReportJob extends DateRange {
  id: string;
  teamId: string;
  period: MailPeriod;
  /** False for "send now". */
  scheduled: boolean;
  dueAt: string;
  status: JobStatus;
  /** The most that any one address has had. */
  attempts: number;
  /** Such as "2 of 3 accepted". */
  outcome: string;
  deliveries: Delivery[];
}

type States = readonly { state: DeliveryState }[];

const countOf = (deliveries: States, ...states: DeliveryState[]) =>
  deliveries.filter(({ state }) => states.includes(state)).length;

/** A job is sent only when someone got it and nobody missed it. */
export function jobStatus(deliveries: States): JobStatus {
  if (countOf(deliveries, "pending")) return "pending";
  if (countOf(deliveries, "rejected", "failed")) return "failed";
  if (countOf(deliveries, "unknown")) return "unknown";
  return countOf(deliveries, "accepted") ? "sent" : "failed";
}

export function jobOutcome(deliveries: States): string {
  const recipients = deliveries.length - countOf(deliveries, "dropped");
  return recipients ? `${countOf(deliveries, "accepted")} of ${recipients} accepted` : "No recipients";
}

/** Who Resend goes to: the recipients that missed the mail, or all of today's if nobody is known to have got it. */
export function resendAddresses(
  deliveries: readonly Pick<Delivery, "address" | "state">[],
  recipients: string[],
) {
  if (!countOf(deliveries, "accepted")) return recipients;
  const missed = deliveries.filter(({ state }) => state !== "accepted").map(({ address }) => address);
  return recipients.filter((address) => missed.includes(address));
}
