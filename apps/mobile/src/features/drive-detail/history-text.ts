import type { Drive } from "@team-mileage/client";
import type { HistoryAction, HistoryEntry, HistoryField } from "@team-mileage/domain";
import { dateText, moneyText, numberText, timeText } from "../../ui";

export const ACTIONS: Record<HistoryAction, string> = {
  created: "Added",
  shared: "Became business",
  edited: "Changed",
  undo: "Undone",
  merge: "Merged",
  split: "Split",
  repriced: "Repriced",
  resent: "Sent again after a backup was restored",
};

const FIELDS: Record<HistoryField, string> = {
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
/** A new drive's entry lists every field. These say enough. */
const WHEN_ADDED: HistoryField[] = ["status", "distance", "value"];

export function changeText(
  action: HistoryAction,
  changes: HistoryEntry["changes"],
  drive: Drive,
  teamCurrency: string,
) {
  function shown(field: HistoryField, value: string | null) {
    if (value === null) return field === "deleted" || field === "reimbursed" ? "no" : "none";
    if (field === "date") return dateText(value);
    if (field === "startAt" || field === "endAt") return timeText(Date.parse(value), drive.times.timeZone);
    if (field === "distance" || field === "rate")
      return value.replace(/^[\d.]+/, (figure) => numberText(figure));
    const isMoney = field === "parkingFee" || field === "tollFee" || field === "value";
    return isMoney ? moneyText(value, drive.rate?.currency ?? teamCurrency) : value;
  }
  return changes
    .filter(({ field }) => action !== "created" || WHEN_ADDED.includes(field))
    .map(({ field, from, to }) => {
      if (from === null && to === null) return `${FIELDS[field]} changed`;
      return `${FIELDS[field]}: ${from === null ? "" : `${shown(field, from)} → `}${shown(field, to)}`;
    });
}
