import type { Fix } from "@team-mileage/detection";
import { invalid, noteAt, refusal, refusalOf } from "../line-note.ts";
import { readCsv } from "../tables/csv.ts";
import { BROKEN_ROW, keyword, type Row, wrongWidth } from "../tables/row.ts";
import type { Work } from "../work.ts";
import { fixFrom } from "./fix-values.ts";

const REQUIRED = ["ts", "lat", "lng"];

const missingColumns = (cells: string[]) => {
  const names = cells.map(keyword);
  return REQUIRED.filter((name) => !names.includes(name));
};

export const isTraceCsv = (opening: string) =>
  opening.split("\n").some((line) => missingColumns(line.split(/[,;\t|]/)).length === 0);

function fixIn({ cells, broken }: Row, names: string[]): Fix {
  if (broken) invalid(BROKEN_ROW);
  if (cells.length !== names.length) invalid(wrongWidth(cells.length, names.length));
  const cell = (name: string) => cells[names.indexOf(name)];
  return fixFrom({
    ts: cell("ts"),
    lat: cell("lat"),
    lng: cell("lng"),
    accuracy: cell("accuracy"),
    speed: cell("speed"),
    activity: cell("activity"),
  });
}

/** Fixes in the file's order. A trace is written by a program, so one bad row refuses the file. */
export function* readTraceCsv(bytes: Uint8Array): Work<Fix[]> {
  const fixes: Fix[] = [];
  let first: Row | undefined;
  let names: string[] | undefined;
  yield* readCsv(
    bytes,
    (cells) => -missingColumns(cells).length,
    (row) => {
      first ??= row;
      const header = names;
      if (header) {
        const reason = refusalOf(() => fixes.push(fixIn(row, header)));
        if (reason) throw refusal(noteAt(row, reason));
      } else if (missingColumns(row.cells).length === 0) names = row.cells.map(keyword);
    },
  );
  if (names) return fixes;
  const missing = missingColumns(first?.cells ?? []).join(", ");
  throw refusal({
    line: first?.line ?? 1,
    message: `The header has no ${missing}. A trace is GPX, or CSV with the columns ts,lat,lng,accuracy,speed,activity.`,
  });
}
