import { checkScreen } from './support/checkScreen';
import { signUp } from './support/signUp';
import { expect, test } from './support/test';

test('a new account opens on an empty Home', { tag: '@acceptance-01' }, async ({ page }) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await signUp(page);

  await expect(page.getByRole('progressbar', { name: '0/20 min' })).toContainText('0/20');
  await expect(page.getByTestId('today-card')).toContainText('0 kcal');
  await expect(page.getByText('No sessions yet — try Rope')).toBeVisible();
  await expect(page.getByText('Level 1')).toBeVisible();
  expect(requestedUrls.filter((url) => /canvaskit|litert|\.tflite/.test(url))).toEqual([]);
  await checkScreen(page, 'home-empty');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByText('Mia', { exact: true })).toBeVisible();
  await checkScreen(page, 'account');
});

test('Home and its first sync load neither the other screens nor the Firestore client', async ({
  page,
  account: _account,
}) => {
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');

  await expect(page.getByText('No sessions yet — try Rope')).toBeVisible();
  expect(requestedUrls).toContainEqual(expect.stringContaining('/downloadChanges'));
  expect(requestedUrls.filter((url) => /profileDocument|signedInScreens/.test(url))).toEqual([]);
});
