import { expectPhase, readResult } from '../support/activity';
import { signUp } from '../support/signUp';
import { expect } from '../support/test';
import { createClipTest } from './createClipTest';

const test = createClipTest('rope-54.mp4');

test('a new user skips 54 times in front of the camera', async ({ page }) => {
  await signUp(page);
  await page.getByTestId('tile-rope').click();
  await expectPhase(page, 'running');
  await expect(page.getByTestId('result-time')).toHaveText('1:00', { timeout: 90_000 });
  const count = await readResult(page, 'value');
  console.log(`Counted ${count} of 54 jumps`);
  expect(Math.abs(count - 54)).toBeLessThanOrEqual(2);
  expect(await readResult(page, 'calories')).toBe(12);
});
