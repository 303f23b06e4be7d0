// Hermes decodes only UTF-8, so the decoder comes from a library.
import { normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { detect } from "chardet";
import { invalid } from "../line-note.ts";
import type { Work } from "../work.ts";

const SAMPLE_BYTES = 16_384;
const CHUNK_BYTES = 65_536;

/** Hands over a file's text piece by piece, with "\n" for every kind of line end. */
export function* readText(bytes: Uint8Array, take: (text: string) => void): Work<void> {
  // Encodings differ only past ASCII, so the sample starts near there, on a whole UTF-16 unit.
  let ascii = 0;
  while ((bytes[ascii] ?? 128) < 128) ascii += 1;
  const from = Math.max(0, ascii - 512) & ~1;
  const encoding = normalizeEncoding(detect(bytes.subarray(from, from + SAMPLE_BYTES)) ?? "");
  if (!encoding || encoding === "replacement")
    invalid("This file is not text that can be read. Save it as UTF-8.");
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
