import { getAdminFirestore } from '@/dev/getAdminFirestore';

import { advanceTime, enableSimulator, playToResult, readResult, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

const CHOICES_BY_SECTION = {
  Body: ['Curvy', 'Bronze'],
  Hair: ['Ponytail', 'Ginger'],
  Clothes: ['Hoodie', 'Cyan'],
};

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });

test('edits the avatar, keeps it after a restart and wins a game of badminton', async ({ page, account }) => {
  await enableSimulator(page);
  await page.goto('/account');
  await pressButton(page, 'Avatar');
  for (const [section, choices] of Object.entries(CHOICES_BY_SECTION)) {
    await getRadio(page, section).click();
    for (const choice of choices) await getRadio(page, choice).click();
    await checkScreen(page, `avatar-${section.toLowerCase()}`);
  }
  const readPreview = () =>
    page
      .getByRole('img', { name: 'Preview of your avatar' })
      .locator('canvas')
      .evaluate((canvas) => canvas.toDataURL());
  await expect.poll(readPreview).not.toBe(await readPreview());

  await pressButton(page, 'Back');
  await pressButton(page.getByRole('dialog'), 'Keep editing');
  await pressButton(page, 'Save');
  await expect
    .poll(async () => (await getAdminFirestore().doc(`users/${account.uid}`).get()).get('avatar'))
    .toEqual({ body: 'curvy', skin: 'bronze', hair: 'ponytail-ginger', outfit: 'hoodie', color: 'cyan' });

  await page.goto('/');
  await page.getByTestId('tile-funSports').click();
  await pressButton(page, /Edit avatar/);
  for (const [section, choices] of Object.entries(CHOICES_BY_SECTION)) {
    await getRadio(page, section).click();
    for (const choice of choices) await expect(getRadio(page, choice)).toBeChecked();
  }
  await pressButton(page.getByTestId('screen-Avatar'), 'Back');

  const badmintonCard = page.getByTestId('fun-sport-badminton');
  await expect(badmintonCard).toContainText('Not played');
  await badmintonCard.click();
  await getRadio(page, 'Easy').click();
  await startSession(page);
  await advanceTime(page, 5);
  await checkScreen(page, 'badminton-session');
  await playToResult(page);
  const score = await readResult(page, 'value');
  expect(score).toBeGreaterThan(700);
  await expect(page.getByTestId('result-matchPoints')).toHaveText(/^7 : \d$/);
  await checkScreen(page, 'badminton-result');

  await pressButton(page, 'Again');
  await expect(page.getByText(`Best to beat: ${score.toLocaleString('en')}`)).toBeVisible();
  await checkScreen(page, 'badminton-setup');

  await page.goBack();
  await expect(badmintonCard).toContainText(`Best ${score.toLocaleString('en')} · Easy`);
  await checkScreen(page, 'fun-sports');
});
