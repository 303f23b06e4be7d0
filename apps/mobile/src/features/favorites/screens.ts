import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Favorites: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Favorites",
    path: "favorites",
    title: "Favorite locations",
    tab: "Settings",
    load: () => import("./favorites-screen"),
  },
];
