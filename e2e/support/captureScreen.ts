import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { LanguagePreference } from '@/lib/preferences';

const VARIANTS = [
  { name: 'small', language: 'en', size: { width: 360, height: 640 } },
  { name: 'small-chinese', language: 'zh-CN', size: { width: 360, height: 640 } },
  { name: 'landscape-chinese', language: 'zh-CN', size: { width: 640, height: 360 } },
  { name: 'desktop', language: 'en', size: { width: 1280, height: 800 } },
] as const;
const LAYOUT_DELAY_MS = 200;

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.screenshot({
    path,
    animations: 'disabled',
    style: '[data-testid="dev-toolbar-handle"] { display: none }',
  });
}

/** Returns the previous preference. */
function replaceLanguage(page: Page, language: LanguagePreference): Promise<LanguagePreference> {
  return page.evaluate((value) => globalThis.replaceLanguage(value), language);
}

async function captureVariants(page: Page, outputDirectory: string, fileName: string): Promise<void> {
  const originalSize = page.viewportSize()!;
  const originalLanguage = await replaceLanguage(page, 'en');
  for (const { name, language, size } of VARIANTS) {
    await page.setViewportSize(size);
    await replaceLanguage(page, language);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await saveScreenshot(page, join(outputDirectory, name, fileName));
  }
  await page.setViewportSize(originalSize);
  await replaceLanguage(page, originalLanguage);
}

/** Saves `<name>.png` in `SCREENSHOT_DIRECTORY`, and does nothing when that variable is unset. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  await saveScreenshot(page, join(outputDirectory, `${name}.png`));
  if (process.env.SCREENSHOT_VARIANTS) await captureVariants(page, outputDirectory, `${name}.png`);
}
