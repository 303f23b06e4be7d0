import type { DateRange, DeliveryState, JobStatus, MailPeriod } from "@team-mileage/domain";
import { dateText, rangeText, type Tone } from "../../ui";

/** A job's status and an address's state, each as a legend key. */
export const KEYS: Record<JobStatus | DeliveryState, { label: string; tone: Tone }> = {
  pending: { label: "Sending", tone: "neutral" },
  sent: { label: "Sent", tone: "business" },
  accepted: { label: "Accepted", tone: "business" },
  rejected: { label: "Rejected", tone: "danger" },
  failed: { label: "Failed", tone: "danger" },
  unknown: { label: "Unknown", tone: "warning" },
  dropped: { label: "Skipped", tone: "neutral" },
};

export const periodText = (period: MailPeriod, range: DateRange) =>
  period === "month" ? dateText(range.from, "month") : rangeText(range);
