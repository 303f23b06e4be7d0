import { foldText } from "@team-mileage/domain";

/** Text as words to match: folded, and without punctuation, so that "Coeur d'Alene" is "coeur dalene". */
export function plainWords(text: string): string {
  return foldText(text)
    .replace(/[.'`\u2018\u2019\u02bb\u02bc]/g, "")
    .replace(/[-\u2010-\u2015,;:/()#&" ]+/g, " ")
    .trim();
}

/** Whether each typed word begins some word of `words`, in any order. */
export function beginWordsOf(typed: readonly string[], words: string): boolean {
  return typed.every((word) => words.startsWith(word) || words.includes(` ${word}`));
}
