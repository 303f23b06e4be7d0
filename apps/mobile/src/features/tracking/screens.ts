import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Permissions: NoParams;
    TrackingHealth: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Permissions",
    path: "permissions",
    title: "Permissions",
    tab: "Drives",
    load: () => import("./permissions-screen"),
  },
  {
    name: "TrackingHealth",
    path: "tracking",
    title: "Tracking health",
    tab: "Settings",
    load: () => import("./tracking-health-screen"),
  },
];
