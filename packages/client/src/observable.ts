import { dequal } from "dequal";

/** Made for React's `useSyncExternalStore(it.subscribe, it.snapshot)`. Both work unbound. */
export interface Observable<Value> {
  subscribe(listener: () => void): () => void;
  /** The same object until something in it changes. */
  snapshot(): Value;
}

export class Cell<Value extends object> implements Observable<Value> {
  #value: Value;
  readonly #listeners = new Set<() => void>();

  constructor(value: Value) {
    this.#value = value;
  }

  subscribe = (listener: () => void) => {
    this.#listeners.add(listener);
    return () => void this.#listeners.delete(listener);
  };

  snapshot = () => this.#value;

  /** Tells listeners only if a part is no longer the same object. */
  update(parts: Partial<Value>): void {
    const keys = Object.keys(parts) as (keyof Value)[];
    if (keys.every((key) => parts[key] === this.#value[key])) return;
    this.#value = { ...this.#value, ...parts };
    for (const listener of [...this.#listeners]) listener();
  }
}

/** `next`, unless `held` says the same: then whatever was derived from `held` stays valid. */
export const unlessSame = <Value>(held: Value, next: Value) => (dequal(held, next) ? held : next);
