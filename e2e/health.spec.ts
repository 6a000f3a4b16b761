import { randomUUID } from 'node:crypto';

import { createSampleSession } from '@/dev/database/sampleRecords';
import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { getRecordCollection } from '@/functions/sync/syncDocuments';

import { enableSimulator, playToResult, readResult, setBehavior, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton, selectOption } from './support/controls';
import { SCREEN_SIZES } from './support/games';
import { expect, test } from './support/test';
import { uploadRecords } from './support/uploadRecords';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function submitEntry(page, fields) {
  for (const [name, text] of Object.entries(fields)) await getField(page, name).fill(text);
  await pressButton(page, 'Save');
}

async function switchUnits(page, name) {
  await openTab(page, 'Account');
  await pressButton(page, /Edit profile/);
  await selectOption(page, name);
  await pressButton(page, 'Save');
  await openTab(page, 'Health');
}

test(
  'a meal added offline appears in today’s diet log, and syncs',
  { tag: '@acceptance-11' },
  async ({ page, context, account }) => {
    const health = page.getByTestId('screen-Health');
    const diet = page.getByTestId('screen-Diet');
    await page.goto('/health');
    for (const text of ['No sessions in this period', 'No meals logged', 'No sessions yet — try Rope']) {
      await expect(health.getByText(text)).toBeVisible();
    }
    await checkScreen(page, 'health-empty');

    await context.setOffline(true);
    await pressButton(page, 'Add meal');
    await submitEntry(page, { Meal: 'Noodles', Calories: '5001' });
    await expect(page.getByText('Enter a number from 0 to 5000.')).toBeVisible();
    await pressButton(page.getByRole('dialog'), 'Close');
    await pressButton(page, 'Keep editing');
    await submitEntry(page, { Calories: '500' });
    await expect(health.getByTestId('meal-row')).toContainText(/Noodles.*500 kcal.*Waiting to sync/);
    await expect(health.getByTestId('diet-eaten')).toHaveText('500 kcal');
    await context.setOffline(false);

    await pressButton(page, 'Diet log');
    await pressButton(diet, 'Previous day');
    await expect(diet.getByText('No meals logged')).toBeVisible();
    await pressButton(diet, 'Add meal');
    await pressButton(page, 'Noodles · 500');
    await checkScreen(page, 'meal-sheet');
    await pressButton(page, 'Save');
    await diet.getByTestId('meal-row').click();
    await submitEntry(page, {
      Meal: 'Braised beef noodle soup with pickled greens and a fried egg',
      Calories: '1,200',
    });
    await expect(diet.getByTestId('diet-eaten')).toHaveText('1,200 kcal');
    await checkScreen(page, 'diet');
    await diet.getByTestId('meal-row').click();
    await pressButton(page, 'Delete');
    await pressButton(page.getByRole('dialog', { name: 'Delete this entry?' }), 'Delete');
    await expect(diet.getByText('No meals logged')).toBeVisible();
    await pressButton(diet, 'Today');
    await expect(diet.getByTestId('meal-row')).toContainText(/Noodles.*500 kcal/);
    const serverMeals = getRecordCollection(getAdminFirestore(), account.uid, 'meal');
    await expect
      .poll(async () => (await serverMeals.get()).docs.map((meal) => meal.get('kcal')))
      .toEqual([500]);
  },
);

