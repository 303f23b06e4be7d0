import type { WorkDay } from "../time/work-hours.ts";

/** Each user has one preferences record, made at sign-up, with this id. */
export const PREFERENCES_ID = "preferences";

export interface PreferencesFields {
  workHours: WorkDay[];
  defaultVehicleId: string | null;
  detectionEnabled: boolean;
  /** The team that its admin calls their own business, for the tax year. It says nothing of a later team. */
  ownFirmTeamId: string | null;
}
