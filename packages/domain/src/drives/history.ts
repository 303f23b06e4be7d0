import type { Intent } from "../sync/protocol.ts";

/** "shared" is how others see a drive's history begin. "resent" came back from a phone after a restore. */
export type HistoryAction = Intent | "created" | "edited" | "repriced" | "resent" | "shared";

export type HistoryField =
  | "status"
  | "purpose"
  | "date"
  | "startAt"
  | "endAt"
  | "start"
  | "end"
  | "distance"
  | "basis"
  | "vehicle"
  | "notes"
  | "parkingFee"
  | "tollFee"
  | "rate"
  | "value"
  | "reimbursed"
  | "deleted";

export interface HistoryEntry {
  at: string;
  /** The name of whoever made the change. */
  by: string;
  action: HistoryAction;
  /** A renamed start or end has neither value, since a place can be made private later. */
  changes: { field: HistoryField; from: string | null; to: string | null }[];
}
