import { advanceTime, enableSimulator, setBehavior } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

/** Returns the half of the canvas that holds the yellow ring of a raised hand. */
function findRingSide(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  const pixelIndex = new Uint32Array(data.buffer).indexOf(0xff15ccfa);
  if (pixelIndex < 0) return null;
  return pixelIndex % canvas.width < canvas.width / 2 ? 'Left' : 'Right';
}

test('Camera check shows the pose rate, the latency and the raised hand, mirrored', async ({
  page,
  account: _account,
}) => {
  await enableSimulator(page);
  await page.goto('/settings');
  await pressButton(page, 'Camera check');
  await expect(page.getByTestId('raised-hand')).toHaveText('Step into view');
  await checkScreen(page, 'camera-check-empty');

  for (const [behavior, side] of [
    ['pointRight', 'Left'],
    ['pointLeft', 'Right'],
  ]) {
    await setBehavior(page, behavior);
    await advanceTime(page, 3);
    await expect(page.getByTestId('raised-hand')).toHaveText(`${side} hand raised`);
    await expect
      .poll(() => page.getByTestId('skeleton-preview').locator('canvas').evaluate(findRingSide))
      .toBe(side);
  }
  await expect(page.getByTestId('pose-rate')).toHaveText('30 per sec');
  await expect(page.getByTestId('pose-latency')).toHaveText('0 ms');
  await checkScreen(page, 'camera-check');
});
