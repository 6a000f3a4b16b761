import {
  advanceTime,
  enableSimulator,
  expectPhase,
  playToResult,
  readResult,
  setBehavior,
  startSession,
} from './support/activity';
import { captureScreen } from './support/captureScreen';
import { expectAccessible } from './support/expectAccessible';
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
    await expectAccessible(page);
    await captureScreen(page, 'rope-setup');
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 50 });
    await advanceTime(page, 20.4);
    await captureScreen(page, 'rope-session');
    await playToResult(page);

    expect(await readResult(page, 'value')).toBe(50);
    expect(await readResult(page, 'calories')).toBeCloseTo((11 * account.profile.weightKg * 60) / 3600, 1);
    await expect(page.getByTestId('result-time')).toHaveText('1:00');
    await expect(page.getByText('NEW RECORD')).toBeVisible();
    await expect(page.getByText('Unranked')).toBeHidden();
    await expectAccessible(page);
    await captureScreen(page, 'rope-result');

    await setBehavior(page, 'standing');
    await advanceTime(page, 1);
    await setBehavior(page, 'pointRight');
    await advanceTime(page, 2.2);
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
    await captureScreen(page, 'rope-paused');
    await playToResult(page);
    expect([await readResult(page, 'value'), await readResult(page, 'combo')]).toEqual([3, 3]);
    await expect(page.getByText('47 short of your best')).toBeVisible();
    await expect(page.getByText('Unranked: the session ended early.')).toBeVisible();

    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Best 50')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Best 50')).toBeVisible();
    await expect(page.getByTestId('session-row')).toHaveCount(3);
  },
);

test(
  'pauses when one of two players leaves for 6 s',
  { tag: '@acceptance-09' },
  async ({ page, account }) => {
    await enableSimulator(page);
    await openRope(page);
    await page.getByRole('radio', { name: '2 versus' }).click();
    await page.setViewportSize({ width: 844, height: 390 });
    await page.getByRole('radio', { name: 'Count' }).click();
    await page.getByLabel('Your own target').fill('5');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('dialog')).toContainText(/10.*10,?000/);
    await page.getByLabel('Your own target').fill(' ４０ ');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('radio', { name: '× 40' })).toBeChecked();
    await page.reload();
    await expect(page.getByRole('radio', { name: '× 40' })).toBeChecked();
    await advanceTime(page, 1);
    await captureScreen(page, 'two-player-setup');
    await startSession(page);

    await setBehavior(page, { movement: 'rope', loopCount: 10 }, 0);
    await setBehavior(page, { movement: 'rope', loopCount: 4 }, 1);
    await advanceTime(page, 3.4);
    await captureScreen(page, 'two-player-session');
    await advanceTime(page, 4);
    await setBehavior(page, 'absent', 1);
    await advanceTime(page, 4);
    await expectPhase(page, 'running');
    await advanceTime(page, 2);
    await expectPhase(page, 'paused');
    await expect(page.getByTestId('scene')).toHaveAccessibleName(/Right player: Step into view/);
    await captureScreen(page, 'two-player-paused');

    await setBehavior(page, 'standing', 1);
    await advanceTime(page, 10, 'running');
    await setBehavior(page, { movement: 'rope' }, 0);
    await playToResult(page);
    await expect(page.getByText('Left wins!')).toBeVisible();
    await expect(page.getByText(account.profile.nickname)).toBeVisible();
    expect([await readResult(page, 'player-0'), await readResult(page, 'player-1')]).toEqual([40, 4]);
    await captureScreen(page, 'two-player-result');
  },
);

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
