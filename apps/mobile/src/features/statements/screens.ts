import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Statements: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Statements",
    path: "statements",
    title: "Statements",
    tab: "Statements",
    load: () => import("./statements-screen"),
  },
];
