import { createAccount } from './support/accounts';
import { captureScreen } from './support/captureScreen';
import { expectAccessible } from './support/expectAccessible';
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
  await captureScreen(page, 'confirmation');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await submitPassword(page, account);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a screen that cannot be downloaded offline opens after reconnecting', async ({ page, account }) => {
  await page.goto('/');
  await expect(page.getByTestId('today-card')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'needs-connection');

  await page.context().setOffline(false);
  await expect(page.getByText(account.email)).toBeVisible();
});

test.describe('on a small Chinese phone', () => {
  test.use({ locale: 'zh-CN', viewport: { width: 360, height: 640 } });

  test('a linked screen leads back to the tabs', async ({ page, account }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
    await captureScreen(page, 'settings-chinese');
    await page.getByRole('button', { name: '返回' }).click();
    await expect(page.getByRole('progressbar', { name: '0/20 分钟' })).toBeVisible();
    await captureScreen(page, 'home-chinese');

    await page.getByRole('tab', { name: '我的' }).click();
    await expect(page.getByText(account.email)).toBeVisible();
    await expect(page).toHaveURL('/account');
    await expectAccessible(page);
  });
});
