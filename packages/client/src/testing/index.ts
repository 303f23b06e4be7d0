import { randomUUID } from "node:crypto";
import type { Platform, TokenStore } from "../platform.ts";
import { nodeStore } from "./node-sqlite.ts";

export { nodeSqlite, nodeStore } from "./node-sqlite.ts";

function memoryTokens(): TokenStore {
  let held: string | null = null;
  return {
    get: async () => held,
    async set(value) {
      held = value;
    },
    async delete() {
      held = null;
    },
  };
}

/** A device in Node: SQLite in memory, and the real clock and network unless others are given. */
export function nodePlatform(given: Partial<Platform> = {}): Platform {
  return {
    store: nodeStore(),
    tokens: memoryTokens(),
    fetch,
    now: Date.now,
    newId: randomUUID,
    setTimer(callback, ms) {
      const timer = setTimeout(callback, ms);
      return () => clearTimeout(timer);
    },
    ...given,
  };
}
