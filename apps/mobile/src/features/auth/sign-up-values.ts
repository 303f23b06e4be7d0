import { inviteCodeInput, type Newcomer, newTeamSchema, signUpSchema, type Unit } from "@team-mileage/domain";
import { object, type Schema } from "yup";

export interface SignUpValues {
  start: "solo" | "create" | "join";
  displayName: string;
  email: string;
  password: string;
  inviteCode: string;
  /** The team's. */
  name: string;
  rates: "irs" | "own";
  unit: Unit;
  currency: string;
  ratePerUnit: string | null;
}

/** Only the fields on show are checked. */
export function signUpRules({ start, rates }: Pick<SignUpValues, "start" | "rates">, byLink: boolean) {
  const { displayName, email, password } = signUpSchema.fields;
  const { name, currency, ratePerUnit } = newTeamSchema.fields;
  return object({
    displayName,
    ...(!byLink && { email, password }),
    ...(start === "join" && { inviteCode: inviteCodeInput().required() }),
    ...(start === "create" && { name }),
    ...(start !== "join" && rates === "own" && { currency, ratePerUnit: (ratePerUnit as Schema).required() }),
  });
}

export function newcomerOf(values: SignUpValues, timeZone: string): Newcomer {
  const { start, displayName, unit, currency } = values;
  const person = { displayName: displayName.trim() };
  if (start === "join") return { ...person, inviteCode: values.inviteCode.trim() };
  const name = start === "solo" ? person.displayName : values.name.trim();
  const ownRate = values.rates === "own" && { unit, currency, ratePerUnit: values.ratePerUnit ?? undefined };
  return { ...person, team: { name, timeZone, ...ownRate } };
}
