// The rules for each kind of input, declared once for forms, REST bodies and sync.
import {
  type AnySchema,
  mixed,
  number,
  type ObjectShape,
  object,
  setLocale,
  string,
  ValidationError,
} from "yup";
import { LIMITS } from "./limits.ts";
import { parseDecimal } from "./money/decimal.ts";
import { isSupportedCurrency, parseMoney, parseRate } from "./money/money.ts";
import { Problem } from "./problem.ts";
import { quickCheck } from "./quick-check.ts";
import { fitsLength, withCommas } from "./text.ts";
import { isLocalDate, parseInstant } from "./time/calendar.ts";
import { timeZoneNames } from "./time/zones.ts";

const TYPE_NAMES: Record<string, string> = {
  string: "text, in quotes",
  number: "a number, without quotes",
  boolean: "true or false, without quotes",
  array: "a list, in square brackets",
};

// For fields with no message of their own. yup's speaks of types and "the final value".
setLocale({
  mixed: { notType: ({ path, type }) => `${path} must be ${TYPE_NAMES[type] ?? `a JSON ${type}`}.` },
});

/** A string that must pass `check` whenever it is given. */
function checkedString(label: string, rule: string, check: (value: string) => boolean) {
  const message = `${label} ${rule}.`;
  return string()
    .label(label)
    .typeError(message)
    .test("rule", message, (value) => typeof value !== "string" || check(value));
}

// PostgreSQL cannot store NUL, and half a surrogate pair does not survive UTF-8.
// biome-ignore lint/suspicious/noControlCharactersInRegex: NUL is what is being looked for
const UNSTORABLE = /\u0000|\p{Surrogate}/u;

export function textInput(label: string, max: number) {
  return checkedString(label, `must be text of at most ${max} characters`, (text) => fitsLength(text, max))
    .test(
      "storable",
      `${label} holds a character that can't be stored.`,
      (text) => !UNSTORABLE.test(text ?? ""),
    )
    .meta({ jsonSchema: { maxLength: max } });
}

export const nameInput = (label = "Name") =>
  textInput(label, LIMITS.nameLength).matches(/\S/, `${label} can't be blank.`);
export const addressInput = (label = "Address") => textInput(label, LIMITS.addressLength);
export const notesInput = () => textInput("Notes", LIMITS.notesLength);

export const idInput = (label = "Id") =>
  string()
    .label(label)
    .matches(/^[\w-]{1,64}$/, `${label} must be 1 to 64 letters, digits, dashes or underscores.`);

export const emailInput = () =>
  checkedString("E-mail", "must be an address such as name@example.com", (text) => {
    return text.length <= 254 && /^[^\s\p{C}@<>(),;:"[\]\\]+@[^\s\p{C}@<>(),;:"[\]\\]+$/u.test(text.trim());
  });

export function passwordInput() {
  const { min, max } = LIMITS.passwordLength;
  const rule = `must have ${min} to ${max} characters`;
  return checkedString("Password", rule, (text) => fitsLength(text, max) && !fitsLength(text, min - 1));
}

export const dateInput = (label = "Date") =>
  checkedString(label, "must be a real date, as YYYY-MM-DD", isLocalDate);
export const instantInput = (label: string) =>
  checkedString(label, "must be a real moment with its offset, such as 2026-03-09T08:30:00Z", (text) => {
    return (parseInstant(text) ?? -1) >= 0;
  });
export const clockTimeInput = (label: string) =>
  string()
    .label(label)
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, `${label} must be a time such as 09:00.`);

let zoneNames: Set<string> | undefined;

/** As spelt: the zone data forgives "europe/berlin", but no country is found for it, and so no currency. */
function isZoneName(name: string): boolean {
  zoneNames ??= new Set(timeZoneNames());
  return zoneNames.has(name);
}

export const timeZoneInput = () =>
  checkedString("Time zone", "must be a name such as America/Denver", isZoneName);
export const currencyInput = () =>
  checkedString(
    "Currency",
    "must be a three-letter code with at most two decimals, such as USD",
    isSupportedCurrency,
  );

export const latitudeInput = () => number().min(-90).max(90);
export const longitudeInput = () => number().min(-180).max(180);
export const polylineInput = () =>
  string()
    .matches(/^[?-~]*$/, "The route is not an encoded polyline.")
    .max(LIMITS.routePoints * 12, `A route can have at most ${LIMITS.routePoints} points.`);

export const radiusInput = () => {
  const { min, max } = LIMITS.radiusM;
  const message = `Radius must be ${min} to ${withCommas(max)} whole metres.`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
};

/** A decimal given as a string or a number, within a range of whole units of `parse`. */
function decimalInput(
  message: string,
  parse: (input: string | number) => number | null,
  min: number,
  max: number,
) {
  return mixed((value): value is string | number => typeof value === "string" || typeof value === "number")
    .typeError(message)
    .test("range", message, (value, { createError }) => {
      if (value === undefined || value === null) return true;
      // "12,5" is within the range to whoever wrote it.
      if (/\d,\d/.test(`${value}`))
        return createError({ message: `${message} Use a decimal point, and no commas.` });
      const parsed = parse(value);
      return parsed !== null && parsed >= min && parsed <= max;
    })
    .meta({ jsonSchema: { type: ["string", "number"], description: message } });
}

export const distanceInput = () =>
  decimalInput(
    `Distance must be a number above 0 and at most ${withCommas(LIMITS.typedDistance)}.`,
    (input) => parseDecimal(input, 2, true),
    1,
    LIMITS.typedDistance * 100,
  ).label("Distance");
export const feeInput = (label: string) =>
  decimalInput(
    `${label} must be 0 to ${withCommas(LIMITS.fee)}, with at most 2 decimals.`,
    parseMoney,
    0,
    LIMITS.fee * 100,
  ).label(label);
export const rateInput = () =>
  decimalInput(
    `Rate must be above 0 and at most ${LIMITS.rate}, with at most 4 decimals.`,
    parseRate,
    1,
    LIMITS.rate * 10_000,
  ).label("Rate");

/** An object that refuses keys it does not know, so that a misspelt field is never silently dropped. */
export const exactObject = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape)
    .typeError(({ originalPath }) => `${originalPath || "The request"} must be a JSON object.`)
    .exact(({ properties }) => `Unknown field: ${properties}.`);

/** Checks input as it is, with no casting, and throws a Problem that names the first field at fault. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): Schema["__outputType"] {
  if (quickCheck(schema)(input)) return input;
  try {
    return schema.validateSync(input, { strict: true, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const unknownKey = error.type === "exact" ? String(error.params?.properties).split(", ")[0] : undefined;
    const field = [error.path, unknownKey].filter(Boolean).join(".");
    throw new Problem("invalid", error.message, field || undefined);
  }
}
