// Letters with a stroke or ligature, which Unicode does not decompose.
const PLAIN: Record<string, string> = { ł: "l", ø: "o", đ: "d", ð: "d", ı: "i", ß: "ss", æ: "ae", œ: "oe" };

/** Text as it is compared and searched: no case, accents or extra spaces. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[łøđðıßæœ]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** Counts characters, not UTF-16 units, so that an emoji is one. */
export function fitsLength(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * 2 && [...text].length <= max);
}

/** A limit or a count as messages write it, the same on every device: "10,000". */
export const withCommas = (amount: number) => amount.toLocaleString("en-US");

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

/** The order of a user's own things, with ids to settle that of namesakes. */
export const byName = (a: { id: string; name: string }, b: typeof a) =>
  a.name.localeCompare(b.name) || (a.id < b.id ? -1 : Number(a.id > b.id));
