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
const CHINESE_CHUNK_PATTERN = '**/simplifiedChinese*';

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

async function saveVariants(page: Page, outputDirectory: string, fileName: string): Promise<void> {
  const originalSize = page.viewportSize()!;
  // The test process fetches the translations, because the page may be offline.
  await page.route(CHINESE_CHUNK_PATTERN, async (route) => route.fulfill({ response: await route.fetch() }));
  const originalLanguage = await replaceLanguage(page, 'en');
  for (const { name, language, size } of VARIANTS) {
    await page.setViewportSize(size);
    await replaceLanguage(page, language);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await saveScreenshot(page, join(outputDirectory, name, fileName));
  }
  await page.setViewportSize(originalSize);
  await replaceLanguage(page, originalLanguage);
  await page.unroute(CHINESE_CHUNK_PATTERN);
}

/** Saves the page as it is, and in every variant if `SCREENSHOT_VARIANTS` is set. */
export async function saveScreenshots(page: Page, outputDirectory: string, fileName: string): Promise<void> {
  await saveScreenshot(page, join(outputDirectory, fileName));
  if (process.env.SCREENSHOT_VARIANTS) await saveVariants(page, outputDirectory, fileName);
}
