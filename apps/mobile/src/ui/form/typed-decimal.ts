/**
 * What someone typed, as a plain decimal such as "1234.5". `mark` is the locale's decimal mark.
 * The other mark separates thousands only where it stands exactly as such, so "12,5" is never 125.
 * Text that is no number comes back unreadable, for the field's rule to refuse.
 */
export function readTypedDecimal(typed: string, mark: "." | ","): string {
  const text = typed.trim();
  const separator = `[${mark === "." ? "," : "."}\\s'’]`;
  const grouped = new RegExp(`^-?[1-9]\\d{0,2}(${separator}\\d{3})+([${mark}]\\d*)?$`).test(text);
  return (grouped ? text.replace(new RegExp(separator, "g"), "") : text).replace(",", ".");
}
