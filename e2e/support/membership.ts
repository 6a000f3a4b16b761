import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';

/** Buys the selected product on the open Membership screen, and waits until the server has confirmed it. */
export async function buyMembership(page: Page): Promise<void> {
  const screen = page.getByTestId('screen-Membership');
  await pressButton(screen, /^Subscribe/);
  await expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeHidden();
}
