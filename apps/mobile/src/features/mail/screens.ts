import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    ReportMail: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "ReportMail",
    path: "team/mail",
    title: "Reports by e-mail",
    tab: "Team",
    load: () => import("./report-mail-screen"),
  },
];
