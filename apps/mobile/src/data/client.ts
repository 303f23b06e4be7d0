// No React here or in what this imports: background tasks use the same client as the screens.
import { createClient } from "@team-mileage/client";
import { fetch } from "expo/fetch";
import { newId } from "../platform/ids";
import { DEFAULT_SERVER } from "../platform/server-address";
import { store } from "../platform/store";
import { tokens } from "../platform/tokens";

export const client = createClient(
  {
    store,
    tokens,
    // Expo's fetch streams replies, which live reports need.
    fetch: fetch as typeof globalThis.fetch,
    now: Date.now,
    newId,
    setTimer(callback, ms) {
      const timer = setTimeout(callback, ms);
      return () => clearTimeout(timer);
    },
  },
  DEFAULT_SERVER,
);
