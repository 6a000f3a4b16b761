import { expectPhase, readResult } from '../support/activity';
import { pressButton } from '../support/controls';
import { SCREEN_SIZES } from '../support/games';
import { expect } from '../support/test';
import { createClipTest } from './createClipTest';

const test = createClipTest('sit-up-3.mp4');

test('a workout starts from the lying position and counts 3 sit-ups', async ({ page, account: _account }) => {
  await page.setViewportSize(SCREEN_SIZES.landscape);
  await page.goto('/moves/sit-up');
  await page.getByRole('radio', { name: '45 s' }).click();
  await pressButton(page, 'Start');
  await expectPhase(page, 'running');
  await expect(page.getByTestId('result-time')).toHaveText('0:45', { timeout: 70_000 });
  expect(await readResult(page, 'value')).toBe(3);
});
