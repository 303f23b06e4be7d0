import { formatDecimal } from "../money/decimal.ts";
import type { TaxLine } from "./tax-line.ts";

export const sum = <Item>(items: readonly Item[], amountOf: (item: Item) => number) =>
  items.reduce((total, item) => total + amountOf(item), 0);
export const lengthOf = (lines: readonly TaxLine[]) => sum(lines, ({ hundredths }) => hundredths);
export const decimal = (hundredths: number) => formatDecimal(hundredths, 2);
