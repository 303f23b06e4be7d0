// Hermes decodes only UTF-8, so the decoder comes from a library.
import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";
import { invalid } from "../line-note.ts";
import type { Work } from "../work.ts";

const SAMPLE_BYTES = 16_384;
const CHUNK_BYTES = 65_536;

/** What spreadsheet programs on Windows save as "CSV" in each part of the world. */
const LEGACY: Record<string, string> = {
  "windows-1252": "Western European",
  "windows-1250": "Central European",
  "windows-1251": "Cyrillic",
  "windows-1253": "Greek",
  "windows-1254": "Turkish",
  "windows-1255": "Hebrew",
  "windows-1256": "Arabic",
  "windows-1257": "Baltic",
  "windows-1258": "Vietnamese",
  "windows-874": "Thai",
  shift_jis: "Japanese",
  gb18030: "Simplified Chinese",
  big5: "Traditional Chinese",
  "euc-kr": "Korean",
  macintosh: "Western European (Mac)",
};
const SHOWN_WORDS = 5;

/** One way to read a file, with some of its words as they then come out. */
export interface Encoding {
  encoding: string;
  name: string;
  sample: string;
}

/** Encodings differ only past ASCII, so the sample starts near there, on a whole UTF-16 unit. */
function sampleOf(bytes: Uint8Array): Uint8Array {
  let ascii = 0;
  while ((bytes[ascii] ?? 128) < 128) ascii += 1;
  const from = Math.max(0, ascii - 512) & ~1;
  return bytes.subarray(from, from + SAMPLE_BYTES);
}

function guessEncoding(bytes: Uint8Array): string {
  const encoding = normalizeEncoding(detect(sampleOf(bytes)) ?? "");
  if (!encoding || encoding === "replacement")
    invalid("This file is not text that can be read. Save it as UTF-8.");
  return encoding;
}

/**
 * The different ways to read a file that is not Unicode, the guess first. Undefined where there is no doubt.
 * A few place names are too little to tell them apart, so their reader has to.
 */
export function encodingsOf(bytes: Uint8Array): Encoding[] | undefined {
  const guess = guessEncoding(bytes);
  if (guess.startsWith("utf-")) return undefined;
  const start = sampleOf(bytes);
  const ways = [guess, ...Object.keys(LEGACY)].map((encoding) => {
    const words = new TextDecoder(encoding).decode(start).split(/[\s,;|"]+/);
    const telling = new Set(words.filter((word) => /\P{ASCII}/u.test(word)));
    return { encoding, name: LEGACY[encoding] ?? encoding, words: [...telling] };
  });
  const different = ways.filter(
    ({ words }, at) => at === ways.findIndex((way) => `${way.words}` === `${words}`),
  );
  if (different.length === 1) return undefined;
  return different.map(({ words, ...way }) => ({
    ...way,
    sample: words.slice(0, SHOWN_WORDS).join(" ").slice(0, 60),
  }));
}

/** Hands over a file's text piece by piece, with "\n" for every kind of line end. */
export function* readText(
  bytes: Uint8Array,
  take: (text: string) => void,
  encoding = guessEncoding(bytes),
): Work<void> {
  const decoder = new TextDecoder(encoding);
  let held = "";
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    const stream = at + CHUNK_BYTES < bytes.length;
    const text = held + decoder.decode(bytes.subarray(at, at + CHUNK_BYTES), { stream });
    held = stream && text.endsWith("\r") ? "\r" : "";
    take((held ? text.slice(0, -1) : text).replace(/\r\n?/g, "\n"));
    yield at / bytes.length;
  }
}
