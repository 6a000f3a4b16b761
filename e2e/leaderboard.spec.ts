import { randomUUID } from 'node:crypto';

import { createAccount, signIn } from './support/accounts';
import { enableSimulator } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton, selectOption } from './support/controls';
import { addSyncedSessions } from './support/sessions';
import { expect, test } from './support/test';

test('the leaderboard pins the own rank, recovers from outages, starts a PK and honours hiding', async ({
  page,
  openDevice,
}) => {
  const nickname = `Ace ${randomUUID().slice(0, 6)}`;
  const [viewer, leader] = await Promise.all([createAccount(), createAccount({ nickname })]);
  await addSyncedSessions(viewer, { count: 42 });
  await addSyncedSessions(
    leader,
    { count: 355 },
    { activity: 'golf', mode: 'course', target: 0, rulesVersion: 99 },
  );
  await signIn(page, viewer);
  await enableSimulator(page);
  await page.clock.install();
  await page.goto('/compete?segment=leaderboard');
  const ownRow = page.getByTestId('own-rank-row');
  const leaderRow = page.getByTestId('player-row').filter({ hasText: nickname });
  const friendsFilter = page.getByRole('checkbox', { name: 'Friends' });
  const offlineTitle = page.getByText('Needs connection', { exact: true });

  await selectOption(page, 'All time');
  await expect(leaderRow.getByTestId('player-rank')).toHaveText('1');
  await expect(ownRow.getByTestId('player-value')).toHaveText('42');
  await expect(ownRow).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'leaderboard');

  await test.step('a lost connection recovers by itself', async () => {
    await page.context().setOffline(true);
    await friendsFilter.click();
    await expect(offlineTitle).toBeVisible();
    await checkScreen(page, 'leaderboard-offline');
    await page.context().setOffline(false);
    await expect(ownRow.getByTestId('player-rank')).toHaveText('1');
    await expect(page.getByTestId('player-row')).toHaveCount(1);
  });

  await test.step('a silent server times out, and recovers by itself', async () => {
    const stalledRequest = page.waitForRequest('**/getLeaderboard');
    await page.route('**/getLeaderboard', () => undefined);
    await pressButton(page, 'Activity: Rope · 60 s');
    await selectOption(page, 'Golf');
    await stalledRequest;
    await page.clock.fastForward(10_000);
    await expect(offlineTitle).toBeVisible();
    await page.unroute('**/getLeaderboard');
    await page.clock.fastForward(4000);
    await expect(page.getByText('No results yet')).toBeVisible();
    await checkScreen(page, 'leaderboard-empty');
  });

  await test.step('a record of other rules is refused', async () => {
    await friendsFilter.click();
    await leaderRow.click();
    await pressButton(page, 'Beat this record');
    await expect(page.getByText('Update Hopcade to play this')).toBeVisible();
    await checkScreen(page, 'pk-refusal');
    await pressButton(page, 'Back');
  });

  await test.step('a row opens a PK against its record', async () => {
    await pressButton(page, 'Activity: Golf');
    await checkScreen(page, 'leaderboard-activities');
    await selectOption(page, 'Rope · 60 s');
    await leaderRow.click();
    await checkScreen(page, 'leaderboard-record');
    await pressButton(page, 'Beat this record');
    await expect(page.getByTestId('pk-target')).toContainText('355');
  });

  await test.step('hiding in Settings removes an existing entry', async () => {
    const leaderPage = await openDevice(leader);
    await leaderPage.goto('/settings');
    const visibilityResponse = leaderPage.waitForResponse('**/syncBoardVisibility');
    await leaderPage.getByRole('switch', { name: /Hide from public boards/ }).click();
    await visibilityResponse;
    await pressButton(page, 'Back');
    await expect(ownRow).toBeVisible();
    await expect(leaderRow).toHaveCount(0);
  });
});
