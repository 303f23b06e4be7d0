import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Import: NoParams;
    AddTrace: NoParams;
  }
}

export const screens: ScreenEntry[] = [];
