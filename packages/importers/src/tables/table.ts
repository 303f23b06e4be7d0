import type { Format } from "../draft.ts";
import { invalid, type LineNote, noteAt, type Position, refusal } from "../line-note.ts";
import { familiarNames, guessColumns, holdsDate } from "./guess-columns.ts";
import { type Columns, knownLayout } from "./layouts.ts";
import { HEADER_SEARCH_ROWS, isBlank, keyword, type Row } from "./row.ts";

export interface Table {
  format: Format;
  header: Position;
  headings: { name: string; samples: string[] }[];
  columns: Columns;
  rows: Row[];
  /** Null in a workbook. */
  delimiter: string | null;
  /** Rows above the header, and sheets that hold something else. */
  outside: LineNote[];
}

const SAMPLE_ROWS = 30;
const MAX_COLUMNS = 200;

/** How much a row looks like the header of a mileage log. A known layout beats any summary above it. */
export function headerScore(cells: string[]): number {
  if (cells.length > MAX_COLUMNS) return 0;
  const familiar = familiarNames(cells);
  return familiar >= 3 && knownLayout(cells) ? MAX_COLUMNS : familiar;
}

/** The header by its names; failing that, the row above the first date. -1 where dates start at once. */
function findHeader(rows: Row[]): { index: number; score: number } {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  const hasDate = ({ cells }: Row) => cells.length > 1 && cells.some((cell) => holdsDate(cell.trim()));
  const scores = opening.map((row) => (hasDate(row) ? 0 : headerScore(row.cells)));
  const score = Math.max(0, ...scores);
  if (score >= 2) return { index: scores.indexOf(score), score };
  // A title may hold a date too, but then it is narrower than the table.
  const filled = ({ cells }: Row) => cells.filter((cell) => !isBlank(cell)).length;
  const widest = Math.max(...opening.map(filled));
  const firstDated = opening.findIndex((row) => hasDate(row) && filled(row) * 2 > widest);
  return firstDated < 0 ? { index: 0, score: 0 } : { index: firstDated - 1, score: 1 };
}

/** The log among a file's sheets. Sheets with the same header, such as one a month, are read as one. */
export function findTable(sheets: Row[][], delimiter: string | null): Table {
  const candidates = sheets.flatMap((rows) => {
    const [first] = rows;
    if (!first) return [];
    const { index, score } = findHeader(rows);
    const header = rows[index] ?? { ...first, cells: first.cells.map(() => "") };
    return [
      { rows, first, index, score, header, names: header.cells.map(keyword).join().replace(/,+$/, "") },
    ];
  });
  const [best] = [...candidates].sort((a, b) => b.score - a.score);
  if (!best) invalid("The file holds no rows. Export it again.");
  if (best.header.cells.length > MAX_COLUMNS) invalid(`A table can have at most ${MAX_COLUMNS} columns.`);
  if (best.header.cells.length < 2) {
    throw refusal(
      noteAt(best.header, "No table was found. Choose a CSV, XLSX, GPX or Google Timeline file."),
    );
  }

  const alike = candidates.filter(({ names }) => names === best.names);
  const rows = alike.flatMap(({ rows, index }) => rows.slice(index + 1));
  const outside = candidates.flatMap((sheet) =>
    alike.includes(sheet)
      ? sheet.rows.slice(0, Math.max(0, sheet.index)).map((row) => noteAt(row, "Above the table."))
      : [noteAt(sheet.first, "This sheet has other columns. To import it, save it as a file of its own.")],
  );
  const sampled = rows.slice(0, SAMPLE_ROWS).filter(({ broken }) => !broken);
  const headings = best.header.cells.map((name, column) => ({
    name: name.trim() || `Column ${column + 1}`,
    samples: sampled.map(({ cells }) => cells[column]?.trim() ?? "").filter(Boolean),
  }));
  const layout = knownLayout(best.header.cells) ?? { format: "spreadsheet", columns: guessColumns(headings) };
  return { ...layout, header: best.header, headings, rows, delimiter, outside };
}
