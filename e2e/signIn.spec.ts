import { randomInt } from 'node:crypto';

import { fetchInboxMessages } from '@/dev/inbox/fetchInboxMessages';
import { callAuthApi, fetchPasswordResetCode } from '@/dev/testing/httpClient';

import { createAccount, createRandomEmail } from './support/accounts';
import { checkScreen } from './support/checkScreen';
import { getField, openDevPanel, pressButton } from './support/controls';
import { expect, test } from './support/test';

const expectScreen = (page, name) => expect(page.getByTestId(`screen-${name}`)).toBeVisible();
const fetchCode = async (target) => (await fetchInboxMessages()).find(({ to }) => to === target).code;

test('an e-mailed code opens the existing account after a typo, an outage and a wrong code', async ({
  page,
  context,
}) => {
  const { email } = await createAccount();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await checkScreen(page, 'sign-in');

  await getField(page, 'E-mail or phone number').fill('player@example');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter a full e-mail address');

  await getField(page, 'E-mail or phone number').fill(` ${email.toUpperCase()} `);
  await context.setOffline(true);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
  await context.setOffline(false);
  await pressButton(page, 'Send code');
  await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();

  const code = await fetchCode(email);
  await getField(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await checkScreen(page, 'sign-in-code');

  await page.clock.setFixedTime(Date.now() + 61_000);
  await expect(page.getByRole('button', { name: 'Send a new code' })).toBeEnabled();

  // A phone's browser may reload the page while its user reads the e-mail.
  await page.reload();
  await getField(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectScreen(page, 'Home');
});

test('a phone number typed without its country code creates an account', async ({ page }) => {
  const lineNumber = randomInt(1000, 10_000);
  await page.goto('/');
  await getField(page, 'E-mail or phone number').fill(`(202) 555-${lineNumber}`);
  await page.keyboard.press('Enter');
  await expect(page.getByText(`+1 202 555 ${lineNumber}`)).toBeVisible();

  const code = await fetchCode(`+1202555${lineNumber}`);
  await openDevPanel(page, 'Sign-in');
  await expect(page.getByRole('dialog')).toContainText(code);
  await checkScreen(page, 'dev-sign-in');
  await page.getByRole('dialog').getByRole('button', { name: code }).click();

  await getField(page, 'Code').fill(code);
  await expectScreen(page, 'Onboarding');
});

test('a user signs up with a password, forgets it and resets it on another device', async ({
  page,
  openDevice,
}) => {
  const email = createRandomEmail();
  await page.goto('/');
  await getField(page, 'E-mail or phone number').fill(email);
  await page.getByRole('radio', { name: 'Password' }).click();
  await pressButton(page, 'Create account');
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
  await expect(getField(page, 'E-mail')).toHaveValue(email);
  await getField(page, 'Password').fill('short');
  await pressButton(page, 'Sign up');
  await expect(page.getByRole('alert')).toContainText('Use 8 to 128 characters');
  await checkScreen(page, 'sign-up');
  await getField(page, 'Password').fill('first password');
  await pressButton(page, 'Sign up');
  await expectScreen(page, 'Onboarding');

  const secondPage = await openDevice();
  await secondPage.goto('/');
  await secondPage.getByRole('radio', { name: 'Password' }).click();
  await getField(secondPage, 'E-mail').fill(email.toUpperCase());
  await getField(secondPage, 'Password').fill('second password');
  await pressButton(secondPage, 'Sign in');
  await expect(secondPage.getByRole('alert')).toContainText('The e-mail or password is not right');
  await checkScreen(secondPage, 'sign-in-password');

  await pressButton(secondPage, 'Forgot password?');
  await pressButton(secondPage, 'Send link');
  await expect(secondPage.getByText(`If ${email} has an account`)).toBeVisible();
  await checkScreen(secondPage, 'reset-password');
  await callAuthApi('resetPassword', {
    oobCode: await fetchPasswordResetCode(email),
    newPassword: 'second password',
  });
  await pressButton(secondPage, 'Back');
  await pressButton(secondPage, 'Sign in');
  await expectScreen(secondPage, 'Onboarding');
});

test('Google and Apple credentials sign in', async ({ openDevice }) => {
  for (const providerName of ['Google', 'Apple']) {
    const page = await openDevice();
    await page.goto('/');
    await pressButton(page, `Continue with ${providerName}`);
    await expect(page.getByTestId(/^screen-(Onboarding|Home)$/)).toBeVisible();
  }
});
