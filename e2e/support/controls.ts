// Controls by role and label, as a person finds them.
import { readFileSync } from "node:fs";
import type { Locator, Page } from "playwright-core";
import { expect } from "vitest";

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole("button", { name, exact: true });
export const press = (scope: Scope, name: Name) => button(scope, name).click();
export const field = (scope: Scope, name: Name) => scope.getByRole("textbox", { name, exact: true });
export const choose = (scope: Scope, name: Name) => scope.getByRole("radio", { name, exact: true }).click();
export const toggle = (scope: Scope, name: Name) => scope.getByRole("switch", { name, exact: true });
export const sheet = (page: Page, name: Name) => page.getByRole("dialog", { name, exact: true });

/** Waits for words on show. Covered screens stay in the page, hidden. */
export const see = (scope: Scope, text: Name) =>
  scope.getByText(text).filter({ visible: true }).first().waitFor();

export const eventually = <Value>(read: () => Promise<Value>) => expect.poll(read, { timeout: 20_000 });

/** Opens a place field, types, and takes the result that begins with `result`. With none, takes the text as typed. */
export async function pickPlace(page: Page, label: string, text: string, result = `Use “${text}”`) {
  await press(page, new RegExp(`^${label}: `));
  await field(page, "Name or address").fill(text);
  await sheet(page, label)
    .getByRole("button")
    .filter({ has: page.getByText(result, { exact: true }) })
    .click();
}

/** Presses a button, and gives the file that it saves. */
export async function download(page: Page, name: Name) {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, name)]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}
