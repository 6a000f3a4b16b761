import { createAccount } from './support/accounts';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton } from './support/controls';
import { expect, test } from './support/test';

async function submitPassword(page, { email, password }) {
  await page.getByRole('radio', { name: 'Password' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

test('a link opened while signed out is followed once, after sign-in', async ({ page }) => {
  const account = await createAccount();
  await page.goto('/settings');
  await submitPassword(page, account);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page).toHaveURL('/settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await checkScreen(page, 'confirmation');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitPassword(page, account);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a link that repeats a parameter uses its last value', async ({ page }) => {
  await page.goto('/reset-password?email=first%40example.com&email=last%2Btag%40example.com');
  await expect(getField(page, 'E-mail')).toHaveValue('last+tag@example.com');
});

test('a screen that cannot be downloaded offline opens after reconnecting', async ({ page, account }) => {
  await page.goto('/');
  await expect(page.getByTestId('today-card')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await checkScreen(page, 'needs-connection');

  await page.context().setOffline(false);
  await expect(page.getByText(account.email)).toBeVisible();
});

test('double clicks, browser navigation and a late reply lose nothing and leave no dialog open', async ({
  page,
  account: _account,
}) => {
  const modals = page.locator('[aria-modal]');
  await page.goto('/compete?segment=arena');

  await test.step('a late reply to a join opens no room', async () => {
    const joinRoute = new Promise((resolve) => page.route('**/joinArenaRoom', resolve));
    await getField(page, 'Room code').fill('ABCDEF');
    await pressButton(page, 'Join');
    const busyButton = page.locator('[aria-label="Join"][aria-busy="true"]');
    await expect(busyButton).toHaveCount(1);
    await page.getByRole('tab', { name: 'Account' }).click();
    await (await joinRoute).fulfill({ json: { result: { code: 'ABCDEF' } } });
    await expect(busyButton).toHaveCount(0);
    await expect(page).toHaveURL('/account');
  });

  await test.step('a confirmation outlasts a double click, but not its screen', async () => {
    await pressButton(page, 'Settings');
    await page.getByRole('button', { name: 'Delete account' }).dblclick();
    await expect(page.getByRole('dialog')).toContainText('Delete your account?');
    await page.goBack();
    await expect(modals).toHaveCount(0);
  });

  await test.step('a sheet closes with its tab', async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(page).toHaveURL('/');
    await page.getByRole('tab', { name: 'Health' }).click();
    await pressButton(page, 'Add meal');
    await expect(modals).toHaveCount(1);
    await page.goBack();
    await expect(page.getByTestId('today-card')).toBeVisible();
    await expect(modals).toHaveCount(0);
  });

  await test.step('a reload and the back button ask before they discard typed text', async () => {
    await page.getByRole('tab', { name: 'Health' }).click();
    await pressButton(page, 'Diet log');
    await pressButton(page.getByTestId('screen-Diet'), 'Add meal');
    await getField(page, 'Meal').fill('Noodles');
    await page.evaluate(() => history.back());
    await pressButton(page, 'Keep editing');
    await Promise.all([
      page.waitForEvent('dialog').then((dialog) => dialog.dismiss()),
      page.evaluate(() => location.reload()),
    ]);
    await expect(getField(page, 'Meal')).toHaveValue('Noodles');
  });
});

test.describe('on a small Chinese phone', () => {
  test.use({ locale: 'zh-CN', viewport: { width: 360, height: 640 } });

  test('a linked screen leads back to the tabs', async ({ page, account }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
    await checkScreen(page, 'settings-chinese');
    await page.getByRole('button', { name: '返回' }).click();
    await expect(page.getByRole('progressbar', { name: '0/20 分钟' })).toBeVisible();
    await checkScreen(page, 'home-chinese');

    await page.getByRole('tab', { name: '我的' }).click();
    await expect(page.getByText(account.email)).toBeVisible();
    await expect(page).toHaveURL('/account');
    await checkScreen(page, 'account-chinese');
  });
});
