import { chromium } from '@playwright/test';

import { LOGO_ART } from '@/assets/art/logo';
import { COLORS } from '@/constants/theme';

import { getChromiumLaunchOptions } from './chromium';

const ICON_BACKGROUND = `radial-gradient(circle at 50% 30%, #4a1216, ${COLORS.background} 85%)`;

const IMAGES = [
  { name: 'icon', sizePx: 1024, logoScale: 0.76, background: ICON_BACKGROUND },
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.54, background: 'none' },
  { name: 'splash-icon', sizePx: 600, logoScale: 0.9, background: 'none' },
  { name: 'notification-icon', sizePx: 96, logoScale: 0.95, background: 'none' },
  { name: 'favicon', sizePx: 64, logoScale: 0.9, background: ICON_BACKGROUND },
];

function createMarkup({ logoScale, background }: (typeof IMAGES)[number]): string {
  const paths = LOGO_ART.map(
    ({ path, fill = 'none', stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0; background: ${background}">
    <g transform="scale(${logoScale})" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
    await page.setContent(createMarkup(image));
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: image.background === 'none',
    });
  }
  await browser.close();
}

void renderIcons();
