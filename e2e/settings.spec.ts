import { readFile } from 'node:fs/promises';

import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { callAuthApi, signInWithClaims } from '@/dev/testing/httpClient';
import { getUserReference } from '@/functions/userDocuments';

import { createAccount, signIn } from './support/accounts';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton, selectOption } from './support/controls';
import { expect, test } from './support/test';

/** Searches the bytes of every file in the origin's private file system, where SQLite keeps its databases. */
function isTextStored(page, text) {
  return page.evaluate(async (searchedText) => {
    async function searchDirectory(directory) {
      for await (const entry of directory.values()) {
        const isFound =
          entry.kind === 'directory'
            ? await searchDirectory(entry)
            : (await (await entry.getFile()).text()).includes(searchedText);
        if (isFound) return true;
      }
      return false;
    }
    return searchDirectory(await navigator.storage.getDirectory());
  }, text);
}

/** Reading a file fails while SQLite writes to it, so the whole check is retried. */
const expectTextStored = (page, text, isStored) =>
  expect(async () => expect(await isTextStored(page, text)).toBe(isStored)).toPass({ timeout: 30_000 });

async function linkApple({ uid, email, password }) {
  const { idToken } = await callAuthApi('signInWithPassword', { email, password });
  await signInWithClaims('apple.com', { sub: uid }, idToken);
}

test('a child is onboarded in pounds, changes settings and exports the result', async ({
  page,
  context,
  account,
}) => {
  const userReference = getUserReference(getAdminFirestore(), account.uid);
  const readServerProfile = async () => (await userReference.get()).data();
  await userReference.delete();
  await page.goto('/');
  await getField(page, 'Weight').fill('65,5,1');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText([
    'Use 2 to 20 characters.',
    'Choose one.',
    'Enter a number.',
    'Enter a number.',
    'Use only one decimal point or comma.',
  ]);
  await checkScreen(page, 'onboarding-errors');

  await getField(page, 'Nickname').fill('  小明 ');
  await selectOption(page, 'Male');
  await getField(page, 'Birth year').fill(String(new Date().getFullYear() - 16));
  await pressButton(page, /School grade/);
  await selectOption(page, 'Grade 10');
  await getField(page, 'Height').fill('１７７，８');
  await selectOption(page, 'Imperial');
  await expect(getField(page, 'Height (feet)')).toHaveValue('5');
  await expect(getField(page, 'Height (inches)')).toHaveValue('10');
  await getField(page, 'Weight').fill('180');
  await checkScreen(page, 'onboarding');
  await pressButton(page, 'Continue');
  await expect(page.getByText('No sessions yet — try Rope')).toBeVisible();
  await expect
    .poll(readServerProfile)
    .toMatchObject({ nickname: '小明', heightCm: 177.8, schoolGrade: 10, dailyGoalMin: 20, isHidden: true });

  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, /Settings/);
  const settings = page.getByTestId('screen-Settings');
  await pressButton(settings, 'Increase Daily goal');
  await expect(settings.getByText('25 min')).toBeVisible();
  await pressButton(settings, /Units/);
  await selectOption(page, 'Metric');
  await pressButton(settings, /Edit profile/);
  await expect(getField(page, 'Weight')).toHaveValue('81.6');
  await getField(page, 'Birth year').fill('1990');
  await getField(page, 'Nickname').fill('Wolfgang Maximilian');
  await checkScreen(page, 'edit-profile');
  await pressButton(page, 'Save');
  await pressButton(settings, /Edit profile/);
  await selectOption(page, 'Imperial');
  await expect(getField(page, 'Weight')).toHaveValue('180');
  await pressButton(page.getByTestId('screen-EditProfile'), 'Back');

  await context.grantPermissions(['notifications']);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await pressButton(settings, /Reminder time/);
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeInViewport();
  await checkScreen(page, 'settings-reminder');
  await page.getByRole('radio', { name: /^7:30\sPM/ }).click();
  await expect(settings.getByText(/7:30\sPM/)).toBeVisible();
  await checkScreen(page, 'settings');

  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Voice prompts' }).uncheck();
  await pressButton(settings, 'Increase Audio offset');
  await page.getByRole('switch', { name: 'Hide from public boards' }).click();
  await expect(settings.getByRole('button', { name: /Sync now/ })).toContainText(/Offline.*\d waiting/);
  await settings.getByText('Delete account').scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-offline');
  await context.setOffline(false);
  await expect.poll(readServerProfile).toMatchObject({ birthYear: 1990, dailyGoalMin: 25, isHidden: false });
  expect(await readServerProfile()).not.toHaveProperty('schoolGrade');
  await expect(settings.getByText('Everything is backed up')).toBeVisible();

  await pressButton(settings, /Export my data/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Everything (JSON)'),
  ]);
  await checkScreen(page, 'settings-export');
  const exportedData = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exportedData).toMatchObject({
    profile: await readServerProfile(),
    weights: [{ weightKg: 81.6466266 }],
  });
  await pressButton(page.getByRole('dialog'), 'Close');

  await pressButton(settings, /Language/);
  await context.setOffline(true);
  await selectOption(page, '简体中文');
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('switch', { name: '语音提示' })).not.toBeChecked();
  await expect(page.getByText('25 毫秒')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');
});

test('deleting the account erases its data from both devices', async ({ page, context, openDevice }) => {
  const account = await createAccount({ nickname: 'Departing player' });
  await linkApple(account);
  await signIn(page, account);
  const secondDevice = await openDevice(account);
  for (const device of [page, secondDevice]) {
    await device.goto('/settings');
    await expect(device.getByText('Everything is backed up')).toBeVisible();
    await expectTextStored(device, account.profile.nickname, true);
  }

  await context.setOffline(true);
  await pressButton(page, /Delete account/);
  await checkScreen(page, 'delete-account');
  await pressButton(page, 'Delete forever');
  await expect(page.getByText('Still connected to Apple')).toBeVisible();
  await checkScreen(page, 'delete-account-apple');
  await pressButton(page, 'Delete anyway');
  await expect(page.getByText('Deleting your account needs a connection')).toBeVisible();
  await context.setOffline(false);
  await pressButton(page, /Delete account/);
  await pressButton(page, 'Delete forever');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await secondDevice.reload();

  for (const device of [page, secondDevice]) {
    await expect(device.getByTestId('screen-SignIn')).toBeVisible();
    await expectTextStored(device, account.profile.nickname, false);
  }
});
