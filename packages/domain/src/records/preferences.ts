import type { WorkDay } from "../time/work-hours.ts";

/** Each user has one preferences record, made at sign-up, with this id. */
export const PREFERENCES_ID = "preferences";

export interface PreferencesFields {
  workHours: WorkDay[];
  defaultVehicleId: string | null;
  detectionEnabled: boolean;
}
