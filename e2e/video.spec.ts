import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { MEDIA_DIRECTORY } from '@/dev/paths';
import { runScheduledJobs } from '@/dev/testing/httpClient';

import {
  advanceTime,
  enableSimulator,
  expectPhase,
  playToResult,
  readResult,
  setBehavior,
  startSession,
} from './support/activity';
import { checkScreen } from './support/checkScreen';
import { openDevPanel, pressButton } from './support/controls';
import { expect, test } from './support/test';
import { decodeVideoFile, downloadFile, installShareSheet } from './support/videos';

const getToggle = (page) => page.getByRole('switch', { name: 'Record video' });
const getBadge = (page) => page.getByRole('img', { name: 'Recording video' });
const countStoredFiles = (page) =>
  page.evaluate(
    async () =>
      (await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()))).flat()
        .length,
  );

/** Steps the frozen clock at about the speed of the real one, which the encoder follows. */
function playFrames(page, frameCount) {
  return page.evaluate(async (count) => {
    const { advanceTime: advanceClock } = await loadSimulator();
    for (let index = 0; index < count; index++) {
      advanceClock(1000 / 30);
      await new Promise((resolve) => setTimeout(resolve, 1000 / 30));
    }
  }, frameCount);
}

async function recordSession(page) {
  await startSession(page);
  await playFrames(page, 20);
  await playToResult(page);
  await expect(page.getByTestId('video-row')).toContainText('On this device');
}

async function setUploadBehavior(page, behavior) {
  await openDevPanel(page, 'Media');
  await page.getByRole('radio', { name: behavior }).click();
  await pressButton(page.getByRole('dialog'), 'Close');
}

test(
  'the saved video shows camera and overlay in step, and Share opens the sheet',
  { tag: '@acceptance-10' },
  async ({ page, account: _account }, testInfo) => {
    await enableSimulator(page);
    await installShareSheet(page);
    await page.goto('/play/fruit-slice');
    await expect(getToggle(page)).not.toBeChecked();
    await getToggle(page).check();
    await expect(page.getByText('Without sound')).toBeVisible();
    await checkScreen(page, 'video-setup');
    await setBehavior(page, 'standing');
    await startSession(page);
    await expect(getBadge(page)).toBeVisible();

    await playFrames(page, 15);
    const { shoulderCenter, hands } = await page.evaluate(
      async () => (await loadSimulator()).getController().session.players[0].body,
    );
    for (const behavior of ['absent', 'standing', 'absent']) {
      await setBehavior(page, behavior);
      await playFrames(page, 8);
    }
    await setBehavior(page, 'skilled');
    await advanceTime(page, 20);
    await checkScreen(page, 'video-recording');
    await playToResult(page);
    await expect(getBadge(page)).toBeHidden();

    const videoPath = await downloadFile(
      page.getByTestId('activity-finished'),
      'Save video',
      testInfo.outputPath('video.mp4'),
    );
    await checkScreen(page, 'video-result');
    const { streams, frames } = decodeVideoFile(videoPath);
    expect(streams).toMatchObject([{ codec_name: 'h264' }]);
    const findChangesMs = ({ x, y }, threshold) => {
      const isBright = frames.map(({ getColor }) => getColor(x, y)[2] > threshold);
      return frames
        .filter((_, index) => index > 0 && isBright[index] !== isBright[index - 1])
        .map(({ timeMs }) => timeMs);
    };
    // The grey body is part of the camera image, and the white cursor on its hand is part of the overlay.
    const bodyChangesMs = findChangesMs(shoulderCenter, 90);
    const cursorChangesMs = findChangesMs(hands.left.position, 200);
    for (const index of [0, 1, 2])
      expect(Math.abs(bodyChangesMs[index] - cursorChangesMs[index])).toBeLessThanOrEqual(100);

    await page.getByRole('button', { name: 'Share', exact: true }).last().click();
    await expect
      .poll(() => page.evaluate('sharedFiles'))
      .toEqual([
        {
          name: expect.stringMatching(/^hopcade-fruit-slice-.*\.mp4$/),
          type: 'video/mp4',
          size: readFileSync(videoPath).length,
        },
      ]);
  },
);