test.describe('at 00:55 on 18 December in Kolkata', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });
  test.beforeEach(({ page }) => page.clock.setSystemTime('2026-12-17T19:25:00Z'));

  test('a weight is parsed as typed, enters the trend and keeps its value across units', async ({
    page,
    account,
  }) => {
    const weights = Object.entries({
      '2026-11-06': 68.5,
      '2026-11-13': 68.2,
      '2026-11-20': 67.1,
      '2026-12-11': 66.3,
    });
    await uploadRecords(
      account,
      'weight',
      weights.map(([date, weightKg]) => ({
        id: randomUUID(),
        date,
        weightKg,
        createdAt: `${date}T08:00:00.000Z`,
      })),
    );
    const currentWeight = page.getByTestId('screen-Health').getByTestId('current-weight');
    await page.goto('/weight');
    await expect(page.getByTestId('weight-row')).toHaveCount(4);
    await pressButton(page, 'Add weight');
    for (const [text, message] of [
      ['65,5,1', 'Use only one decimal point or comma.'],
      ['65abc', 'Use digits only, without letters or a unit.'],
      ['935', 'Enter a number from 15 to 250.'],
      ['', 'Enter a number.'],
    ]) {
      await submitEntry(page, { Weight: text });
      await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(message);
    }
    await checkScreen(page, 'weight-sheet');
    await getField(page, 'Weight').fill(' ６５,５ ');
    await test.step('a rotation keeps the typed text', async () => {
      await page.setViewportSize(SCREEN_SIZES.landscape);
      await checkScreen(page, 'weight-sheet-landscape');
      await page.setViewportSize(SCREEN_SIZES.portrait);
    });
    await pressButton(page, 'Save');
    await expect(page.getByTestId('body-card')).toContainText(/65\.5 kg.*22\.7Healthy range/);
    await expect(page.getByTestId('weight-change')).toContainText('−3 kgTrend: −0.5 kg a week');
    await checkScreen(page, 'weight');

    await pressButton(page, 'Back');
    await switchUnits(page, 'Imperial');
    await pressButton(page, 'Add weight');
    await submitEntry(page, { Weight: '180' });
    await expect(currentWeight).toHaveText('180 lb');
    await switchUnits(page, 'Metric');
    await expect(currentWeight).toHaveText('81.6 kg');
    await pressButton(page, 'Add weight');
    await pressButton(page, 'Save');
    await switchUnits(page, 'Imperial');
    await expect(currentWeight).toHaveText('180 lb');

    await openTab(page, 'Account');
    await pressButton(page, /Edit profile/);
    await submitEntry(page, { Weight: '178' });
    await openTab(page, 'Health');
    await pressButton(page, 'Trend and history');
    await expect(page.getByTestId('weight-row').first()).toContainText('Today−2 lb178 lb');
  });

  test('a session levels up at Result, extends the streak and is charted under the local date', async ({
    page,
    account,
  }) => {
    // 36 sessions of 5 minutes and one achievement are 190 XP; the last two days reach the 20 minute goal.
    const dates = ['11-03', '11-20', '12-02', '12-04', '12-07', '12-10', '12-14', '12-16', '12-17'];
    const createSession = (date, index) =>
      createSampleSession({
        activity: 'fruit-slice',
        mode: 'free',
        target: 0,
        durationSec: 300,
        count: date === '12-17' ? 40 : 0,
        startedAt: `2026-${date}T0${index}:00:00.000Z`,
      });
    await uploadRecords(
      account,
      'session',
      dates.flatMap((date) => [1, 2, 3, 4].map((index) => createSession(date, index))),
    );
    const health = page.getByTestId('screen-Health');
    await enableSimulator(page);
    await page.goto('/health');
    await pressButton(page, 'Add weight');
    await submitEntry(page, { Weight: '90' });
    await openTab(page, 'Home');
    await expect(page.getByTestId('level-pill')).toHaveText('Level 1 · 2-day streak');

    await page.getByTestId('tile-rope').click();
    await startSession(page);
    await setBehavior(page, { movement: 'rope', loopCount: 105 });
    await playToResult(page);
    await expect(page.getByTestId('level-up')).toContainText('You reached level 2');
    await expect(page.getByTestId('result-xp')).toHaveText('+11 XP');
    await expect(page.getByTestId('achievement-row')).toContainText('Unlocked: 100 in a minute');
    expect(await readResult(page, 'calories')).toBe(16.5);
    await checkScreen(page, 'level-up');
    await pressButton(page, 'Close');

    await pressButton(page, 'Level 2 · 2-day streak');
    await expect(page.getByTestId('level-summary')).toContainText('201 XP · 99 to next level');
    await expect(page.getByTestId('level-up')).toHaveCount(0);
    await checkScreen(page, 'achievements');
    await pressButton(page, 'Fruit salad, 160 / 500');
    await expect(page.getByRole('dialog')).toContainText('Slice 500 fruit in Fruit Slice.');
    await pressButton(page.getByRole('dialog'), 'Close');
    await pressButton(page, 'Back');

    await openTab(page, 'Health');
    const chart = health.getByTestId('activity-chart');
    await expect(health.getByTestId('period-total')).toHaveText('61 min');
    await expect(chart).toHaveAccessibleName(/Thu, Dec 17: 20 min; Fri, Dec 18: 1 min$/);
    await chart.scrollIntoViewIfNeeded();
    await checkScreen(page, 'health');
    await chart.click({ position: { x: 55, y: 100 } });
    await expect(health.getByTestId('period-label')).toHaveText('Mon, Dec 14');
    await selectOption(page, 'Month');
    await selectOption(page, 'Calories');
    await pressButton(page, 'Previous month');
    await expect(health.getByTestId('period-total')).toHaveText('480 kcal');
    await selectOption(page, 'Year');
    await selectOption(page, 'Count');
    await pressButton(page, 'Activity: All activities');
    await page.getByRole('radio', { name: 'Rope' }).click();
    await expect(health.getByTestId('period-total')).toHaveText('105 jumps');
    await expect(page.getByRole('dialog')).toBeHidden();
    await checkScreen(page, 'health-year');

    await pressButton(health, 'See all');
    const rows = page.getByTestId('screen-SessionHistory').getByTestId('session-row');
    await expect(rows.first()).toContainText(/Rope.*Today/);
    await checkScreen(page, 'session-history');
    await expect(async () => {
      await rows.last().scrollIntoViewIfNeeded();
      expect(await rows.count()).toBe(37);
    }).toPass();
  });
});
