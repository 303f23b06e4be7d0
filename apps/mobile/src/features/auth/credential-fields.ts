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
