import type { Fix } from "@team-mileage/detection";
import { kindOf, unpacked } from "../files/kind.ts";
import { invalid, refusal } from "../line-note.ts";
import { finish, stretch, type Work } from "../work.ts";
import { readGpx } from "./gpx.ts";
import { readTraceCsv } from "./trace-csv.ts";

export function* readFixes(file: Uint8Array): Work<Fix[]> {
  const bytes = yield* stretch(unpacked(file), 0, 0.1);
  const kind = kindOf(bytes);
  if (kind === "csv") return yield* stretch(readTraceCsv(bytes), 0.1, 1);
  if (kind !== "xml") invalid(`This is ${kind.toUpperCase()}, and a trace is GPX or CSV. Import it instead.`);
  const { fixes, unreadable, untimed } = yield* stretch(readGpx(bytes), 0.1, 1);
  const fault = unreadable[0] ?? (fixes.length === 0 ? untimed : null);
  if (fault) throw refusal(fault);
  return fixes;
}

/** The fixes of a trace: GPX or CSV, gzipped or not. A malformed one throws a Problem with its line and cause. */
export const readTrace = (file: Uint8Array): Fix[] => finish(readFixes(file));
