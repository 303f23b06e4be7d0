import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "playwright-core";
import { expect } from "vitest";
import { inEachTheme } from "./looks.ts";

/** Fails on any serious or critical axe finding on the current screen, in either theme. */
export async function expectAccessible(page: Page) {
  await inEachTheme(page, async (theme) => {
    // The legacy mode opens no second page, which halves the time. It differs only for frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
      );
    expect(findings, `axe, ${theme} theme`).toEqual([]);
  });
}
