import type { TokenStore } from "@team-mileage/client";
import * as SecureStore from "expo-secure-store";

const KEY = "session";
// Background sync runs while the phone is locked, and a token must not travel to another phone in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokens: TokenStore = {
  get: () => SecureStore.getItemAsync(KEY, options),
  set: (value) => SecureStore.setItemAsync(KEY, value, options),
  delete: () => SecureStore.deleteItemAsync(KEY, options),
};
