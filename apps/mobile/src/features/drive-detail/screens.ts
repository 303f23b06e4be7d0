import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    DriveDetail: { id: string };
    Bin: NoParams;
  }
}

export const screens: ScreenEntry[] = [];
