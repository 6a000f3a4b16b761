import { getChromiumLaunchOptions } from '@/scripts/chromium';

import { expect, test as base } from './support/test';
import { createVideoCameraArguments } from './support/videoCamera';
import { decodeVideoFile, downloadFile } from './support/videos';

/** Grey, with a blue patch on the left of the unmirrored image. */
const CAMERA_IMAGE = 'color=gray:s=304x540:r=30:d=0.2,drawbox=x=0:y=330:w=80:h=80:c=blue:t=fill';

const test = base.extend({
  permissions: [['camera', 'microphone'], { scope: 'test' }],
  async launchOptions({ browserName: _browserName }, provide) {
    const cameraArguments = createVideoCameraArguments(['-f', 'lavfi', '-i', CAMERA_IMAGE], 'y4m');
    await provide(getChromiumLaunchOptions(cameraArguments));
  },
});

/** Plays for 5 s with a strawberry that hangs in the centre, and pauses for 2 s halfway. */
async function playWithHangingFruit() {
  const { session, dispatchInput } = (await loadSimulator()).getController();
  const waitUntil = async (isDone) => {
    while (!isDone()) await new Promise((resolve) => setTimeout(resolve, 10));
  };
  const flight = { startX: 270, endX: 270, baseY: 480, apexY: 480, durationMs: 2e9, ageMs: 1e9 };
  session.state.fields[0].projectiles.push({
    kind: 'strawberry',
    radius: 90,
    launchTimeMs: 0,
    lastCutMs: -1e9,
    remainingCutCount: 1,
    ...flight,
  });
  session.players[0].count = 1;
  dispatchInput({ type: 'start', countdownMs: 2000 });
  await waitUntil(() => session.elapsedMs >= 2500);
  dispatchInput({ type: 'pause', reason: 'user' });
  const pauseEndMs = session.clockMs + 1500;
  await waitUntil(() => session.clockMs >= pauseEndMs);
  dispatchInput({ type: 'resume' });
  session.countdownRemainingMs = 500;
  await waitUntil(() => session.elapsedMs >= 5000);
  dispatchInput({ type: 'finish' });
  return session.elapsedMs / 1000;
}

test(
  'records the mirrored camera, the fruit and sound, without the pause',
  { tag: '@acceptance-10' },
  async ({ page, account: _account }, testInfo) => {
    await page.goto('/play/fruit-slice');
    await page.getByRole('switch', { name: 'Record video' }).check();
    await expect(page.getByRole('progressbar')).toBeHidden();
    const activeDurationSec = await page.evaluate(playWithHangingFruit);

    const video = decodeVideoFile(
      await downloadFile(
        page.getByTestId('activity-finished'),
        'Save video',
        testInfo.outputPath('video.mp4'),
      ),
    );
    expect(video.formatName).toContain('mp4');
    expect(video.streams.map((stream) => stream.codec_type).sort()).toEqual(['audio', 'video']);
    expect(video.streams).toContainEqual(
      expect.objectContaining({ codec_name: 'h264', width: 540, height: 960 }),
    );
    expect(Math.abs(video.durationSec - activeDurationSec)).toBeLessThan(1);
    for (const { getColor } of video.frames) {
      const [red, green, blue] = getColor(270, 480);
      expect(red - Math.max(green, blue), 'the fruit is red').toBeGreaterThan(100);
      expect(
        Math.max(...getColor(60, 660).map((value) => Math.abs(value - 128))),
        'the camera is grey',
      ).toBeLessThan(16);
      expect(getColor(480, 660)[2] - getColor(480, 660)[0], 'the blue patch is mirrored').toBeGreaterThan(
        150,
      );
      expect(Math.min(...getColor(496, 36), ...getColor(44, 36)), 'no badge or button').toBeGreaterThan(110);
    }
  },
);
