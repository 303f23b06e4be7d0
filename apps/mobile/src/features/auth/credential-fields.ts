import { LIMITS } from "@team-mileage/domain";

/** What keyboards and password managers need to know about each field. */
export const EMAIL_FIELD = {
  label: "E-mail",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD = {
  label: "Password",
  secureTextEntry: true,
  autoComplete: "current-password",
  autoCapitalize: "none",
  autoCorrect: false,
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: "new-password",
  hint: `At least ${LIMITS.passwordLength.min} characters.`,
} as const;

export const INVITE_CODE_FIELD = {
  label: "Invite code",
  autoCapitalize: "characters",
  autoCorrect: false,
} as const;
