import { getChromiumLaunchOptions } from '@/scripts/chromium';

import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';

test.use({
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
  ]),
});

test(
  'explains a denied camera and offers Settings',
  { tag: '@acceptance-02' },
  async ({ page, account: _account }) => {
    await page.goto('/');
    await page.getByTestId('tile-rope').click();
    await expect(page.getByText('Hopcade needs the camera')).toBeVisible();
    await checkScreen(page, 'camera-denied');
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByRole('dialog')).toContainText('site settings');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByText('No sessions yet')).toBeVisible();
  },
);
