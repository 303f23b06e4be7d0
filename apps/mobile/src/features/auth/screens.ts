import type { NoParams, ScreenEntry } from "../../navigation/screen-entry";

declare module "../../navigation/screen-entry" {
  interface ScreenParams {
    SignIn: NoParams;
    SignUp: NoParams;
    Join: { code: string; server?: string };
  }
}

export const screens: ScreenEntry[] = [
  { name: "SignIn", path: "sign-in", title: "Sign in", load: () => import("./sign-in-screen") },
  { name: "SignUp", path: "sign-up", title: "Create an account", load: () => import("./sign-up-screen") },
  { name: "Join", path: "join/:code", title: "Join your team", load: () => import("./join-screen") },
];
