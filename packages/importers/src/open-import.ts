import { checkSize } from "./check-size.ts";
import type { ImportFile } from "./draft.ts";
import { readJson } from "./files/json.ts";
import { kindOf, openingOf, unpacked } from "./files/kind.ts";
import { invalid } from "./line-note.ts";
import { MY_DATA_PARTS, myDataFile } from "./my-data/read.ts";
import { MY_DATA } from "./my-data/write.ts";
import { openCsv, tableFile } from "./tables/read-table.ts";
import { readXlsx } from "./tables/xlsx.ts";
import { openTimeline, TIMELINE_LISTS } from "./timeline/read-timeline.ts";
import { isTraceCsv } from "./traces/trace-csv.ts";
import { openGpx, openTraceCsv } from "./traces/trace-drafts.ts";
import { type Pacing, paced, stretch, type Work } from "./work.ts";

function* openJson(bytes: Uint8Array): Work<ImportFile> {
  const wanted = { ...MY_DATA_PARTS, lists: [...MY_DATA_PARTS.lists, ...TIMELINE_LISTS] };
  const json = yield* stretch(readJson(bytes, wanted), 0, 0.9);
  if (json.values.get("format") === MY_DATA.format) return myDataFile(json);
  const list = ["", ...TIMELINE_LISTS].find((key) => json.keys.has(key));
  if (list !== undefined) return yield* stretch(openTimeline(json.lists.get(list) ?? []), 0.9, 1);
  if (json.keys.has("locations")) {
    invalid(
      "This is Google's raw location record. Choose a file from its Semantic Location History folder instead.",
    );
  }
  return invalid("This JSON file is neither a Google Timeline export nor Team Mileage's own.");
}

/** Recognises a file by its content and parses it. Throws a Problem that says why if it cannot. */
export async function openImport(file: Uint8Array, pacing: Pacing = {}): Promise<ImportFile> {
  const bytes = await paced(unpacked(file), pacing);
  const kind = kindOf(bytes);
  if (kind === "json") return paced(openJson(bytes), pacing);
  if (kind === "xml") return paced(openGpx(bytes), pacing);
  if (kind === "csv" && isTraceCsv(openingOf(bytes))) return paced(openTraceCsv(bytes), pacing);
  checkSize(bytes.length, "table");
  return kind === "csv" ? paced(openCsv(bytes), pacing) : tableFile(await readXlsx(bytes), null);
}
