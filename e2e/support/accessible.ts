import axe from "axe-core";
import type { Page } from "playwright-core";
import { expect } from "vitest";
import { inEachTheme } from "./looks.ts";

/** A theme changes nothing but colors, so the second needs only the rules about them. */
const COLOR_RULES = ["color-contrast", "link-in-text-block"];

/** Fails on any serious or critical axe finding on the current screen, in either theme. */
export async function expectAccessible(page: Page) {
  if (!(await page.evaluate("'axe' in window"))) await page.evaluate(axe.source);
  await inEachTheme(page, async (theme) => {
    const options = { resultTypes: ["violations"], ...(theme === "dark" && { runOnly: COLOR_RULES }) };
    const violations = await page.evaluate<axe.Result[]>(
      `axe.run(${JSON.stringify(options)}).then(({ violations }) => violations)`,
    );
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
      );
    expect(findings, `axe, ${theme} theme`).toEqual([]);
  });
}
