import { enableSimulator, playToResult, readResult, startSession } from './support/activity';
import { captureScreen } from './support/captureScreen';
import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/test';

test('groups the events and shows the best result after a penalty shoot-out', async ({
  page,
  account: _account,
}) => {
  await enableSimulator(page);
  await page.goto('/sports-show');
  const screen = page.getByTestId('screen-SportsShow');
  const card = page.getByTestId('sports-show-penalty-kick');
  await expect(screen.getByRole('heading')).toHaveText(['Sports Show', 'Ball', 'Ice', 'Water', 'Golf']);
  await expect(screen.getByRole('button', { name: /Edit avatar/ })).toBeVisible();
  await expect(card).toContainText('Not played');

  await card.click();
  await startSession(page);
  await playToResult(page);
  const score = await readResult(page, 'value');

  await page.goBack();
  await expect(card).toContainText(`Best ${score.toLocaleString('en')}`);
  await expect(card).toContainText(/\d goals/);
  await expectAccessible(page);
  await captureScreen(page, 'sports-show');
  await page.getByTestId('sports-show-golf').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sports-show-end');
});
