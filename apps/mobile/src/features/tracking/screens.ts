import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Permissions: NoParams;
    TrackingHealth: NoParams;
  }
}

export const screens: ScreenEntry[] = [];
