import type { Page } from "playwright-core";

/** The card on top of the pile, by the button that opens its drive. */
export const topCard = (page: Page) =>
  page.getByRole("group", { name: "Next drive to classify" }).getByRole("button", { name: /^Open / });

/** Takes hold of the top card and moves it sideways, without letting go. */
export async function drag(page: Page, pixels: number) {
  await topCard(page).hover();
  const { x, y, width, height } = (await topCard(page).boundingBox())!;
  // It may have been springing back, and so have moved since.
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + pixels, y + height / 2, { steps: 8 });
}

export async function swipe(page: Page, direction: "left" | "right") {
  await drag(page, direction === "right" ? 160 : -160);
  await page.mouse.up();
}
