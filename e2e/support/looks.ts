import { fileURLToPath } from "node:url";
import type { Page } from "playwright-core";

export const SIZES = { phone: { width: 390, height: 844 }, desktop: { width: 1280, height: 844 } };
const THEMES = ["light", "dark"] as const;
export type Theme = (typeof THEMES)[number];

/** Waits for the fonts, and for React to draw what has just changed. */
const painted = (page: Page) =>
  page.evaluate(
    "document.fonts.ready.then(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))))",
  );

export async function inEachTheme(page: Page, look: (theme: Theme) => Promise<void>) {
  const wasDark = await page.evaluate("matchMedia('(prefers-color-scheme: dark)').matches");
  for (const theme of THEMES) {
    await page.emulateMedia({ colorScheme: theme });
    await painted(page);
    await look(theme);
  }
  await page.emulateMedia({ colorScheme: wasDark ? "dark" : "light" });
}

const RELAYOUT_MS = 400;

/** With SCREENSHOTS=1, writes screenshots/NAME.png: the current screen at both sizes, in both themes. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  const before = page.viewportSize()!;
  const pictures: string[] = [];
  for (const size of Object.values(SIZES)) {
    await page.setViewportSize(size);
    await page.waitForTimeout(RELAYOUT_MS);
    await inEachTheme(page, async () => {
      pictures.push(`<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`);
    });
  }
  await page.setViewportSize(before);

  const sheet = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 1682, height: 1700 } });
  await sheet.setContent(
    `<body style="margin:0;background:gray;display:grid;grid:auto auto/auto auto;grid-auto-flow:column;gap:12px">${pictures.join("")}`,
  );
  await sheet.screenshot({ path: fileURLToPath(new URL(`../../screenshots/${name}.png`, import.meta.url)) });
  await sheet.close();
}
