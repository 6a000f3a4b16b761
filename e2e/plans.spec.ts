import { addDays } from 'date-fns/addDays';

import { getAdminFirestore } from '@/dev/getAdminFirestore';

import { advanceTime, enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { buyMembership } from './support/membership';
import { expect, test } from './support/test';

async function readEnrollments({ uid }) {
  const snapshot = await getAdminFirestore().collection(`users/${uid}/enrollments`).get();
  return snapshot.docs.map((document) => document.data());
}

test(
  'a premium plan leads to Membership, and opens after a purchase',
  { tag: '@acceptance-05' },
  async ({ page, account }) => {
    await page.goto('/fitness');
    await page.getByRole('radio', { name: 'Plans' }).click();
    await expect(page.getByTestId('plan-strong-core')).toContainText('Premium');
    await checkScreen(page, 'plans');
    await page.getByTestId('plan-strong-core').click();
    await expect(page.getByTestId('screen-Membership')).toBeVisible();
    await expect(page.getByTestId('screen-Plan')).toHaveCount(0);

    await buyMembership(page);
    const plan = page.getByTestId('screen-Plan');
    await expect(plan.getByRole('heading', { name: 'Strong Core' })).toBeVisible();
    await checkScreen(page, 'plan-preview');
    await pressButton(plan, 'Join plan');
    await expect
      .poll(() => readEnrollments(account))
      .toMatchObject([{ planId: 'strong-core', state: 'active' }]);

    await pressButton(plan, 'Quit plan');
    await pressButton(page.getByRole('dialog'), 'Quit plan');
    await expect(plan.getByRole('button', { name: 'Join plan' })).toBeVisible();
    await expect.poll(() => readEnrollments(account)).toMatchObject([{ state: 'quit' }]);
  },
);

test('finishing today’s workout completes a plan day, and a missed day is made up', async ({
  page,
  account,
}) => {
  await enableSimulator(page);
  await page.goto('/plans/first-week');
  const plan = page.getByTestId('screen-Plan');
  await pressButton(plan, 'Join plan');
  await expect(plan.getByTestId('plan-day-1')).toContainText('Today');
  await expect(plan.getByTestId('plan-day-3')).toContainText('Rest day');
  await pressButton(plan, 'Back');

  const card = page.getByTestId('screen-Home').getByTestId('today-workout');
  await expect(card).toContainText('Quick HIIT');
  await checkScreen(page, 'home-plan');
  await pressButton(card, 'Start day 1');
  await startSession(page);
  await advanceTime(page, 15);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish');
  await expect(page.getByText('Day 1 is still open')).toBeVisible();
  await expect(page.getByTestId('move-result-jumping-jack')).toContainText('15 reps');

  await pressButton(page, 'Again');
  await startSession(page);
  await pressButton(page, 'Skip to the next move');
  await playToResult(page);
  await expect(page.getByText('7 of 8 moves done')).toBeVisible();
  await expect(page.getByText('Day 1 complete')).toBeVisible();
  await checkScreen(page, 'plan-day-result');
  await pressButton(page, 'Done');
  await expect(card).toContainText('Done for today');
  await expect(page.getByTestId('session-row').first()).toContainText('Quick HIIT');
  await expect.poll(() => readEnrollments(account)).toMatchObject([{ completedDays: [1] }]);

  await page.clock.setSystemTime(addDays(Date.now(), 2));
  await page.goto('/plans/first-week');
  await expect(plan.getByTestId('plan-day-2')).toContainText('Make up');
  await checkScreen(page, 'plan');
  await pressButton(plan, 'Make up day 2');
  await setBehavior(page, 'lying');
  await startSession(page);
  await setBehavior(page, 'skilled');
  await playToResult(page);
  await pressButton(page, 'Done');
  await expect(plan).toContainText('2 of 5 workouts done');
});
