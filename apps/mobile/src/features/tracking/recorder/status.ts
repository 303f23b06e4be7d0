import { Cell } from "@team-mileage/client";
import type { DetectorStatus, MissedDrive } from "@team-mileage/detection";
import type { Access } from "../device/contract";

/** What the screens show of the recorder. */
export interface TrackingStatus extends Pick<DetectorStatus, "gps" | "recording"> {
  /** Null until the system has been asked. */
  access: Access | null;
  automatic: boolean;
  lastFixAt: number | null;
  quietSince: number;
  missed: readonly MissedDrive[];
  /** Why the last event could not be saved or acted on, fit to show. */
  fault: string | null;
}

export const IDLE: TrackingStatus = {
  access: null,
  automatic: false,
  gps: "parked",
  recording: null,
  lastFixAt: null,
  quietSince: 0,
  missed: [],
  fault: null,
};

export const trackingStatus = new Cell(IDLE);
