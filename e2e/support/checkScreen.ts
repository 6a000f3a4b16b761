import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { saveScreenshots } from './saveScreenshots';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/**
 * Fails the test on serious and critical axe violations, and saves `<name>.png` if `SCREENSHOT_DIRECTORY` is set.
 * axe uses timers, so an installed clock must be running.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
  // react-native-web gives a modal its role only after it has faded in.
  await expect(page.locator('body:has([aria-modal]):not(:has([role="dialog"]))')).toHaveCount(0);
  expect.soft(await findSeriousViolations(page), `accessibility violations on ${name}`).toEqual([]);
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) await saveScreenshots(page, outputDirectory, `${name}.png`);
}
