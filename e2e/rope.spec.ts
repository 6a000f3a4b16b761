import {
  advanceTime,
  enableSimulator,
  expectPhase,
  playToResult,
  readResult,
  setBehavior,
  startSession,
} from './support/activity';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/test';

async function openRope(page) {
  await page.goto('/');
  await page.getByRole('button', { name: /^Rope/ }).first().click();
}

test(
  'counts 50 jumps in a minute, goes again hands-free and keeps every session',
  { tag: '@acceptance-03' },
  async ({ page, account }) => {
    await enableSimulator(page);
    await openRope(page);
    await expect(page.getByRole('radio', { name: '60 s' })).toBeChecked();
    await advanceTime(page, 1);
    await expect(page.getByTestId('scene')).toHaveAccessibleName('Hold it there');
    await checkScreen(page, 'rope-setup');
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 50 });
    await advanceTime(page, 20.4);
    await checkScreen(page, 'rope-session');
    await playToResult(page);

    expect(await readResult(page, 'value')).toBe(50);
    expect(await readResult(page, 'calories')).toBeCloseTo((11 * account.profile.weightKg * 60) / 3600, 1);
    await expect(page.getByTestId('result-time')).toHaveText('1:00');
    await expect(page.getByText('NEW RECORD')).toBeVisible();
    await expect(page.getByText('Unranked')).toBeHidden();
    await checkScreen(page, 'rope-result');

    await setBehavior(page, 'standing');
    await advanceTime(page, 1);
    await setBehavior(page, 'pointRight');
    await advanceTime(page, 1.2);
    await checkScreen(page, 'rope-again-pose');
    await advanceTime(page, 1);
    await setBehavior(page, 'standing');
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 12 });
    await playToResult(page);
    expect(await readResult(page, 'value')).toBe(12);

    await page.getByRole('button', { name: 'Again' }).click();
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 3 });
    await advanceTime(page, 3);
    await page.getByRole('button', { name: 'Pause' }).click();
    await setBehavior(page, 'pointLeft');
    await advanceTime(page, 1.2);
    await expectPhase(page, 'paused');
    await checkScreen(page, 'rope-paused');
    await playToResult(page);
    expect([await readResult(page, 'value'), await readResult(page, 'combo')]).toEqual([3, 3]);
    await expect(page.getByText('47 short of your best')).toBeVisible();
    await expect(page.getByText('Unranked: the session ended early.')).toBeVisible();

    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Best 50')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Best 50')).toBeVisible();
    await expect(page.getByTestId('session-row')).toHaveCount(3);
    await checkScreen(page, 'home');
  },
);

test(
  'pauses when one of two players leaves for 6 s',
  { tag: '@acceptance-09' },
  async ({ page, account }) => {
    await enableSimulator(page);
    await openRope(page);
    await page.getByRole('radio', { name: '2 versus' }).click();
    await expect(page.getByText('Turn your device sideways')).toBeVisible();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByText('Turn your device sideways')).toBeHidden();
    await page.getByRole('radio', { name: 'Count' }).click();
    await page.getByLabel('Your own target').fill('5');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toContainText(/10.*10,?000/);
    await checkScreen(page, 'count-target');
    await page.getByLabel('Your own target').fill(' ４０ ');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('radio', { name: '× 40' })).toBeChecked();
    await page.reload();
    await expect(page.getByRole('radio', { name: '× 40' })).toBeChecked();
    await advanceTime(page, 1);
    await checkScreen(page, 'two-player-setup');
    await startSession(page);

    await setBehavior(page, { movement: 'rope', loopCount: 10 }, 0);
    await setBehavior(page, { movement: 'rope', loopCount: 4 }, 1);
    await advanceTime(page, 3.4);
    await checkScreen(page, 'two-player-session');
    await advanceTime(page, 4);
    await setBehavior(page, 'absent', 1);
    await advanceTime(page, 4);
    await expectPhase(page, 'running');
    await advanceTime(page, 2);
    await expectPhase(page, 'paused');
    await expect(page.getByTestId('scene')).toHaveAccessibleName(/Right player: Step into view/);
    await checkScreen(page, 'two-player-paused');

    await setBehavior(page, 'standing', 1);
    await advanceTime(page, 10, 'running');
    await setBehavior(page, { movement: 'rope' }, 0);
    await playToResult(page);
    await expect(page.getByText('Left wins!')).toBeVisible();
    await expect(page.getByText(account.profile.nickname)).toBeVisible();
    expect([await readResult(page, 'player-0'), await readResult(page, 'player-1')]).toEqual([40, 4]);
    await checkScreen(page, 'two-player-result');
  },
);

test('advises on placement, discards an empty session and times a count target', async ({
  page,
  account: _account,
}) => {
  await enableSimulator(page);
  await page.goto('/play/rope');
  await page.getByRole('radio', { name: 'Count' }).click();
  await page.getByRole('radio', { name: '50', exact: true }).click();
  await expect(page.getByRole('radio', { name: '× 50' })).toBeChecked();
  await setBehavior(page, 'absent');
  await advanceTime(page, 11);
  await expect(page.getByText('In a small room')).toBeVisible();
  await checkScreen(page, 'rope-setup-advice');

  await setBehavior(page, 'standing');
  await advanceTime(page, 2.5);
  await expectPhase(page, 'countdown');
  await checkScreen(page, 'rope-countdown');
  await page.getByTestId('activity-countdown').click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Nothing counted this time')).toBeVisible();
  await checkScreen(page, 'rope-result-empty');

  await page.getByRole('button', { name: 'Again' }).click();
  await startSession(page);
  await advanceTime(page, 4.5);
  await checkScreen(page, 'rope-resting');
  await setBehavior(page, { movement: 'rope' });
  await playToResult(page);
  await expect(page.getByTestId('result-value')).toHaveText('0:30');
  await checkScreen(page, 'rope-result-count');
});

test('recovers a session that was killed midway', async ({ page, account: _account }) => {
  await enableSimulator(page);
  await openRope(page);
  await startSession(page);
  await setBehavior(page, { movement: 'rope', loopCount: 20 });
  await advanceTime(page, 17);
  await page.evaluate(async () => (await loadSimulator()).waitForDatabase());
  await page.goto('/');
  await expect(page.getByTestId('session-row')).toContainText('20');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /Failed query/ });

  test('keeps a session whose save fails, and saves it on a retry', async ({ page, account: _account }) => {
    const setDatabaseReadOnly = (isReadOnly) =>
      page.evaluate(async (value) => (await loadSimulator()).setDatabaseReadOnly(value), isReadOnly);
    await enableSimulator(page);
    await openRope(page);
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 3 });
    await advanceTime(page, 3);
    await page.getByRole('button', { name: 'Pause' }).click();
    await setDatabaseReadOnly(true);
    await page.getByRole('button', { name: 'Finish' }).click();
    await expect(page.getByText('This session is not saved yet')).toBeVisible();
    await checkScreen(page, 'rope-result-unsaved');

    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toContainText('If you leave now');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await setDatabaseReadOnly(false);
    await page.getByRole('button', { name: 'Try again' }).click();
    expect(await readResult(page, 'value')).toBe(3);
  });
});
