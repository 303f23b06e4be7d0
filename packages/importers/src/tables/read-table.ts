import { checkDriveCount } from "../check-size.ts";
import { type Answers, emptyReading, type ImportFile, type Reading } from "../draft.ts";
import { encodingsOf } from "../files/text.ts";
import { noteAt, quoted, refusal, refusalOf } from "../line-note.ts";
import { each, stretch, type Work } from "../work.ts";
import { readCsv } from "./csv.ts";
import { type Columns, lackingColumn } from "./layouts.ts";
import { lineUp } from "./line-up.ts";
import { parseMoment } from "./moments.ts";
import { isBlank, keyword, type Row } from "./row.ts";
import { rowReader } from "./row-draft.ts";
import { cellIn, settleSpelling } from "./spelling.ts";
import { findTable, headerScore, type Table } from "./table.ts";

const TOTAL = /^\W*(?:[a-z]+ )?(?:sub-? ?)?(?:totals?|summe?|gesamt)\b/i;

/** Why a row is no drive at all. A row with a date, or with a distance and no word for a total, is one. */
function whyNoDrive({ cells }: Row, table: Table, columns: Columns): string | null {
  const date = cellIn(cells, columns.date);
  if (/^\d/.test(date) || parseMoment(date)) return null;
  const filled = cells.filter((cell) => !isBlank(cell));
  if (date === "" ? filled.some((cell) => TOTAL.test(cell)) : TOTAL.test(date)) return "A row of totals.";
  if (keyword(date) === keyword(table.headings[columns.date ?? 0]?.name ?? "")) return "The header again.";
  if (filled.some((cell) => parseMoment(cell.trim())?.day && filled.length > 2)) return null;
  const lengths = [columns.distance, columns.odometerEnd].map((column) => cellIn(cells, column));
  return /[1-9]/.test(lengths.join("")) || /\d[,;\t|]/.test(date)
    ? null
    : `No date or distance: ${quoted(filled.join(" "))}`;
}

/** Whether a row that is no drive heads another table, as where two files were joined. Null if it is no header. */
function headsOtherColumns({ cells }: Row, { headings }: Table, columns: Columns): boolean | null {
  const heading = (column = 0) => keyword(headings[column]?.name ?? "");
  if (headerScore(cells) < 2 || !cells.map(keyword).includes(heading(columns.date))) return null;
  return Object.values(columns).some((column) => keyword(cellIn(cells, column)) !== heading(column));
}

function* readRows(table: Table, answers: Answers): Work<Reading> {
  const columns = answers.columns ?? table.columns;
  const lacking = lackingColumn(columns);
  if (lacking) {
    const names = quoted(table.headings.map(({ name }) => name).join(", "));
    throw refusal(noteAt(table.header, `No ${lacking} column was found among ${names}.`));
  }

  const reading: Reading = { ...emptyReading(), skipped: [...table.outside] };
  const driveRows: Row[] = [];
  let otherHeader: Row | null = null;
  const sort = each(table.rows, (row) => {
    const reason = whyNoDrive(row, table, columns);
    if (reason) {
      reading.skipped.push(noteAt(row, reason));
      const other = headsOtherColumns(row, table, columns);
      if (other !== null) otherHeader = other ? row : null;
    } else if (otherHeader && otherHeader.sheet === row.sheet) {
      const message = `It stands under other columns, from line ${otherHeader.line}. Save that table as a file of its own.`;
      reading.problems.push(noteAt(row, message));
    } else driveRows.push(row);
  });
  yield* stretch(sort, 0, 0.05);
  checkDriveCount(driveRows.length);

  const cellsOf = lineUp(table, driveRows);
  const rows: Row[] = [];
  const align = each(driveRows, (row) => {
    const reason = refusalOf(() => {
      const cells = cellsOf(row);
      const member = cellIn(cells, columns.member);
      const theirs = answers.member !== undefined && member !== "" && member !== answers.member;
      if (theirs) reading.skipped.push(noteAt(row, `A drive of ${quoted(member)}.`));
      else rows.push(cells === row.cells ? row : { ...row, cells });
    });
    if (reason) reading.problems.push(noteAt(row, reason));
  });
  yield* stretch(align, 0.05, 0.1);

  const { spelling, questions } = yield* stretch(settleSpelling(table, rows, columns, answers), 0.1, 0.3);
  if (questions.length > 0) return { ...emptyReading(), questions };

  const draftOf = rowReader(table, columns, spelling, answers);
  const read = each(rows, (row) => {
    const remark = (message: string) => reading.remarks.push(noteAt(row, message));
    const reason = refusalOf(() => reading.drafts.push(draftOf(row, remark)));
    if (reason) reading.problems.push(noteAt(row, reason));
  });
  yield* stretch(read, 0.3, 1);
  return { ...reading, currency: cellIn(rows[0]?.cells ?? [], columns.currency) || undefined };
}

type TableFile = Required<ImportFile>;

export function tableFile(sheets: Row[][], delimiter: string | null): TableFile {
  const table = findTable(sheets, delimiter);
  const { format, headings, columns, rows } = table;
  const members = new Set<string>();
  if (columns.member !== undefined) {
    for (const row of rows)
      if (!whyNoDrive(row, table, columns)) members.add(cellIn(row.cells, columns.member));
  }
  return {
    format,
    table: { headings, columns, members: [...members].filter(Boolean) },
    read: (answers) => readRows(table, answers),
  };
}

// Headers, totals and notes that a file may hold besides its drives, before it is refused unread.
const OTHER_ROWS = 5_000;

function* csvFile(bytes: Uint8Array, encoding?: string): Work<TableFile> {
  const rows: Row[] = [];
  const take = (row: Row) => checkDriveCount(rows.push(row) - OTHER_ROWS);
  const delimiter = yield* readCsv(bytes, headerScore, take, encoding);
  return tableFile([rows], delimiter);
}

export function* openCsv(bytes: Uint8Array): Work<ImportFile> {
  const guessed = yield* csvFile(bytes);
  const encodings = encodingsOf(bytes);
  if (!encodings) return guessed;
  return {
    ...guessed,
    table: { ...guessed.table, encodings },
    *read(answers) {
      if (!answers.encoding) return yield* guessed.read(answers);
      const file = yield* stretch(csvFile(bytes, answers.encoding), 0, 0.3);
      // The member was picked from the names as they were first read.
      const member =
        file.table.members[guessed.table.members.indexOf(answers.member ?? "")] ?? answers.member;
      return yield* stretch(file.read({ ...answers, member }), 0.3, 1);
    },
  };
}