test('a video survives a reload, uploads, plays on a second device and is deleted everywhere', async ({
  page,
  account,
  openDevice,
}, testInfo) => {
  const remoteDirectory = join(MEDIA_DIRECTORY, account.uid);
  const rows = page.getByTestId('screen-Videos').getByTestId('video-row');
  await enableSimulator(page);
  await page.goto('/play/speed-skating');
  await getToggle(page).check();
  await recordSession(page);
  await page.goto('/play/rope');
  await expect(getToggle(page)).toBeChecked();
  await recordSession(page);

  await page.goto('/videos');
  await expect(rows).toContainText([/0:0\d.*Rope.*On this device/, /Speed Skating.*On this device/i]);
  await expect(rows.getByTestId('video-thumbnail')).toHaveCount(2);
  await setUploadBehavior(page, 'Slow');
  await pressButton(rows.last(), 'Upload');
  await expect(rows.last()).toContainText('Uploading');
  await page.reload();
  await expect(rows.last()).toContainText('Uploading');
  await setUploadBehavior(page, 'Refuse');
  await expect(rows.last()).toContainText('Upload failed');
  await checkScreen(page, 'videos');
  await setUploadBehavior(page, 'Succeed');
  await pressButton(rows.last(), 'Retry upload');
  await expect(rows.last()).toContainText('Uploaded');
  const [remoteName] = readdirSync(remoteDirectory);
  const serverVideos = getAdminFirestore().collection(`users/${account.uid}/videos`);
  await expect.poll(async () => (await serverVideos.get()).size).toBe(1);

  const secondDevice = await openDevice(account);
  await secondDevice.goto('/videos');
  await expect(secondDevice.getByTestId('video-row')).toHaveCount(1);
  await pressButton(secondDevice, /Uploaded/);
  await expect(secondDevice.locator('video')).toHaveJSProperty('videoWidth', 960);
  await checkScreen(secondDevice, 'video-player');
  const copyPath = await downloadFile(
    secondDevice.getByTestId('screen-Video'),
    'Save video',
    testInfo.outputPath('copy.mp4'),
  );
  expect(readFileSync(copyPath).equals(readFileSync(join(remoteDirectory, remoteName)))).toBe(true);
  await pressButton(secondDevice.getByTestId('screen-Video'), 'Delete video');
  await checkScreen(secondDevice, 'video-delete');
  await pressButton(secondDevice.getByRole('dialog'), 'Delete');
  await expect(secondDevice.getByText('No videos yet')).toBeVisible();
  await checkScreen(secondDevice, 'videos-empty');
  await expect.poll(() => readdirSync(remoteDirectory)).toEqual([]);
  await expect.poll(async () => (await serverVideos.get()).size).toBe(0);

  // The sync after this upload also brings the deletion.
  await pressButton(rows.first(), 'Upload');
  await expect(rows).toHaveText([/Rope.*Uploaded/]);
  await expect.poll(() => countStoredFiles(page)).toBe(2);
  await page.goto('/settings');
  await pressButton(page, /Delete account/);
  await pressButton(page, 'Delete forever');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await runScheduledJobs();
  expect(existsSync(remoteDirectory)).toBe(false);
});

test('low storage ends the recording but not the session, which is shared as a picture', async ({
  page,
  account: _account,
}, testInfo) => {
  await enableSimulator(page);
  await page.addInitScript(
    'if (navigator.storage) navigator.storage.estimate = async () => ({ quota: 1e9, usage: 801e6 })',
  );
  await page.goto('/play/rope');
  await getToggle(page).check();
  await advanceTime(page, 20, 'countdown');
  await advanceTime(page, 5, 'running');
  await expectPhase(page, 'running');
  await expect(getBadge(page)).toBeHidden();
  await checkScreen(page, 'video-low-storage');
  await playToResult(page);
  expect(await page.getByRole('button', { name: 'Share' }).isEnabled(), 'Share is enabled at once').toBe(
    true,
  );
  expect(await readResult(page, 'value')).toBeGreaterThan(50);
  await expect(page.getByText('less than 200 MB')).toBeAttached();
  await expect(page.getByRole('button', { name: 'Save video' })).toBeHidden();
  await page.getByText('less than 200 MB').scrollIntoViewIfNeeded();
  await checkScreen(page, 'video-stopped');

  const card = readFileSync(
    await downloadFile(page.getByTestId('activity-finished'), 'Share', testInfo.outputPath('card.png')),
  );
  expect([card.toString('latin1', 1, 4), card.readUInt32BE(16), card.readUInt32BE(20)]).toEqual([
    'PNG',
    1080,
    1350,
  ]);
});
