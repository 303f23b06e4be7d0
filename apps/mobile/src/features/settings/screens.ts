import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Settings: NoParams;
    NeedsAttention: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Settings",
    path: "settings",
    title: "Settings",
    tab: "Settings",
    load: () => import("./settings-screen"),
  },
  {
    name: "NeedsAttention",
    path: "needs-attention",
    title: "Needs attention",
    tab: "Drives",
    load: () => import("./needs-attention-screen"),
  },
];
