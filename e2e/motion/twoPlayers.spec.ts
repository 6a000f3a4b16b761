import { expectPhase, readResult } from '../support/activity';
import { SCREEN_SIZES } from '../support/games';
import { expect } from '../support/test';
import { createClipTest } from './createClipTest';

const test = createClipTest('two-players-13-20.mp4');

test('counts two players separately, and pauses when one leaves', async ({ page, account: _account }) => {
  await page.setViewportSize(SCREEN_SIZES.landscape);
  await page.goto('/play/rope');
  await page.getByRole('radio', { name: '2 versus' }).click();
  // The reload restarts the clip, now with two players from its first frame.
  await page.reload();
  await expectPhase(page, 'running');
  await expect(page.getByTestId('activity-paused')).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Finish' }).click();
  const [hostCount, guestCount] = [await readResult(page, 'player-0'), await readResult(page, 'player-1')];
  console.log(`Counted ${hostCount} of 20 and ${guestCount} of 13 jumps`);
  expect(Math.abs(hostCount - 20)).toBeLessThanOrEqual(2);
  expect(Math.abs(guestCount - 13)).toBeLessThanOrEqual(2);
});
