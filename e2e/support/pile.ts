import type { Locator, Page } from "playwright-core";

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

/** Moves a finger from the middle of a part, and lifts it once it has come to rest. */
export async function stroke(part: Locator, right: number, down: number) {
  await part.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await part.boundingBox())!;
  const screen = await part.page().context().newCDPSession(part.page());
  const at = (share: number) => [{ x: x + width / 2 + right * share, y: y + height / 2 + down * share }];
  await screen.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (const share of [0.25, 0.5, 0.75, 1]) {
    await screen.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(share) });
  }
  await screen.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: Date.now() / 1000 + 1,
  });
}

export async function swipe(page: Page, direction: "left" | "right") {
  await drag(page, direction === "right" ? 160 : -160);
  await page.mouse.up();
}
