import { fitsLength } from "@team-mileage/domain";

// Control characters but for tab and line break, and halves of surrogate pairs: the server refuses some of them.
const UNPRINTABLE = /[^\P{Cc}\t\n]|\p{Surrogate}/gu;

/** Text as it can be stored, cut to a limit. */
export function cleanText(text: string, max: number): string {
  const plain = /^[ -~]*$/.test(text)
    ? text
    : text.replace(UNPRINTABLE, "").replaceAll("\u00a0", " ").normalize();
  const trimmed = plain.trim();
  return fitsLength(trimmed, max) ? trimmed : `${[...trimmed.slice(0, max * 2)].slice(0, max - 1).join("")}…`;
}
