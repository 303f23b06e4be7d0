import type { Session } from "./team.ts";

/** How long a sign-in or reset link works. */
export const LINK_MINUTES = 15;

/** What the asking device gets. Only the holder of `secret` can be signed in by the link or its code. */
export interface LinkRequest {
  secret: string;
  /** Shown on the asking device and on the link's page, so that its reader can tell whose request it is. */
  matchWord: string;
}

/** What the link's page shows before anything is approved. */
export interface LinkDetails {
  email: string;
  device: string;
  matchWord: string;
  askedAt: string;
}

export type LinkOutcome =
  | { status: "waiting" }
  /** The address is proven but has no account yet. The secret now works for signing up. */
  | { status: "new" }
  /** `passwordCancelled`: this was the address's first proof, so a password set before it no longer works. */
  | { status: "signed-in"; session: Session; passwordCancelled: boolean };
