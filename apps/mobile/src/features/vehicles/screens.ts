import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Vehicles: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Vehicles",
    path: "vehicles",
    title: "Vehicles",
    tab: "Settings",
    load: () => import("./vehicles-screen"),
  },
];
