import axe, { type AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns one line for each element of `page` with a serious or critical axe-core violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Unlike a script element, `evaluate` is not subject to the page's Content-Security-Policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
