import { CAMERA_GAME_IDS, FUN_SPORT_IDS, SPORTS_SHOW_IDS } from '@/core/activities/ids';

import { advanceTime, enableSimulator, playToResult, readResult, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { openGame, SCREEN_SIZES } from './support/games';
import { expect, test } from './support/test';

function countSceneColors(page) {
  return page
    .getByTestId('scene')
    .locator('canvas')
    .evaluate((canvas) => {
      const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
      return new Set(new Uint32Array(data.buffer)).size;
    });
}

for (const [collection, gameIds] of Object.entries({
  'camera game': CAMERA_GAME_IDS,
  'Fun Sport': FUN_SPORT_IDS,
  'Sports Show event': SPORTS_SHOW_IDS,
})) {
  test(`plays each ${collection} from Home to Result`, async ({ page, account: _account }) => {
    await enableSimulator(page);
    await page.goto('/');
    for (const gameId of gameIds) {
      await test.step(gameId, async () => {
        await openGame(page, gameId);
        await startSession(page);
        await advanceTime(page, 21);
        await expect.poll(() => countSceneColors(page)).toBeGreaterThan(200);
        await checkScreen(page, `game-${gameId}`);
        await playToResult(page);
        expect(await readResult(page, 'value')).toBeGreaterThan(0);
        await checkScreen(page, `result-${gameId}`);
        await page.getByRole('button', { name: 'Close' }).click();
        await page.setViewportSize(SCREEN_SIZES.portrait);
        if (gameIds !== CAMERA_GAME_IDS || gameId === 'party')
          await page.getByRole('button', { name: 'Back' }).click();
      });
    }
  });
}
