import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    DriveDetail: { id: string };
    Bin: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "DriveDetail",
    path: "drives/:id",
    title: "Drive",
    tab: "Drives",
    load: () => import("./drive-detail-screen"),
  },
  { name: "Bin", path: "bin", title: "Bin", tab: "Drives", load: () => import("./bin-screen") },
];
