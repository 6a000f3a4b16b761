import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';

import { createAccount, signIn } from './support/accounts';
import {
  advanceTime,
  enableSimulator,
  playToResult,
  readResult,
  setBehavior,
  startSession,
} from './support/activity';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton, selectOption } from './support/controls';
import { addSyncedSessions } from './support/sessions';
import { expect, test } from './support/test';

async function readSharedText(page) {
  await pressButton(page, 'Share link');
  await expect(page.getByText('Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('two users become friends, play a record, answer a challenge and block', async ({
  page,
  openDevice,
}) => {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map((nickname, index) =>
      createAccount({ nickname, avatar: createSeededAvatar(index + 1), isHidden: true }),
    ),
  );
  await addSyncedSessions(ben, { count: 40, seed: 77 });
  await signIn(page, ana);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const friendPage = await openDevice(ben);
  await Promise.all([enableSimulator(page), enableSimulator(friendPage)]);
  let challengeValue;

  await test.step('a shared link sends a request, which the other side accepts', async () => {
    await page.goto('/account');
    await pressButton(page, 'Friends');
    const invitation = await readSharedText(page);
    await getField(page, 'Add a friend').fill('ABC');
    await pressButton(page, 'Add');
    await expect(page.getByText('This code has 8 letters and digits')).toBeVisible();
    await getField(page, 'Add a friend').fill(invitation);
    await pressButton(page, 'Add');
    await expect(page.getByText('That is your own code')).toBeVisible();
    await checkScreen(page, 'friends-empty');
    await pressButton(page, 'Back');

    await friendPage.goto(invitation.split('\n').at(-1));
    await expect(friendPage.getByText('Ana', { exact: true })).toBeVisible();
    await checkScreen(friendPage, 'friend-link');
    await pressButton(friendPage, 'Send request');
    await expect(friendPage.getByText('Request sent to Ana.')).toBeVisible();
    await pressButton(friendPage, 'Back');

    await page.getByRole('tab', { name: 'Compete' }).click();
    await selectOption(page, 'Leaderboard');
    await expect(page.getByText('You are hidden')).toBeVisible();
    await expect(page.getByText('Set your record')).toBeVisible();
    await checkScreen(page, 'leaderboard-hidden');
    await selectOption(page, 'PK');
    await pressButton(page, /PK history/);
    await expect(page.getByText('No matches yet')).toBeVisible();
    await checkScreen(page, 'pk-history-empty');
    await pressButton(page, 'Back');
    await pressButton(page, /Friends.*1 request/);
    await expect(page.getByTestId('incoming-row')).toContainText('Ben');
    await checkScreen(page, 'friends');
    await pressButton(page, 'Accept Ben');
    await expect(page.getByTestId('friends-row')).toContainText('Ben');
    await pressButton(page, 'Back');
  });

  await test.step("a PK against the friend's record survives a lost connection", async () => {
    await page.getByTestId('friends-record').click();
    await expect(page.getByTestId('pk-target')).toContainText('40');
    await checkScreen(page, 'pk-setup');
    await startSession(page);
    await advanceTime(page, 10);
    await checkScreen(page, 'pk-session');
    await page.context().setOffline(true);
    await playToResult(page);
    await expect(page.getByRole('heading', { name: 'You win!' })).toBeVisible();
    challengeValue = await readResult(page, 'value');
    await checkScreen(page, 'pk-result');
  });

  await test.step('Challenge friend waits for the connection, then sends', async () => {
    await pressButton(page, 'Challenge friend');
    await expect(page.getByRole('dialog').getByText('Needs connection')).toBeVisible();
    await page.context().setOffline(false);
    await pressButton(page, 'Send to Ben');
    await expect(page.getByText('Sent', { exact: true })).toBeVisible();
    await checkScreen(page, 'pk-challenge');
    await pressButton(page.getByRole('dialog'), 'Close');
    await pressButton(page, 'Close');
  });

  await test.step('the friend accepts and loses, and both histories show it', async () => {
    await friendPage.getByRole('tab', { name: 'Compete' }).click();
    await expect(friendPage.getByTestId('challenge-row')).toContainText(`${challengeValue} jumps`);
    await expect(friendPage.getByTestId('own-record')).toContainText('40');
    await checkScreen(friendPage, 'pk');
    await pressButton(friendPage, 'Accept');
    await startSession(friendPage);
    await advanceTime(friendPage, 5);
    await setBehavior(friendPage, 'standing');
    await playToResult(friendPage);
    await expect(friendPage.getByRole('heading', { name: 'You lost' })).toBeVisible();
    expect(await readResult(friendPage, 'rival')).toBe(challengeValue);
    await pressButton(friendPage, 'Close');
    await expect(friendPage.getByText('0 won · 1 lost')).toBeVisible();
    await expect(friendPage.getByTestId('challenge-row')).toHaveCount(0);

    await pressButton(page, /PK history/);
    await expect(page.getByTestId('total-win')).toHaveText('2');
    await expect(page.getByTestId('match-row').last()).toContainText(`${challengeValue} : 40`);
    await checkScreen(page, 'pk-history');
  });

  await test.step("a block closes the friend's record", async () => {
    await pressButton(friendPage, 'Friends');
    await pressButton(friendPage, 'Options for Ana');
    await pressButton(friendPage, 'Block');
    await pressButton(friendPage.getByRole('dialog', { name: 'Block Ana?' }), 'Block');
    await expect(friendPage.getByTestId('blocked-row')).toContainText('Ana');
    await pressButton(page, 'Back');
    await expect(page.getByText('No friend has a record here yet')).toBeVisible();
  });
});
