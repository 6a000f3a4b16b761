import type { Page } from '@playwright/test';

import { createRandomEmail } from './accounts';

/** Signs up and completes Onboarding through the screens, as Mia, who weighs 65.5 kg. */
export async function signUp(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Password' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(createRandomEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await page.getByRole('button', { name: 'Sign up' }).click();

  await page.getByRole('textbox', { name: 'Nickname' }).fill('Mia');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1994');
  await page.getByRole('textbox', { name: 'Height' }).fill('168');
  await page.getByRole('textbox', { name: 'Weight' }).fill('65,5');
  await page.getByRole('button', { name: 'Continue' }).click();
}
