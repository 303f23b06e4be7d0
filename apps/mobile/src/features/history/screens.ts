import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    History: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  { name: "History", path: "history", title: "History", tab: "Team", load: () => import("./history-screen") },
];
