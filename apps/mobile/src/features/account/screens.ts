import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    Password: NoParams;
    DeleteAccount: NoParams;
  }
}

export const screens: ScreenEntry[] = [
  {
    name: "Password",
    path: "password",
    title: "Password",
    tab: "Settings",
    load: () => import("./password-screen"),
  },
  {
    name: "DeleteAccount",
    path: "delete-account",
    title: "Delete account",
    tab: "Settings",
    load: () => import("./delete-account-screen"),
  },
];
