import {
  type Cents,
  cents,
  fitsLength,
  foldText,
  LIMITS,
  type PersonalKind,
  parseDecimal,
  placeAt,
  toMetres,
  UNNAMED_PLACE,
  type VehicleFields,
  vehicleFields,
  withCommas,
} from "@team-mileage/domain";
import { cleanText } from "../clean-text.ts";
import type { Answers, Draft } from "../draft.ts";
import { invalid, quoted } from "../line-note.ts";
import { parseAmount, plainDecimal, unitNamedIn } from "./amounts.ts";
import type { Columns, Field } from "./layouts.ts";
import { keyword, type Row } from "./row.ts";
import { timesInRow } from "./row-times.ts";
import { cellIn, type Spelling } from "./spelling.ts";
import type { Table } from "./table.ts";

type Category = "business" | "personal" | "unclassified" | PersonalKind;

const CATEGORIES = new Map(
  Object.entries({
    business: "business work b geschaftlich dienstlich professionnel",
    personal: "personal private p privat prive personnel moving",
    unclassified: "unclassified uncategorized uncategorised",
    commute: "commute commuting",
    medical: "medical",
    charity: "charity charitable",
  }).flatMap(([category, words]) => words.split(" ").map((word) => [word, category as Category])),
);
const NO_VEHICLE = ["", "missing vehicle", "no vehicle"];
// Our own CSV puts an apostrophe before text that a spreadsheet would run.
const FORMULA_GUARD = /^'(?=[\t\n]|\s*[=+\-@＝＋－＠])/;

/** Remembers answers, since a long file repeats a few words. */
function remembered<Value>(work: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    if (!known.has(text)) known.set(text, work(text));
    return known.get(text) as Value;
  };
}

/** Makes the function that turns a row into a draft. That throws a Problem for a row it cannot read. */
export function rowReader(table: Table, columns: Columns, spelling: Spelling, answers: Answers) {
  const ours = table.format === "team-mileage-csv";
  const categoryNamed = remembered((text) => CATEGORIES.get(keyword(text)));
  // A column headed "Business" or "Personal" holds yes and no.
  const ticked = categoryNamed(table.headings[columns.category ?? -1]?.name ?? "");
  const folded = remembered(foldText);
  const placeNamed = remembered((address) => placeAt(address === UNNAMED_PLACE ? "" : address));
  const vehicles = new Map<string, VehicleFields>();

  function vehicleNamed(name: string): VehicleFields | null {
    const key = folded(name);
    if (NO_VEHICLE.includes(key)) return null;
    if (!vehicles.has(key)) vehicles.set(key, vehicleFields({ name }));
    return vehicles.get(key) ?? null;
  }

  function categoryIn(cell: string, purpose: string): Category | undefined {
    if (ticked && /^(y|yes|true|x|1)$/i.test(cell)) return ticked;
    if (ticked && /^(n|no|false|0)$/i.test(cell)) return ticked === "business" ? "personal" : "business";
    if (cell !== "") return categoryNamed(cell);
    if (ours) return purpose === "" ? "unclassified" : "business";
    return (columns.category === undefined && categoryNamed(purpose)) || answers.status || "unclassified";
  }

  function hundredths(name: string, cell: string) {
    if (cell === "") invalid(`The ${name} is missing.`);
    if (cell.startsWith("=")) invalid(`The ${name} is the formula ${quoted(cell)}, not a number.`);
    const amount = parseAmount(cell);
    const value = amount && parseDecimal(plainDecimal(amount, spelling.decimalMark), 2, true);
    if (!amount || value === null) invalid(`The ${name} ${quoted(cell)} is not a number of 0 or more.`);
    return { value, unit: amount.unit };
  }

  function metresIn(cell: (field: Field) => string): number {
    const byOdometer = cell("distance") === "" && (cell("odometerStart") || cell("odometerEnd"));
    const end = byOdometer
      ? hundredths("odometer's end", cell("odometerEnd"))
      : hundredths("distance", cell("distance"));
    const length = end.value - (byOdometer ? hundredths("odometer's start", cell("odometerStart")).value : 0);
    if (length <= 0)
      invalid(byOdometer ? "The odometer's end is not above its start." : "The distance is 0.");
    const unit = end.unit ?? (cell("unit") ? unitNamedIn(cell("unit")) : null) ?? spelling.unit;
    return toMetres(length, unit ?? invalid("The distance has no unit."));
  }

  function fee(name: string, cell: string): Cents {
    const value = cell === "" ? 0 : hundredths(name, cell).value;
    return value <= LIMITS.fee * 100
      ? cents(value)
      : invalid(`The ${name} can be at most ${withCommas(LIMITS.fee)}.`);
  }

  return (row: Row, remark: (message: string) => void): Draft => {
    const cell = (field: Field) => cellIn(row.cells, columns[field]);
    const text = (field: Field, max: number, given = cell(field)) => {
      if (!fitsLength(given, max)) remark(`The text under "${field}" is cut to ${max} characters.`);
      return cleanText(ours ? given.replace(FORMULA_GUARD, "") : given, max);
    };
    const place = (field: Field) => placeNamed(text(field, LIMITS.addressLength));

    const { times, clock } = timesInRow(cell, spelling.dateOrder, answers.timeZone);
    const distance = { metres: metresIn(cell), basis: "imported" as const };
    const parkingCents = fee("parking fee", cell("parking"));
    const tollCents = fee("toll", cell("tolls"));
    const purpose = text("purpose", LIMITS.nameLength);
    const category = categoryIn(cell("category"), purpose);
    if (!category)
      remark(`${quoted(cell("category"))} is neither business nor personal, so the drive is unclassified.`);
    const classification = classify(category ?? "unclassified", purpose, categoryNamed(purpose));
    // Words that have no place on the drive stay in its notes.
    const notes = [
      cell("notes"),
      !category && `Category: ${cell("category")}`,
      category !== "business" && purpose && !categoryNamed(purpose) && `Purpose: ${purpose}`,
    ];
    return {
      line: row.line,
      sheet: row.sheet,
      times,
      clock,
      distance,
      start: place("from"),
      end: place("to"),
      route: null,
      classification,
      vehicle: vehicleNamed(text("vehicle", LIMITS.nameLength)),
      notes: text("notes", LIMITS.notesLength, notes.filter(Boolean).join("\n")),
      parkingCents,
      tollCents,
      reimbursed: false,
      exportedId: cell("id") || undefined,
    };
  };
}

/** MileIQ files medical, charity and commute as purposes under Personal; Everlance as categories. */
function classify(
  category: Category,
  purpose: string,
  purposeAsCategory?: Category,
): Draft["classification"] {
  if (category === "business") return { status: "business", purpose };
  if (category === "unclassified") return { status: "unclassified" };
  const kind = category === "personal" ? purposeAsCategory : category;
  const plain = kind === undefined || kind === "business" || kind === "personal" || kind === "unclassified";
  return plain ? { status: "personal" } : { status: "personal", kind };
}
