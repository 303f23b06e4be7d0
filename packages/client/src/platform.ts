import type { Store } from "./store/store.ts";

/** Holds one secret: the keychain on a phone. It may throw, as a locked keychain does. */
export interface TokenStore {
  get(): Promise<string | null>;
  set(value: string): Promise<void>;
  delete(): Promise<void>;
}

/** All that the client takes from the world around it. */
export interface Platform {
  store: Store;
  tokens: TokenStore;
  /** Event streams need one whose replies have a streaming `body`. */
  fetch(url: string, init: RequestInit): Promise<Response>;
  now(): number;
  /** Unique, of at most 64 letters, digits, dashes or underscores. */
  newId(): string;
  /** Calls back once after a delay. Returns a function that cancels it. */
  setTimer(callback: () => void, ms: number): () => void;
}
