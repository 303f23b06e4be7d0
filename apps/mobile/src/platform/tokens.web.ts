import type { TokenStore } from "@team-mileage/client";

const KEY = "team-mileage.session";

// A browser has no keychain. The content security policy keeps other scripts away from this storage.
export const tokens: TokenStore = {
  get: async () => localStorage.getItem(KEY),
  set: async (value) => localStorage.setItem(KEY, value),
  delete: async () => localStorage.removeItem(KEY),
};
