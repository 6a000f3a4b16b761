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
import { getField, pressButton } from './support/controls';
import { expectAccessible } from './support/expectAccessible';
import { SCREEN_SIZES } from './support/games';
import { expect, test } from './support/test';

/** Drags from the centre of `source` to `offsetY` below the top of `target`. */
async function dragElement(page, source, target, offsetY) {
  await source.hover();
  const [from, to] = [await source.boundingBox(), await target.boundingBox()];
  await page.mouse.down();
  // A press is reported after a short delay, in which a movement would cancel it.
  await page.waitForTimeout(200);
  await page.mouse.move(from.x + from.width / 2, to.y + offsetY, { steps: 20 });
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
    await captureScreen(page, 'fitness-moves');
    await pressButton(page, 'New routine');

    const builder = page.getByTestId('screen-RoutineBuilder');
    const entries = builder.getByTestId('routine-entry');
    await pressButton(builder, 'Save');
    await expect(page.getByText('Add at least one move besides Rest.')).toBeVisible();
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
    await pressButton(page, 'Done');
    // At 65 kg: 20 s at 11 MET, 30 s at 8, 10 s at 2 to lie down and 30 s at 5.
    await expect(builder).toContainText('Total 1:30 · 11 kcal');
    await getField(page, 'Name').fill('  Before   breakfast ');
    await expectAccessible(page);
    await captureScreen(page, 'routine-builder');
    await pressButton(builder, 'Save');

    const details = page.getByTestId('screen-Routine').last();
    const expectedRows = [/Rope.*20 s/, /Jumping Jacks.*30 s/, /Sit-ups.*30 s/];
    await expect(details.getByText('Synced', { exact: true })).toBeVisible();
    for (const device of [await openDevice(account), page]) {
      await device.goto('/fitness?section=routines');
      await pressButton(device, /Before breakfast/);
      await expect(device.getByTestId('move-row')).toHaveText(expectedRows);
    }

    await pressButton(details, 'Start');
    await page.setViewportSize(SCREEN_SIZES.landscape);
    await startSession(page);
    await advanceTime(page, 53);
    await expect(page.getByTestId('scene')).toHaveAccessibleName(/Lie on your back/);
    await advanceTime(page, 17);
    await captureScreen(page, 'workout');
    await setBehavior(page, 'absent');
    await advanceTime(page, 10);
    await expectPhase(page, 'running');
    await playToResult(page);
    await expect(page.getByTestId('result-time')).toHaveText('1:30');
    expect(await readResult(page, 'calories')).toBe(11.4);
    await expect(page.getByTestId('move-result-rope')).toContainText(/(39|40) reps/);
    await expect(page.getByTestId('move-result-jumping-jack')).toContainText(/(29|30) reps/);
    await expect(page.getByTestId('move-result-sit-up')).toContainText('kcal5 reps');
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
  },
);
