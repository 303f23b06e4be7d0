import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    DeleteAccount: NoParams;
  }
}

export const screens: ScreenEntry[] = [];
