import { getChromiumLaunchOptions } from '@/scripts/chromium';

import { expectPhase, readResult } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';

test.use({
  permissions: ['camera'],
  launchOptions: getChromiumLaunchOptions(['--use-fake-device-for-media-stream']),
});

test('recovers from a failed model download and from a lost camera, and releases the camera', async ({
  page,
  context,
  account: _account,
}) => {
  await page.addInitScript(() => {
    window.cameraTracks = [];
    document.addEventListener(
      'loadedmetadata',
      ({ target }) => window.cameraTracks.push(...(target.srcObject?.getVideoTracks() ?? [])),
      true,
    );
  });
  const expectCameraReady = async () => {
    await expect.poll(() => page.evaluate(() => window.cameraTracks.at(-1)?.readyState)).toBe('live');
    await expect(page.getByRole('progressbar')).toBeHidden();
  };
  const retryButton = page.getByRole('button', { name: 'Try again' });

  let failDownload;
  const downloadFailure = new Promise((resolve) => (failDownload = resolve));
  await context.route(/pose-landmark.*\.tflite/, (route) => downloadFailure.then(() => route.abort()));
  await page.goto('/');
  await page.getByTestId('tile-rope').click();
  await expect(page.getByText('Getting the camera ready')).toBeVisible();
  await checkScreen(page, 'camera-loading');
  failDownload();
  await expect(page.getByText('Body tracking could not start')).toBeVisible();
  await checkScreen(page, 'camera-error');
  await context.unrouteAll();
  await retryButton.click();
  await expectCameraReady();

  let startedWorkerCount = 0;
  page.on('worker', () => startedWorkerCount++);
  await page.evaluate(() => window.cameraTracks.at(-1).dispatchEvent(new Event('ended')));
  await expect(page.getByText('The camera is in use')).toBeVisible();
  await retryButton.click();
  await expectCameraReady();
  expect(startedWorkerCount).toBe(0);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...new Set(window.cameraTracks.map((track) => track.readyState))]))
    .toEqual(['ended']);
});

test('revoking the camera in mid-session pauses it, and keeps its count and its video', async ({
  page,
  context,
  account: _account,
}) => {
  await page.goto('/play/rope');
  await page.getByRole('switch', { name: 'Record video' }).check();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.evaluate(async () => {
    const { session, dispatchInput } = (await loadSimulator()).getController();
    session.players[0].count = 4;
    dispatchInput({ type: 'start', countdownMs: 0 });
    while (session.elapsedMs < 1500) await new Promise((resolve) => setTimeout(resolve, 50));
  });

  await context.clearPermissions();
  await expect(page.getByText('Hopcade needs the camera')).toBeVisible();
  await expectPhase(page, 'paused');
  await page.getByRole('button', { name: 'Back' }).click();
  expect(await readResult(page, 'value')).toBe(4);
  await expect(page.getByRole('button', { name: 'Save video' })).toBeEnabled();
  await page.goto('/videos');
  await expect(page.getByTestId('screen-Videos')).toContainText('Rope');
});
