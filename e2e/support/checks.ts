import axe from "axe-core";
import type { Locator, Page } from "playwright-core";

// Screens further back in the stack stay in the page, hidden.
function visibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true }).first();
}

/** Waits for text to show, and fails if it never does. */
export function see(scope: Page | Locator, text: string | RegExp, timeout?: number): Promise<void> {
  return visibleText(scope, text).waitFor({ timeout });
}

/** Waits for text to be gone. */
export function seeNo(scope: Page | Locator, text: string | RegExp): Promise<void> {
  return visibleText(scope, text).waitFor({ state: "detached" });
}

/** What axe rates serious or critical. Open the page with reduced motion, so that nothing is mid-fade. */
export async function seriousAccessProblems(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}
