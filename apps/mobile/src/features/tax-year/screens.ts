import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    TaxYear: NoParams;
  }
}

export const screens: ScreenEntry[] = [];
