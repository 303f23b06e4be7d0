// Bundled and run inside Chromium, where the client meets a real IndexedDB.
import { createClient, indexedDbStore } from "@team-mileage/client";
import { STORE_CONTRACT } from "../../packages/client/src/testing/store-contract.ts";

export const runClause = (name: string) => STORE_CONTRACT[name]!.run(() => indexedDbStore(name));

export const client = createClient(
  {
    store: indexedDbStore("tabs"),
    tokens: {
      get: async () => localStorage.getItem("tokens"),
      set: async (value) => localStorage.setItem("tokens", value),
      delete: async () => localStorage.removeItem("tokens"),
    },
    fetch,
    now: Date.now,
    newId: () => crypto.randomUUID(),
    setTimer(callback, ms) {
      const timer = setTimeout(callback, ms);
      return () => clearTimeout(timer);
    },
  },
  location.origin,
);
