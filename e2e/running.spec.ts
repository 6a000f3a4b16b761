import type { Page } from '@playwright/test';

import { advanceTime, enableSimulator, playToResult, readResult, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { openDevPanel, pressButton } from './support/controls';
import { expect, test } from './support/test';

async function configurePedometer(page: Page, role: 'radio' | 'switch', name: string): Promise<void> {
  const toolbar = await openDevPanel(page, 'Pedometer');
  await toolbar.getByRole(role, { name }).click();
  await page.keyboard.press('Escape');
  await expect(toolbar).toBeHidden();
}

test('a minute of running in place shows steps, cadence and distance', async ({ page, account }) => {
  await enableSimulator(page);
  await page.goto('/');
  await page.getByTestId('tile-running').click();
  await expect(page.getByTestId('run-mode-run-in-place')).toContainText('No runs yet');
  await checkScreen(page, 'running-empty');
  await page.getByTestId('run-mode-run-in-place').click();
  await startSession(page);
  await advanceTime(page, 9.3);
  await checkScreen(page, 'run-in-place');
  await playToResult(page);

  // The simulated runner takes a step every 350 ms.
  const stepCount = await readResult(page, 'value');
  expect(Math.abs(stepCount - 171)).toBeLessThanOrEqual(2);
  await expect(page.getByTestId('run-cadence')).toHaveText(`${stepCount} steps/min`);
  const distanceKm = (stepCount * 0.55 * account.profile.heightCm) / 100_000;
  await expect(page.getByTestId('run-distance')).toHaveText(`${distanceKm.toFixed(2)} km`);
  await checkScreen(page, 'run-in-place-result');
  await pressButton(page, 'Close');
  await expect(page.getByTestId('screen-Running').getByTestId('session-row')).toContainText(
    `${stepCount} steps`,
  );
  await checkScreen(page, 'running');
});

test('an outdoor run recovers from a refusal, survives a suspension and excludes a pause', async ({
  page,
  account,
}) => {
  let nowMs = Date.now();
  /** No timer fires for the skipped time, as on a locked phone. */
  const skipTime = (durationSec: number): Promise<void> =>
    page.clock.setFixedTime((nowMs += durationSec * 1000));
  await page.goto('/running');
  await configurePedometer(page, 'radio', 'No sensor');
  await page.getByTestId('run-mode-outdoor-run').click();
  await expect(page.getByText('This device has no step counter')).toBeVisible();
  await checkScreen(page, 'outdoor-unavailable');
  await pressButton(page, 'Back');

  await configurePedometer(page, 'radio', 'Denied');
  await page.getByTestId('run-mode-outdoor-run').click();
  await expect(page.getByText('Hopcade needs motion access')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await checkScreen(page, 'outdoor-denied');
  await configurePedometer(page, 'radio', 'Granted');
  await configurePedometer(page, 'switch', 'Counts in the background');
  await skipTime(0);
  await pressButton(page, 'Try again');
  await expect(page.getByText('do not press the power button')).toBeVisible();
  await checkScreen(page, 'outdoor-ready');

  await pressButton(page, 'Start run');
  await expect(page.getByTestId('run-time')).toHaveText('3');
  await skipTime(3 + 300);
  await expect(page.getByTestId('run-time')).toHaveText('5:00');
  await expect(page.getByTestId('run-steps')).toHaveText('808');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeHidden();
  await checkScreen(page, 'outdoor-locked');
  await page.getByRole('button', { name: 'Hold to unlock' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.mouse.up();
  await pressButton(page, 'Pause');
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  await checkScreen(page, 'outdoor-paused');
  await skipTime(120);
  await pressButton(page, 'Finish');

  await expect(page.getByTestId('result-time')).toHaveText('5:00');
  expect(await readResult(page, 'value')).toBe(808);
  expect(await readResult(page, 'calories')).toBeCloseTo((7.5 * account.profile.weightKg * 300) / 3600, 0);
  await expect(page.getByTestId('run-distance')).toHaveText('0.76 km');
  await checkScreen(page, 'outdoor-result');
  await pressButton(page, 'Again');
  await expect(page.getByRole('button', { name: 'Start run' })).toBeVisible();
});
