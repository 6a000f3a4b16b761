import { enableSimulator, expectPhase, playToResult, readResult, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { SCREEN_SIZES } from './support/games';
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
  await expectPhase(page, 'setup');
  await page.setViewportSize(SCREEN_SIZES.landscape);
  await checkScreen(page, 'sports-show-setup');
  await startSession(page);
  await playToResult(page);
  const score = await readResult(page, 'value');

  await page.setViewportSize(SCREEN_SIZES.portrait);
  await page.goBack();
  await expect(card).toContainText(`Best ${score.toLocaleString('en')}`);
  await expect(card).toContainText(/\d goals/);
  await checkScreen(page, 'sports-show');
  await page.getByTestId('sports-show-golf').scrollIntoViewIfNeeded();
  await checkScreen(page, 'sports-show-end');
});
