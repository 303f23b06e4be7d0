import { foldText, type Unit } from "@team-mileage/domain";
import type { DecimalMark } from "../draft.ts";

/** A number as it is written, without its currency sign or unit. */
export interface Amount {
  digits: string;
  /** The mark that the digits show to be the decimal one; "either" for "1,234" and "1.234". */
  mark: DecimalMark | "either" | null;
  unit: Unit | null;
}

const CURRENCY = "(?:[a-z]{0,2}[$€£¥₹]|usd|eur|gbp|cad|aud|nzd|chf|kr\\.?)";
const AMOUNT = new RegExp(
  `^\\+?(?:${CURRENCY} ?)?([\\d.,'’ ]*\\d[.,]?(?:e[+-]?\\d\\d?)?|-) ?(?:${CURRENCY}|(mi|miles?|kms?|kilomet(?:er|re)s?)\\.?)?$`,
);
const SPELLINGS = {
  point: /^(?:\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+)(?:\.\d*)?(?:e.+)?$/,
  comma: /^(?:\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,\d*)?(?:e.+)?$/,
};

/** The unit that a heading or a cell names: "MILES*", "Distance (km)", "distanceMiles". */
export function unitNamedIn(text: string): Unit | null {
  const words = foldText(text.replace(/([a-z])([A-Z])/g, "$1 $2"));
  const miles = /miles|meilen|millas|(?<![a-z])(mi|mile)(?![a-z])/.test(words);
  const kilometres = /kilomet|(?<![a-z])kms?(?![a-z])/.test(words);
  return miles === kilometres ? null : miles ? "mi" : "km";
}

/** Null if the cell is not a number of zero or more. A lone dash is an accountant's zero. */
export function parseAmount(cell: string): Amount | null {
  if (/^\d+$/.test(cell)) return { digits: cell, mark: null, unit: null };
  if (/^\d+\.\d\d?$/.test(cell)) return { digits: cell, mark: "point", unit: null };
  const [, written, unit] = (cell.length <= 40 && AMOUNT.exec(foldText(cell))) || [];
  if (written === undefined) return null;
  const digits = written === "-" ? "0" : written;
  const [point, comma] = [SPELLINGS.point.test(digits), SPELLINGS.comma.test(digits)];
  if (!point && !comma) return null;
  const both = /[.,]/.test(digits) ? "either" : null;
  return {
    digits,
    mark: point && comma ? both : point ? "point" : "comma",
    unit: unit ? unitNamedIn(unit) : null,
  };
}

/** As "1234.5". `fileMark` decides only where the digits do not. */
export function plainDecimal({ digits, mark }: Amount, fileMark: DecimalMark): string {
  const comma = (mark === "either" ? fileMark : mark) === "comma";
  const plain = comma ? digits.replace(/[.'’ ]/g, "").replace(",", ".") : digits.replace(/[,'’ ]/g, "");
  return plain.includes("e") ? Number(plain).toFixed(6) : plain;
}
