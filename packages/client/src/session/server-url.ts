import { Problem } from "@team-mileage/domain";

/** A server's address as a person types it, or a link into its web app, in the one form that is stored. */
export function parseServerUrl(typed: string): string {
  const text = typed.trim();
  try {
    const url = new URL(text.includes("://") ? text : `https://${text}`);
    if (/^https?:$/.test(url.protocol)) return url.origin + url.pathname.replace(/\/app(\/.*)?$|\/+$/, "");
  } catch {
    // Refused below, like any other address that is not a web address.
  }
  throw new Problem("invalid", "Give the server's address, such as mileage.example.com.", "serverUrl");
}
