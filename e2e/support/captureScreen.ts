import { join } from 'node:path';

import type { Page } from '@playwright/test';

/** Saves `<name>.png` in `SCREENSHOT_DIRECTORY`, and does nothing when that variable is unset. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  await page.screenshot({
    path: join(outputDirectory, `${name}.png`),
    animations: 'disabled',
    style: '[data-testid="dev-toolbar-handle"] { display: none }',
  });
}
