import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Reports: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Reports",
    path: "reports",
    title: "Reports",
    tab: "Reports",
    load: () => import("./reports-screen"),
  },
];
