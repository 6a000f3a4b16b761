import type { Page } from '@playwright/test';

import { getAdminFirestore } from '@/dev/getAdminFirestore';

import { createAccount, signIn } from './support/accounts';
import { advanceTime, enableSimulator, playToResult, setBehavior, startSession } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

async function expectItemGrade(page: Page, item: string, grade: string): Promise<void> {
  await expect(page.getByTestId(`test-item-${item}`).getByRole('img')).toHaveAccessibleName(`Grade ${grade}`);
}

test('a pupil takes the whole test, then part of it, and gets the same rope grade in Rope', async ({
  page,
}) => {
  const account = await createAccount({
    gender: 'female',
    birthYear: new Date().getFullYear() - 11,
    // The simulated jump is 0.85 body heights, which at this height is in the middle of grade B.
    heightCm: 160,
  });
  await signIn(page, account);
  await enableSimulator(page);
  await page.goto('/');
  await page.getByTestId('tile-fitnessTest').click();
  await expect(page.getByText('A from 152 jumps')).toBeVisible();
  await page.getByRole('button', { name: 'School grade' }).click();
  await page.getByRole('radio', { name: 'Grade 3' }).click();
  await expect(page.getByText('A from 125 jumps')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'test-intro');
  await pressButton(page, /^Long jump/);
  await expect(page.getByRole('dialog')).toContainText('Stand side-on');
  await checkScreen(page, 'test-item-sheet');
  await pressButton(page.getByRole('dialog'), 'Close');

  await pressButton(page, 'Start the test');
  await page.setViewportSize(LANDSCAPE);
  await expect(page.getByTestId('scene')).toBeVisible();
  await checkScreen(page, 'test-setup');
  await startSession(page);
  await advanceTime(page, 63);
  await checkScreen(page, 'test-rest');
  await setBehavior(page, 'pointRight');
  await advanceTime(page, 3);
  await expect(page.getByTestId('scene')).toHaveAccessibleName(/Lie back, knees bent/);
  await checkScreen(page, 'test-framing');
  await setBehavior(page, 'skilled');
  await playToResult(page);

  await checkScreen(page, 'test-result-landscape');
  await page.setViewportSize(PORTRAIT);
  await expect(page.getByTestId('activity-finished')).toContainText(/Female, school grade 3\s*4 of 4 items/);
  await expect(page.getByTestId('overall-grade')).toHaveAccessibleName('Grade B');
  await expectItemGrade(page, 'rope', 'B');
  await expect(page.getByTestId('test-item-sit-up')).toContainText(/30 reps.*6 more for B.*National Student/);
  await expect(page.getByTestId('test-item-long-jump')).toContainText(/Estimated grade.*Camera estimate/);
  await expectItemGrade(page, 'sit-and-reach', 'C');
  await checkScreen(page, 'test-result');
  const listServerIds = async (collection: string): Promise<string[]> =>
    (await getAdminFirestore().collection(`users/${account.uid}/${collection}`).get()).docs.map(
      ({ id }) => id,
    );
  await expect.poll(() => listServerIds('sessions')).toHaveLength(1);
  await expect.poll(() => listServerIds('fitnessTests')).toEqual(await listServerIds('sessions'));

  await pressButton(page, 'Close');
  await pressButton(page, 'Start the test');
  await startSession(page);
  await pressButton(page, 'Skip');
  await advanceTime(page, 30);
  await checkScreen(page, 'test-portrait');
  await pressButton(page, 'Retake');
  await advanceTime(page, 13.2);
  await setBehavior(page, { movement: 'sit-up', loopCount: 12 });
  await advanceTime(page, 62);
  await pressButton(page, 'Next');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Skip');
  await playToResult(page);
  await expect(page.getByTestId('test-item-rope')).toContainText('Not measured');

  await pressButton(page, 'See test history');
  const cards = page.getByTestId('screen-FitnessTestHistory').getByTestId('fitness-test-card');
  await expect(cards).toHaveText([/1 of 4 items.*Sit-ups−1812 repsD/, /4 of 4 items/]);
  await checkScreen(page, 'test-history');
  await cards.first().click();
  await expect(page.getByTestId('test-item-sit-up')).toContainText('12 reps−18');
  await checkScreen(page, 'test-report');
  await pressButton(page, 'Delete test');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(cards).toHaveCount(1);
  await pressButton(page.getByTestId('screen-FitnessTestHistory'), 'Back');
  await expect(page.getByTestId('screen-Health').getByTestId('fitness-test-card')).toContainText(
    '4 of 4 items',
  );

  await setBehavior(page, 'skilled');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByTestId('tile-rope').click();
  await startSession(page);
  await playToResult(page);
  await expectItemGrade(page, 'rope', 'B');
  await checkScreen(page, 'rope-grade');
});
