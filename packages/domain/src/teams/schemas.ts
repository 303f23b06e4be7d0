import { string } from "yup";
import {
  currencyInput,
  emailInput,
  exactObject,
  nameInput,
  passwordInput,
  rateInput,
  textInput,
  timeZoneInput,
} from "../inputs.ts";
import { LIMITS } from "../limits.ts";
import { UNITS } from "../money/distance.ts";

export const inviteCodeInput = () => textInput("Invite code", 20);

export const newTeamSchema = exactObject({
  name: nameInput("Team name").required(),
  timeZone: timeZoneInput().required(),
  unit: string().oneOf(UNITS),
  currency: currencyInput(),
  /** Starts the team on a rate of its own. Without one, a US team follows the IRS table. */
  ratePerUnit: rateInput(),
});

export const signUpSchema = exactObject({
  email: emailInput().required(),
  password: passwordInput().required(),
  displayName: nameInput("Your name").required(),
  team: newTeamSchema.optional(),
  inviteCode: inviteCodeInput(),
}).test("team", (body, { createError }) => {
  const message = "Give either a team to create or an invite code.";
  return (
    (body?.team === undefined) !== (body?.inviteCode === undefined) || createError({ path: "team", message })
  );
});

export const signInSchema = exactObject({
  email: emailInput().required(),
  password: textInput("Password", LIMITS.passwordLength.max).required(),
});
