import type { Drive } from "@team-mileage/client";
import { type LocalDate, yearOf } from "@team-mileage/domain";

/** This year, the last, and every year that has a drive, newest first. */
export function yearOptions(drives: readonly Drive[], today: LocalDate) {
  const years = new Set([yearOf(today), yearOf(today) - 1]);
  for (const { date } of drives) years.add(yearOf(date));
  return [...years].sort((a, b) => b - a).map((year) => ({ value: `${year}`, label: `${year}` }));
}

/** Until returns are due in April, the year that people come for is the last one, if they drove in it. */
export function usualTaxYear(drives: readonly Drive[], today: LocalDate): number {
  const last = yearOf(today) - 1;
  const filing = today.slice(5) <= "04-30" && drives.some(({ date }) => yearOf(date) === last);
  return filing ? last : last + 1;
}
