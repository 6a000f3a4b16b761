import type { Locator, Page } from '@playwright/test';

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Opens the dev toolbar at the panel `title`, and returns the toolbar's dialog. */
export async function openDevPanel(page: Page, title: string): Promise<Locator> {
  await pressButton(page, 'Developer tools');
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: title }).click();
  return dialog;
}
