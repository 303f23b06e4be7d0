import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    WorkHours: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "WorkHours",
    path: "work-hours",
    title: "Work hours",
    tab: "Settings",
    load: () => import("./work-hours-screen"),
  },
];
