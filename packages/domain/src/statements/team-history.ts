import { string } from "yup";
import type { HistoryEntry, HistoryField } from "../drives/history.ts";
import { dateInput, exactObject, idInput } from "../inputs.ts";

export const HISTORY_TOPICS = ["drives", "rates", "statements", "team"] as const;
export type HistoryTopic = (typeof HISTORY_TOPICS)[number];

/** The dates are those of the changes, in the team's zone. */
export const historyFilterSchema = exactObject({
  topic: string().oneOf(HISTORY_TOPICS),
  by: idInput("By"),
  from: dateInput("From"),
  to: dateInput("To"),
});

export interface TeamHistoryEntry extends Omit<HistoryEntry, "action"> {
  topic: HistoryTopic;
  action: string;
  /** What was changed, in words. */
  details: string;
  driveId: string | null;
}

const HISTORY_FIELD_LABELS: Record<HistoryField, string> = {
  status: "Classification",
  purpose: "Purpose",
  date: "Date",
  startAt: "Start time",
  endAt: "End time",
  start: "Start address",
  end: "End address",
  distance: "Distance",
  basis: "Basis",
  vehicle: "Vehicle",
  notes: "Notes",
  parkingFee: "Parking",
  tollFee: "Tolls",
  rate: "Rate",
  value: "Value",
  reimbursed: "Already paid",
  deleted: "Deleted",
};

/** "Distance: 20.00 mi to 15.00 mi" */
export function changeText({ field, from, to }: HistoryEntry["changes"][number]): string {
  const label = HISTORY_FIELD_LABELS[field];
  if (from === null) return to === null ? `${label} changed` : `${label}: ${to}`;
  return `${label}: ${from} to ${to ?? "none"}`;
}
