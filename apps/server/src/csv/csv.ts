export type Cell = string | number | null;

export const CSV_TYPE = "text/csv; charset=utf-8";

// Some spreadsheets skip leading spaces, and some fold the full-width signs into the plain ones.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
const NEGATIVE_AMOUNT = /^-\d+(?:\.\d+)?$/;
// Where the list separator is a semicolon or a tab, an unquoted one would begin a new cell.
const NEEDS_QUOTES = /[",;\t\r\n]/;

function field(cell: Cell): string {
  const text = `${cell ?? ""}`;
  const inert = FORMULA.test(text) && !NEGATIVE_AMOUNT.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(inert) ? `"${inert.replaceAll('"', '""')}"` : inert;
}

/** Rows as RFC 4180 lines. Text that a spreadsheet would run gets an apostrophe; "-3.50" stays a number. */
export function csvLines(rows: readonly (readonly Cell[])[]): string {
  let lines = "";
  for (const row of rows) lines += `${row.map(field).join(",")}\r\n`;
  return lines;
}
