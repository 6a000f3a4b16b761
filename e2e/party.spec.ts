import { formatRecordId } from '@/core/competition/pk';

import {
  advanceTime,
  enableSimulator,
  expectPhase,
  playToResult,
  setBehavior,
  startSession,
} from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { SCREEN_SIZES } from './support/games';
import { addSyncedSessions } from './support/sessions';
import { expect, test } from './support/test';

const getUnlockedStages = (page) => page.getByTestId('party-stage').filter({ hasNotText: 'Locked' });

test('wins Party stars, unlocks stages and shows the crown on a second device', async ({
  page,
  account,
  openDevice,
}) => {
  const result = page.getByTestId('party-result');
  await enableSimulator(page);

  await test.step('a link does not open a locked stage', async () => {
    await page.goto('/party/1-2');
    await expect(page.getByText('This stage is locked')).toBeVisible();
    await checkScreen(page, 'party-locked');
    await pressButton(page, 'Show stages');
    await expect(getUnlockedStages(page)).toHaveCount(1);
    await expect(page.getByTestId('party-stage').nth(1)).toBeDisabled();
    await checkScreen(page, 'party-stages');
  });

  await test.step('standing still unlocks nothing', async () => {
    await getUnlockedStages(page).click();
    await startSession(page);
    await setBehavior(page, 'standing');
    await playToResult(page);
    await expect(result.getByRole('img', { name: '0 of 3 stars' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next stage' })).toBeHidden();
    await checkScreen(page, 'party-failed');
    await setBehavior(page, 'skilled');
    await pressButton(page, 'Again');
  });

  await test.step('three stars on each stage of a tier win the crown', async () => {
    for (const nextTrack of ['Sneaker Funk', 'Lantern Night', 'Glitter Floor', 'Midnight Swing']) {
      await startSession(page);
      await playToResult(page);
      await expect(result.getByRole('img', { name: '3 of 3 stars' })).toBeVisible();
      await expect(result).toContainText(`Unlocked: ${nextTrack}`);
      const crownCard = page.getByTestId('activity-finished').getByText('The crown is yours!');
      await expect(crownCard).toBeVisible({ visible: nextTrack === 'Midnight Swing' });
      if (nextTrack === 'Midnight Swing') await checkScreen(page, 'party-result');
      await pressButton(page, 'Next stage');
    }
    await expectPhase(page, 'setup');
    await expect(page.getByRole('heading', { name: 'Midnight Swing' })).toBeVisible();
    await checkScreen(page, 'party-setup');
    await page.getByRole('radio', { name: '2 together' }).click();
    await page.setViewportSize(SCREEN_SIZES.landscape);
    await startSession(page);
    await advanceTime(page, 24.4);
    await checkScreen(page, 'party-two-players');
  });

  await test.step('a second device downloads the progress', async () => {
    const secondPage = await openDevice(account);
    await secondPage.goto('/');
    await expect(secondPage.getByTestId('tile-party')).toContainText('12 stars');
    await secondPage.getByTestId('tile-party').click();
    await expect(secondPage.getByText('The crown is yours!')).toBeVisible();
    await expect(getUnlockedStages(secondPage)).toHaveCount(5);
    await checkScreen(secondPage, 'party-stages-crowned');
  });
});

test('a PK in Party wins the stars of its stage', async ({ page, account }) => {
  const [session] = await addSyncedSessions(account, {
    activity: 'party',
    mode: 'course',
    target: 0,
    variant: '1-1',
    count: 5,
  });
  await enableSimulator(page);
  await page.goto(`/pk/${formatRecordId({ userId: account.uid, sessionId: session.id })}`);
  await startSession(page);
  await playToResult(page);
  await expect(page.getByTestId('party-result').getByRole('img', { name: '3 of 3 stars' })).toBeVisible();
  await checkScreen(page, 'party-pk-result');
  await pressButton(page, 'Close');
  await expect(page.getByTestId('tile-party')).toContainText('3 stars');
});
