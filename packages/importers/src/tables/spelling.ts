import type { Unit } from "@team-mileage/domain";
import type { Answers, DateOrder, DecimalMark, Question } from "../draft.ts";
import { noteAt, quoted } from "../line-note.ts";
import { each, type Work } from "../work.ts";
import { parseAmount, unitNamedIn } from "./amounts.ts";
import type { Columns, Field } from "./layouts.ts";
import { orderShownBy } from "./moments.ts";
import type { Row } from "./row.ts";
import type { Table } from "./table.ts";

/** How one file writes its dates and numbers. */
export interface Spelling {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** For rows that name none. */
  unit: Unit | null;
}

export const cellIn = (cells: string[], column: number | undefined) =>
  column === undefined ? "" : (cells[column]?.trim() ?? "");

/** Gathers what a file's values show of one convention. */
function evidence<Way extends string>() {
  const shown = new Set<Way>();
  let doubtful: { row: Row; cell: string } | undefined;
  return {
    add(way: Way | "either" | null | undefined, row: Row, cell: string) {
      if (way === "either") doubtful ??= { row, cell };
      else if (way) shown.add(way);
    },
    shown: () => (shown.size === 1 ? [...shown][0] : undefined),
    mixed: () => shown.size > 1,
    doubtful: () => doubtful,
  };
}

/** The unit in the distance's heading, in a row of units below it, or in an odometer's heading. */
function unitOfColumns({ headings }: Table, columns: Columns): Unit | null {
  const texts = [columns.distance, columns.odometerStart, columns.odometerEnd].flatMap((column) => {
    const heading = column === undefined ? undefined : headings[column];
    return heading
      ? [heading.name, /\d/.test(heading.samples[0] ?? "") ? "" : (heading.samples[0] ?? "")]
      : [];
  });
  return texts.map(unitNamedIn).find(Boolean) ?? null;
}

/** Settles the spelling from the whole file, then from the answers. What both leave open is asked, never guessed. */
export function* settleSpelling(
  table: Table,
  rows: Row[],
  columns: Columns,
  answers: Answers,
): Work<{ spelling: Spelling; questions: Question[] }> {
  const orders = evidence<DateOrder>();
  const marks = evidence<DecimalMark>();
  const headingUnit = unitOfColumns(table, columns);
  const lengths: Field[] = columns.distance === undefined ? ["odometerStart", "odometerEnd"] : ["distance"];
  const amounts: Field[] = [...lengths, "parking", "tolls"];
  let unitless: { row: Row; cell: string } | undefined;
  let firstOrdered: { row: Row; cell: string } | undefined;

  yield* each(rows, (row) => {
    for (const column of [columns.date, columns.endDate]) {
      const cell = cellIn(row.cells, column);
      const order = cell ? orderShownBy(cell) : null;
      if (order) firstOrdered ??= { row, cell };
      orders.add(order, row, cell);
    }
    for (const field of amounts) {
      const cell = cellIn(row.cells, columns[field]);
      const amount = cell ? parseAmount(cell) : null;
      marks.add(amount?.mark, row, cell);
      if (headingUnit || !amount || amount.unit || !lengths.includes(field)) continue;
      if (!unitless && !unitNamedIn(cellIn(row.cells, columns.unit))) unitless = { row, cell };
    }
  });

  // A workbook's numbers were spelled by this reader, and a file split at commas cannot use them unquoted.
  const pointed =
    table.delimiter === null || (table.delimiter === "," && marks.doubtful()?.cell.includes("."));
  const dateOrder = orders.shown() ?? answers.dateOrder;
  const decimalMark = marks.shown() ?? answers.decimalMark ?? (pointed ? "point" : undefined);
  const unit = headingUnit ?? answers.unit ?? null;

  const questions: Question[] = [];
  const ask = (about: Question["about"], at: { row: Row; cell: string } | undefined, doubt: string) => {
    if (at) questions.push({ about, ...noteAt(at.row, `${quoted(at.cell)} ${doubt}`) });
  };
  if (!dateOrder && orders.mixed())
    ask("dateOrder", firstOrdered, "is among dates that put day and month in both orders.");
  else if (!dateOrder) ask("dateOrder", orders.doubtful(), "could have the month or the day first.");
  if (!decimalMark)
    ask("decimalMark", marks.doubtful(), "could hold a decimal mark or a thousands separator.");
  if (!unit) ask("unit", unitless, "could be miles or kilometres.");
  return {
    questions,
    spelling: { dateOrder: dateOrder ?? "mdy", decimalMark: decimalMark ?? "point", unit },
  };
}
