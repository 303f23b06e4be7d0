import { countBefore, metresBetween, type Point } from "@team-mileage/domain";
import { beginWordsOf, plainWords } from "../words.ts";
import { type Region, SEPARATOR } from "./data.ts";
import type { Town, Towns } from "./towns.ts";

// Scores are in the unit of a town's size: 10 is worth ten times the people.
const WHOLE_NAME = 25;
const START_OF_NAME = 8;
const EXACT_REGION = 30;
/** Ten times as far weighs as much as a thirtieth of the people. All within a short drive is equally near. */
const remoteness = (metres: number) => 15 * Math.log10(1 + metres / 30_000);

const LEAST_LETTERS = 2;
const MOST_WORDS = 12;
const SPELLED_OUT: Record<string, string> = { st: "saint", ste: "sainte", ft: "fort", mt: "mount" };

/** Words with a space before each, and "St Louis" as "Saint Louis", since people and GeoNames use both. */
function nameKey(words: string): string {
  return ` ${words}`.replace(/ (st|ste|ft|mt)(?= )/g, (_, short: string) => ` ${SPELLED_OUT[short]}`);
}

/** Finds towns by name. All names are one string, so the engine's own text search does the scanning. */
export class TownSearch {
  private readonly towns: Towns;
  private readonly keys: string;
  /** Where each row's key ends. */
  private readonly ends: number[] = [];
  private readonly regionWords = new Map<Region, { label: string; all: string }>();

  constructor(towns: Towns) {
    this.towns = towns;
    this.keys = nameKey(plainWords(towns.data.names.replaceAll(SEPARATOR, `${SEPARATOR} `))) + SEPARATOR;
    for (let at = this.keys.indexOf(SEPARATOR); at >= 0; at = this.keys.indexOf(SEPARATOR, at + 1)) {
      this.ends.push(at);
    }
  }

  /** Best first. The text is the start of a name, then perhaps its state or country; postcodes are passed over. */
  find(text: string, near: Point | null, count: number): Town[] {
    const words = plainWords(text.replaceAll(SEPARATOR, " ")).split(" ");
    if (words.length > MOST_WORDS) return [];
    const best: { row: number; score: number }[] = [];
    for (let split = words.length; split > 0; split -= 1) {
      const name = words.slice(0, split).join(" ");
      // A house number is not the start of "Marseille 12".
      if (name.replace(/[\d ]/g, "").length < LEAST_LETTERS) break;
      const region = words.slice(split).filter((word) => !/\d/.test(word));
      // Once "New York" has found a name, it is not read as "New something" in a state called York.
      const leastFit = best.length > 0 ? WHOLE_NAME : 0;
      this.eachNamed(nameKey(name), split < words.length, (row, fit) => {
        if (fit < leastFit) return;
        const unplaced = fit + this.regionFit(row, region) + this.towns.size(row);
        const toBeat = best[count - 1]?.score ?? Number.NEGATIVE_INFINITY;
        if (unplaced <= toBeat || best.some((found) => found.row === row)) return;
        const score = unplaced - (near ? remoteness(metresBetween(near, this.towns.point(row))) : 0);
        if (score <= toBeat) return;
        best.push({ row, score });
        best.sort((a, b) => b.score - a.score).splice(count);
      });
    }
    return best.map(({ row }) => this.towns.town(row));
  }

  /** `finished`: more was typed after the name, so its last word is whole. */
  private eachNamed(key: string, finished: boolean, visit: (row: number, fit: number) => void) {
    const { keys } = this;
    for (let at = keys.indexOf(key); at >= 0; at = keys.indexOf(key, at + 1)) {
      const next = keys[at + key.length];
      if (finished && next !== SEPARATOR && next !== " ") continue;
      const atStart = at === 0 || keys[at - 1] === SEPARATOR;
      const fit = next === SEPARATOR ? WHOLE_NAME : START_OF_NAME;
      const row = countBefore(this.ends, (end) => end < at);
      visit(row, atStart ? fit : 0);
    }
  }

  private regionFit(row: number, typed: string[]): number {
    if (typed.length === 0) return 0;
    const region = this.towns.region(row);
    const words = this.regionWords.get(region) ?? {
      label: plainWords(region.label),
      all: plainWords(`${region.label} ${region.names}`),
    };
    this.regionWords.set(region, words);
    if (!beginWordsOf(typed, words.all)) return Number.NEGATIVE_INFINITY;
    // "MA" is Massachusetts before it is the start of Maine.
    return typed[0] === words.label ? EXACT_REGION : 0;
  }
}
