import type { ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    /** `ownFirm` is "true" where an admin says that the team is their own business and does not reimburse them. */
    TaxYear: { year?: string; ownFirm?: string };
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "TaxYear",
    path: "tax-year",
    title: "Tax year",
    tab: "Reports",
    load: () => import("./tax-year-screen"),
  },
];
