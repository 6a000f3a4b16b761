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
import { getField, pressButton, selectOption } from './support/controls';
import { SCREEN_SIZES } from './support/games';
import { expect, test } from './support/test';

/** Drags from the centre of `source` to `offsetY` below the top of `target`. */
async function dragElement(page, source, target, offsetY) {
  await source.hover();
  const [from, to] = [await source.boundingBox(), await target.boundingBox()];
  await page.mouse.down();
  // A press is reported after a short delay, in which a movement would cancel it.
  await page.waitForTimeout(200);
  await page.mouse.move(Math.min(from.x + from.width / 2, to.x + to.width - 20), to.y + offsetY, {
    steps: 20,
  });
  await page.mouse.up();
}

test(
  'a routine is built, reordered, restored after a restart, performed, copied and deleted',
  { tag: '@acceptance-06' },
  async ({ page, account, openDevice }) => {
    await enableSimulator(page);
    await page.goto('/');
    await page.getByTestId('tile-fitness').click();
    await expect(page.getByTestId('move-row').first()).toContainText('Jumping Jacks');
    await checkScreen(page, 'fitness-moves');
    await pressButton(page, 'New routine');

    const builder = page.getByTestId('screen-RoutineBuilder');
    const entries = builder.getByTestId('routine-entry');
    await pressButton(builder, 'Save');
    await expect(page.getByText('Add at least one move besides Rest.')).toBeVisible();
    await checkScreen(page, 'routine-builder-empty');
    await pressButton(builder, 'Add Jumping Jacks');
    await builder.getByRole('radio', { name: 'Fat-burn' }).click();
    await pressButton(builder, 'Add Rope');
    await builder.getByRole('radio', { name: 'Core' }).click();
    await dragElement(page, builder.getByRole('button', { name: 'Add Sit-ups' }), entries.first(), 5);
    await expect(entries).toHaveText([/Sit-ups/, /Jumping Jacks/, /Rope/]);
    await dragElement(page, entries.first().getByTestId('drag-handle'), entries.last(), 40);
    await expect(entries).toHaveText([/Jumping Jacks/, /Rope/, /Sit-ups/]);
    await pressButton(builder, 'Move Rope up');
    await pressButton(builder, 'Edit Rope, 60 s');
    await page.getByRole('radio', { name: '15 s' }).click();
    await pressButton(page, 'Increase Duration');
    await checkScreen(page, 'routine-entry-sheet');
    await pressButton(page, 'Done');
    // At 65 kg: 20 s at 11 MET, 30 s at 7.5, 10 s at 2 to lie down and 30 s at 3.8.
    await expect(builder).toContainText('Total 1:30 · 10 kcal');
    await getField(page, 'Name').fill('  Before   breakfast ');
    await checkScreen(page, 'routine-builder');
    await pressButton(builder, 'Save');

    const details = page.getByTestId('screen-Routine').last();
    const expectedRows = [/Rope.*20 s/, /Jumping Jacks.*30 s/, /Sit-ups.*30 s/];
    await expect(details.getByText('Synced', { exact: true })).toBeVisible();
    for (const device of [await openDevice(account), page]) {
      await device.goto('/fitness?section=routines');
      await pressButton(device, /Before breakfast/);
      await expect(device.getByTestId('move-row')).toHaveText(expectedRows);
    }

    await checkScreen(page, 'routine');
    await pressButton(details, 'Start');
    await page.setViewportSize(SCREEN_SIZES.landscape);
    await startSession(page);
    await advanceTime(page, 53);
    await expect(page.getByTestId('scene')).toHaveAccessibleName(/Lie on your back/);
    await checkScreen(page, 'workout-rest');
    await advanceTime(page, 17);
    await checkScreen(page, 'workout');
    await setBehavior(page, 'absent');
    await advanceTime(page, 10);
    await expectPhase(page, 'running');
    await playToResult(page);
    await expect(page.getByTestId('result-time')).toHaveText('1:30');
    expect(await readResult(page, 'calories')).toBe(10.5);
    await expect(page.getByTestId('move-result-rope')).toContainText(/(39|40) reps/);
    await expect(page.getByTestId('move-result-jumping-jack')).toContainText(/(29|30) reps/);
    await expect(page.getByTestId('move-result-sit-up')).toContainText('kcal5 reps');
    await checkScreen(page, 'workout-result');
    await pressButton(page, 'Close');
    await page.setViewportSize(SCREEN_SIZES.portrait);

    await pressButton(details, 'Edit');
    await pressButton(builder, 'Increase Rounds');
    await pressButton(builder, 'Save');
    await expect(details.getByTestId('routine-time')).toHaveText('3:10');
    await pressButton(details, 'Duplicate');
    await pressButton(builder, 'Save');
    await expect(details).toContainText('Before breakfast copy');
    await pressButton(details, 'Back');
    await expect(details).not.toContainText('copy');
    await pressButton(details, 'Delete');
    await pressButton(page.getByRole('dialog'), 'Delete');
    await expect(page.getByRole('button', { name: /Before breakfast/ })).toHaveText([
      /Before breakfast copy/,
    ]);
    await checkScreen(page, 'fitness-routines');
  },
);

test('in landscape, a move is dragged sideways into the routine', async ({ page, account: _account }) => {
  await page.setViewportSize({ width: 640, height: 360 });
  await page.goto('/routine-builder');
  const entries = page.getByTestId('routine-entry');
  await pressButton(page, 'Add Jumping Jacks');
  await dragElement(page, page.getByRole('button', { name: 'Add High Knees' }), entries.first(), 20);
  await expect(entries).toHaveText([/High Knees/, /Jumping Jacks/]);
  await expect(entries.first()).toBeInViewport({ ratio: 1 });
  await expect(entries.last()).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'routine-builder-landscape');
});

test('a timed move is performed alone, and enters the history by name without a count', async ({
  page,
  account,
}) => {
  await enableSimulator(page);
  await page.goto('/moves/withdrawn');
  await expect(page.getByText('This move is not available')).toBeVisible();
  await checkScreen(page, 'move-missing');
  await page.goto('/moves/skater');
  await expect(page.getByRole('heading', { name: 'Skater Hops' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start' })).toHaveCount(0);
  await checkScreen(page, 'move-locked');

  await page.goto('/moves/arm-circle');
  await expect(page.getByText('Timed only')).toBeVisible();
  await checkScreen(page, 'move');
  await selectOption(page, '60 s');
  await pressButton(page, 'Start');
  await page.setViewportSize(SCREEN_SIZES.landscape);
  await expect(page.getByTestId('scene')).toBeVisible();
  await checkScreen(page, 'move-setup');
  await startSession(page);
  await playToResult(page);
  expect(await readResult(page, 'calories')).toBeCloseTo((2.3 * account.profile.weightKg) / 60, 1);
  await checkScreen(page, 'move-result');
  await pressButton(page, 'Close');
  await page.setViewportSize(SCREEN_SIZES.portrait);
  await pressButton(page, 'Back');

  const row = page.getByTestId('session-row');
  await expect(row).toContainText(/Arm Circles.*60 s2\.5 kcal/);
  await row.click();
  await expect(page.getByText('1 of 1 move done')).toBeVisible();
  await expect(page.getByTestId('result-rate')).toHaveCount(0);
  await checkScreen(page, 'workout-detail');
});
