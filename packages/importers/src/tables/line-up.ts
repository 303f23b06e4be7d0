// A separator too many or too few moves every later cell under the wrong name. Such a row is repaired where
// its quotation marks show how, and refused otherwise.
import { invalid } from "../line-note.ts";
import { BROKEN_ROW, isBlank, type Row, wrongWidth } from "./row.ts";
import type { Table } from "./table.ts";

const OPENS = /^\s*["“”„]/;
const CLOSES = /["“”]\s*$/;

/** Joins cells that were split inside quotes which CSV does not know: curly ones, or those after a space. */
function rejoined(cells: string[], delimiter: string): string[] {
  const joined: string[] = [];
  let open: string | null = null;
  for (const cell of cells) {
    if (open === null && !OPENS.test(cell)) {
      joined.push(cell);
      continue;
    }
    open = open === null ? cell.replace(OPENS, "") : `${open}${delimiter}${cell}`;
    if (!CLOSES.test(open)) continue;
    joined.push(open.replace(CLOSES, "").replaceAll('""', '"'));
    open = null;
  }
  return open === null ? joined : cells;
}

/** A quoted text that lost the separator before it is split at its own, which can even out the count. */
function splitsQuotedText(cells: string[]): boolean {
  const unpaired = cells.filter((cell) => cell.includes('"') && cell.split('"').length % 2 === 0);
  return unpaired.length === 2 && !unpaired[0]?.endsWith('"') && CLOSES.test(unpaired[1] ?? "");
}

const endsEmpty = ({ cells }: Row) => isBlank(cells.at(-1) ?? "");

/** Gives a row's cells under the header's names, or throws why they cannot be put there. */
export function lineUp({ headings, delimiter }: Table, rows: Row[]): (row: Row) => string[] {
  const width = headings.length;
  const short = rows.filter(({ cells }) => cells.length < width).length;
  const full = rows.filter(({ cells }) => cells.length === width).length;
  // Some programs leave out a row's empty last cells, and some end each row with a separator. Both do so
  // throughout, which damage does not.
  const leavesOutEmpty = short > 1 && (full === 0 || !rows.some(endsEmpty));
  const addsEmpty = rows.length > 1 && rows.every((row) => row.cells.length === width + 1 && endsEmpty(row));

  return ({ cells, broken }) => {
    if (broken) invalid(BROKEN_ROW);
    if (delimiter === null) return cells;
    const quotedAfterSpace = cells.some((cell) => cell.startsWith(' "'));
    const repaired = cells.length > width || quotedAfterSpace ? rejoined(cells, delimiter) : cells;
    if (splitsQuotedText(repaired)) invalid(BROKEN_ROW);
    if (repaired.length === width) return repaired;
    if (addsEmpty || (leavesOutEmpty && cells.length < width)) return cells;
    return invalid(wrongWidth(cells.length, width));
  };
}
