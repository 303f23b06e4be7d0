import type { ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    /** With no year, the last twelve months. */
    Spend: { year?: string; vehicle?: string };
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Spend",
    path: "spend",
    title: "What I spend",
    tab: "Reports",
    load: () => import("./spend-screen"),
  },
];
