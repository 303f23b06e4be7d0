import { parseAmount } from "./amounts.ts";
import type { Columns, Field } from "./layouts.ts";
import { parseMoment } from "./moments.ts";
import { keyword } from "./row.ts";

const HOLDS = {
  dates: (cell: string) => parseMoment(cell)?.day !== undefined && parseAmount(cell) === null,
  datesOrDayNumbers: (cell: string) => parseMoment(cell)?.day !== undefined,
  times: (cell: string) => parseMoment(cell)?.time !== undefined,
  numbers: (cell: string) => parseAmount(cell) !== null,
  anything: () => true,
};

const START = "(start(ed|ing)?|begin(ning)?|depart(ure|ed)?|from|opening|out)";
const END = "(end(ed|ing)?|stop(ped)?|finish|arriv(al|ed)|to|closing|in)";
const UNIT = "(mi|miles?|kms?|kilomet(er|re)s?)";
const ODOMETER = "(odo(meter)?(reading)?|mileage|miles|km|reading)";
const PLACE = "(location|address|place|point|name|city)";
const beside = (one: string, other: string) => `${one}${other}|${other}(at)?${one}`;

/**
 * Tried in order, and each column is taken once. A name such as "Start" can head dates, times, odometer
 * readings or places, so what the column holds decides.
 */
const GUESSES = (
  [
    [
      "date",
      "datesOrDayNumbers",
      `date(of[a-z]+|[dmy]{6,8})?|${beside(START, "date(time)?")}|datetime|datum|fecha|data`,
    ],
    ["date", "dates", `${START}(at|time)?|day|when|time(stamp)?`],
    ["endDate", "datesOrDayNumbers", beside(END, "date(time)?")],
    ["endDate", "dates", `${END}(at|time)?`],
    ["startTime", "times", `${beside(START, "time")}|${START}(at)?|time|abfahrt`],
    ["endTime", "times", `${beside(END, "time")}|${END}(at)?|ankunft`],
    ["odometerStart", "numbers", `(${beside(START, ODOMETER)}|${START})${UNIT}?`],
    ["odometerEnd", "numbers", `(${beside(END, ODOMETER)}|${END})${UNIT}?`],
    // Beside a total, which includes personal miles, this is the figure to claim.
    ["distance", "numbers", `(business|work)(mileage|distance|${UNIT})${UNIT}?`],
    [
      "distance",
      "anything",
      `(total)?(${UNIT}|(distance|dist|distancia|strecke|entfernung)(in)?)(driven|travell?ed)?${UNIT}?`,
    ],
    ["distance", "numbers", `(total)?(mileage|distance|length|${UNIT})${UNIT}?`],
    ["unit", "anything", "(distance)?units?"],
    ["timeZone", "anything", "timezone|tz"],
    ["from", "anything", `${beside(START, PLACE)}|${START}|origin${PLACE}?|von|desde`],
    ["to", "anything", `${beside(END, PLACE)}|${END}|destination${PLACE}?|nach|ziel|hasta`],
    ["category", "anything", "category|classification|status|type|activity|business(or)?(personal|private)"],
    ["category", "anything", "business|personal|private"],
    ["purpose", "anything", "(business)?(purpose|reason)((of|for)[a-z]+)?|zweck|motif|motivo"],
    ["vehicle", "anything", "(vehicle|car)(name|used)?|fahrzeug|vehicule|vehiculo"],
    ["parking", "numbers", "parking(fees?|costs?|usd|eur|gbp)?"],
    ["tolls", "numbers", "tolls?(fees?|costs?|usd|eur|gbp)?"],
    ["notes", "anything", "notes?|comments?|description|memo|remarks?|details"],
    ["member", "anything", "(member|driver|employee)(name)?"],
  ] satisfies [Field, keyof typeof HOLDS, string][]
).map(([field, holds, names]) => ({
  field,
  holds: HOLDS[holds],
  names: new RegExp(`^(?:trip|drive|travel|journey)?(?:${names})$`),
}));

/** How many of a row's cells are names that a mileage log gives its columns. */
export function familiarNames(cells: string[]): number {
  const keywords = [...new Set(cells.map(keyword))];
  return keywords.filter((name) => GUESSES.some(({ names }) => names.test(name))).length;
}

export const holdsDate = HOLDS.dates;

export function guessColumns(headings: { name: string; samples: string[] }[]): Columns {
  const columns: Columns = {};
  const mostly = (samples: string[], holds: (cell: string) => boolean) =>
    samples.filter(holds).length * 2 >= samples.length;
  const take = (field: Field, fits: (heading: (typeof headings)[number]) => boolean) => {
    const taken = Object.values(columns);
    const index = headings.findIndex((heading, at) => !taken.includes(at) && fits(heading));
    if (index >= 0) columns[field] ??= index;
  };
  for (const { field, holds, names } of GUESSES) {
    take(field, ({ name, samples }) => names.test(keyword(name)) && mostly(samples, holds));
  }
  take("date", ({ samples }) => samples.length > 0 && mostly(samples, holdsDate));
  return columns;
}
