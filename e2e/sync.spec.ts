import { PORTS } from '@/dev/ports';

import { createAccount } from './support/accounts';
import { enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton } from './support/controls';
import { countServerSessions } from './support/sessions';
import { expect, test } from './support/test';

const EMPTY_MESSAGE = 'No sessions yet — try Rope';
const isDataServer = (url) => [PORTS.functions, PORTS.firestore].includes(Number(url.port));
const getSessionRow = (page, screenName = 'Home') =>
  page.getByTestId(`screen-${screenName}`).getByTestId('session-row');

function returnToForeground(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

async function playRope(page, disconnect) {
  await enableSimulator(page);
  await page.goto('/health');
  await expect(page.getByTestId('period-total')).toHaveText('0 min');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('tile-rope').click();
  await startSession(page);
  await setBehavior(page, { movement: 'rope', loopCount: 50 });
  await disconnect();
  await playToResult(page);
  await pressButton(page, 'Close');
}

async function changeAccount(page, { email, password }, expectedWarning) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, /Settings/);
  await pressButton(page, /Sign out/);
  await expect(page.getByRole('dialog')).toContainText(expectedWarning);
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await page.getByRole('radio', { name: 'Password' }).click();
  await page.context().unroute(isDataServer);
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await pressButton(page, 'Sign in');
}

test(
  'a session finished offline syncs on reconnection, and a second device shows and deletes it',
  { tag: '@acceptance-04' },
  async ({ page, context, account, openDevice }) => {
    await playRope(page, () => context.setOffline(true));
    await expect(getSessionRow(page)).toContainText(/50 jumps.*Waiting to sync/);
    await getSessionRow(page).scrollIntoViewIfNeeded();
    await checkScreen(page, 'home-unsynced');
    await page.getByRole('tab', { name: 'Health' }).click();
    await expect(page.getByTestId('period-total')).toHaveText('1 min');
    await expect(getSessionRow(page, 'Health')).toContainText(/50 jumps.*Waiting to sync/);
    expect(await countServerSessions(account)).toBe(0);

    await context.setOffline(false);
    await expect(getSessionRow(page, 'Health')).toContainText('Synced', { timeout: 30_000 });
    expect(await countServerSessions(account)).toBe(1);

    const secondDevice = await openDevice(account);
    await secondDevice.route(isDataServer, (route) => route.abort());
    await secondDevice.goto('/');
    await expect(secondDevice.getByText('Connect once to load your profile')).toBeVisible();
    await checkScreen(secondDevice, 'new-device-offline');
    await secondDevice.unroute(isDataServer);
    await returnToForeground(secondDevice);
    await expect(getSessionRow(secondDevice)).toContainText(/50 jumps.*Synced/);
    await getSessionRow(secondDevice).click();
    await expect(secondDevice.getByText('Personal best')).toBeVisible();
    await expect(secondDevice.getByTestId('result-time')).toHaveText('1:00');
    await checkScreen(secondDevice, 'session-detail');
    await pressButton(secondDevice, 'Delete session');
    await pressButton(secondDevice.getByRole('dialog'), 'Delete');
    await expect(secondDevice.getByText(EMPTY_MESSAGE)).toBeVisible();
    await expect.poll(() => countServerSessions(account)).toBe(0);

    await returnToForeground(page);
    await expect(page.getByTestId('screen-Health').getByText(EMPTY_MESSAGE)).toBeVisible();
  },
);

test('an unsynced session survives a restart and another account, which never sees it', async ({
  page,
  context,
  account,
}) => {
  const otherAccount = await createAccount({ nickname: 'Other' });
  await playRope(page, () => context.route(isDataServer, (route) => route.abort()));

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Hopcade is open in another tab')).toBeVisible();
  await checkScreen(secondTab, 'second-tab');
  await page.close();
  await pressButton(secondTab, 'Try again');
  await expect(getSessionRow(secondTab)).toContainText('Waiting to sync');

  await changeAccount(secondTab, otherAccount, 'not backed up yet');
  await expect(secondTab.getByText(EMPTY_MESSAGE)).toBeVisible();
  await changeAccount(secondTab, account, 'Your history is backed up');
  await expect(getSessionRow(secondTab)).toContainText(/50 jumps.*Synced/);
  expect([await countServerSessions(account), await countServerSessions(otherAccount)]).toEqual([1, 0]);
});
