import type { ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Drives: {
      /** On a wide window, the drive that is open beside the list. */
      drive?: string;
      /** "2026-12". Left out, the summary is of this month and the log goes all the way back. */
      month?: string;
      /** Which drives the log lists. Left out, the classified ones. */
      show?: string;
      vehicle?: string;
    };
  }
}

export const loadDrives = () => import("./drives-screen");

export const screens: ScreenEntry[] = [
  { name: "Drives", path: "drives", title: "Drives", tab: "Drives", load: loadDrives },
];
