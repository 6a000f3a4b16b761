import { PORTS } from '@/dev/ports';
import { getChromiumLaunchOptions } from '@/scripts/chromium';

import { enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { expect, test } from './support/test';

test.use({
  permissions: ['camera'],
  launchOptions: getChromiumLaunchOptions(['--use-fake-device-for-media-stream']),
});
test.skip(({ baseURL }) => Number(new URL(baseURL).port) === PORTS.metro, 'These tests need a web export');

/** Resolves to the position at which a cached song stands after a seek to `timeSec`. */
async function seekCachedSong(timeSec) {
  const cache = await caches.open((await caches.keys()).find((name) => name.includes('precache')));
  const audio = new Audio((await cache.keys()).find(({ url }) => url.includes('/music/')).url.split('?')[0]);
  await new Promise((resolve) => (audio.onloadedmetadata = resolve));
  audio.currentTime = timeSec;
  await new Promise((resolve) => (audio.onseeked = resolve));
  return audio.currentTime;
}

test('a screen whose download fails while the browser reports a connection opens by itself', async ({
  page,
  account,
}) => {
  await page.route(/signedInScreens/, (route) => route.abort());
  await page.goto('/account');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await page.unroute(/signedInScreens/);
  await expect(page.getByText(account.email)).toBeVisible();
});

test('after its first result, a browser starts the app and body tracking offline', async ({
  page,
  context,
  account: _account,
}) => {
  await page.addInitScript(() => (globalThis.isAppCacheEnabled = true));
  await enableSimulator(page);
  await page.goto('/');
  await page.getByTestId('tile-rope').click();
  await startSession(page);
  expect(context.serviceWorkers()).toEqual([]);
  await setBehavior(page, { movement: 'rope', loopCount: 50 });
  await playToResult(page);
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    localStorage.removeItem('devSimulator');
  });
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.close();

  await context.setOffline(true);
  const offlinePage = await context.newPage();
  await offlinePage.goto('/settings/camera');
  await expect(offlinePage.getByTestId('pose-rate')).toHaveText(/[1-9]\d* per sec/);
  await offlinePage.getByRole('button', { name: 'Back' }).click();
  await expect(offlinePage.getByTestId('session-row')).toContainText('50 jumps');
  expect(await offlinePage.evaluate(seekCachedSong, 30)).toBe(30);
});
