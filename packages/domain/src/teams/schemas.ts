import { array, boolean, string } from "yup";
import {
  currencyInput,
  emailInput,
  exactObject,
  latitudeInput,
  longitudeInput,
  nameInput,
  passwordInput,
  rateInput,
  textInput,
  timeZoneInput,
} from "../inputs.ts";
import { LIMITS } from "../limits.ts";
import { UNITS } from "../money/distance.ts";

export const inviteCodeInput = () => textInput("Invite code", 20);

export const inviteSchema = exactObject({ inviteCode: inviteCodeInput().required() });

export const newTeamSchema = exactObject({
  name: nameInput("Team name").required(),
  timeZone: timeZoneInput().required(),
  unit: string().oneOf(UNITS),
  currency: currencyInput(),
  /** Starts the team on a rate of its own. Without one, a US team follows the IRS table. */
  ratePerUnit: rateInput(),
});

/** What a new user says of themselves, however they sign in. */
const newcomerSchema = exactObject({
  displayName: nameInput("Your name").required(),
  team: newTeamSchema.optional(),
  inviteCode: inviteCodeInput(),
}).test("team", (body, { createError }) => {
  const message = "Give either a team to create or an invite code.";
  return (
    (body?.team === undefined) !== (body?.inviteCode === undefined) || createError({ path: "team", message })
  );
});
export type Newcomer = typeof newcomerSchema.__outputType;

export const signUpSchema = newcomerSchema.shape({
  email: emailInput().required(),
  password: passwordInput().required(),
});

/** A password being checked, which may be of any length that a request can carry cheaply. */
export const typedPasswordInput = (label = "Password") => textInput(label, LIMITS.passwordLength.max);

export const signInSchema = exactObject({
  email: emailInput().required(),
  password: typedPasswordInput().required(),
});

const secretInput = () => textInput("Link", 100).required();

export const askLinkSchema = exactObject({ email: emailInput().required() });
export const linkTokenSchema = exactObject({ token: secretInput() });
export const collectLinkSchema = exactObject({ secret: secretInput(), code: textInput("Code", 20) });
export const linkSignUpSchema = newcomerSchema.shape({ secret: secretInput() });
export const resetPasswordSchema = linkTokenSchema.shape({ password: passwordInput().required() });

export const profileSchema = exactObject({
  displayName: nameInput("Your name"),
  password: passwordInput(),
  /** Needed with `password`, unless the account has none. */
  currentPassword: typedPasswordInput("Current password"),
});

export const teamSettingsSchema = exactObject({
  name: nameInput("Team name"),
  unit: string().oneOf(UNITS),
  currency: currencyInput(),
  timeZone: timeZoneInput(),
  /** Sets the zone found there. `timeZone` is then used only where none is, as at sea. */
  position: exactObject({ lat: latitudeInput().required(), lng: longitudeInput().required() }).optional(),
  weeklyReport: boolean(),
  monthlyReport: boolean(),
  reportRecipients: array(emailInput().required()).max(
    LIMITS.recipients,
    `A team can have at most ${LIMITS.recipients} recipients.`,
  ),
});
export type TeamSettings = typeof teamSettingsSchema.__outputType;
