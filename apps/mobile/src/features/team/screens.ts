import type { ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Team: {
      /** From an invite link opened while signed in. */
      invite?: string;
    };
  }
}

export const screens: ScreenEntry[] = [
  { name: "Team", path: "team", title: "Team", tab: "Team", load: () => import("./team-screen") },
];
