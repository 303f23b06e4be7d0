import type { ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Drives: {
      /** On a wide window, the drive that is open beside the list. */
      drive?: string;
    };
  }
}

export const screens: ScreenEntry[] = [
  { name: "Drives", path: "drives", title: "Drives", tab: "Drives", load: () => import("./drives-screen") },
];
