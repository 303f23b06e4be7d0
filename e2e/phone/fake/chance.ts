import { seededRandom } from "@team-mileage/detection/testing";

/** Random choices that depend only on the seed. */
export class Chance {
  readonly #next: () => number;

  constructor(seed: number) {
    this.#next = seededRandom(seed);
  }

  between = (low: number, high: number) => low + (high - low) * this.#next();
  /** As many from 1 to 10 as from 10 to 100. */
  spread = (low: number, high: number) => Math.exp(this.between(Math.log(low), Math.log(high)));
  happens = (probability: number) => this.#next() < probability;
  pick = <Item>(items: readonly Item[]) => items[Math.floor(this.between(0, items.length))] as Item;
  normal = () => Math.sqrt(-2 * Math.log(1 - this.#next())) * Math.cos(2 * Math.PI * this.#next());
}
