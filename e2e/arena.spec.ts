import { FieldValue } from 'firebase-admin/firestore';

import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { grantMembership } from '@/dev/testing/grantMembership';
import { getRooms } from '@/functions/arena/roomDocuments';

import { createAccount } from './support/accounts';
import { advanceTime, enableSimulator, expectPhase, setBehavior } from './support/activity';
import { checkScreen } from './support/checkScreen';
import { getField, pressButton } from './support/controls';
import { expect, test } from './support/test';

const WALL_CLOCK_ERROR_MS = 5 * 60_000;

const getRoomReference = (code) => getRooms(getAdminFirestore()).doc(code);

/** Sessions follow the server's match clock, so this advances every device. */
const advanceMatch = (code, durationSec) =>
  getRoomReference(code).update({ startAtMs: FieldValue.increment(-durationSec * 1000) });

const readSession = (page) =>
  page.evaluate(async () => {
    const { phase, elapsedMs, countdownRemainingMs, settings } = (await loadSimulator()).getController()
      .session;
    return { seed: settings.seed, matchTimeMs: phase === 'countdown' ? -countdownRemainingMs : elapsedMs };
  });

async function expectServerClock(page, code) {
  await expect(page.getByTestId('activity-setup')).toBeHidden();
  const { startAtMs, seed } = (await getRoomReference(code).get()).data();
  const earlierMatchTimeMs = Date.now() - startAtMs;
  await expect
    .poll(async () => (await readSession(page)).matchTimeMs)
    .toBeGreaterThan(earlierMatchTimeMs - 200);
  const session = await readSession(page);
  expect(session.matchTimeMs).toBeLessThan(Date.now() - startAtMs + 50);
  expect(session.seed).toBe(seed);
}

async function playJumps(page, code, loopCount) {
  await expectPhase(page, 'running');
  await setBehavior(page, 'standing');
  await advanceTime(page, 1);
  await setBehavior(page, { movement: 'rope', loopCount });
  await advanceTime(page, 9);
  await advanceMatch(code, 10);
}

const expectRows = (page, testId, rows) =>
  expect(page.getByTestId(testId)).toHaveText(rows, { useInnerText: true });

test(
  'ranks two devices live and at the end, through a wrong clock and a restart',
  { tag: '@acceptance-08' },
  async ({ openDevice }) => {
    const accounts = await Promise.all(
      ['Hana', 'Gus'].map((nickname) => createAccount({ nickname, isHidden: true })),
    );
    await grantMembership(getAdminFirestore(), accounts[0].uid);
    const pages = await Promise.all(accounts.map(openDevice));
    const [host, guest] = pages;
    await guest.clock.setSystemTime(Date.now() + WALL_CLOCK_ERROR_MS);
    for (const page of pages) await enableSimulator(page);
    await Promise.all(pages.map((page) => page.goto('/compete?segment=arena')));

    await expect(guest.getByRole('button', { name: /Create a room/ })).toContainText('Premium');
    await expect(host.getByRole('button', { name: /Create a room/ })).not.toContainText('Premium');
    await pressButton(host, /Create a room/);
    await expect(host.getByRole('radio', { name: 'By code' })).toBeChecked();
    await host.getByRole('radio', { name: '180 s' }).click();
    await checkScreen(host, 'arena-create');
    await pressButton(host, 'Create room');
    await expect(host.getByRole('button', { name: 'Waiting for a second player' })).toBeDisabled();
    const codeText = await host.getByTestId('short-code').innerText();
    const code = codeText.replace('-', '');

    await getField(guest, 'Room code').fill(` ${codeText.toLowerCase()} `);
    await pressButton(guest, 'Join');
    await expectPhase(guest, 'setup');
    await setBehavior(guest, 'absent');
    for (const page of pages) await advanceTime(page, 1);
    await expectRows(guest, 'lobby-player', ['Hana In frame', 'You Not in frame']);
    await checkScreen(guest, 'arena-lobby-guest');
    await setBehavior(guest, 'standing');
    await advanceTime(guest, 1);
    await expectRows(host, 'lobby-player', ['You In frame', 'Gus In frame']);
    await checkScreen(host, 'arena-lobby-host');

    await pressButton(host, 'Start 15 s countdown');
    await Promise.all(pages.map((page) => expectServerClock(page, code)));
    await checkScreen(guest, 'arena-countdown');
    await advanceMatch(code, 15);
    await playJumps(host, code, 12);
    await playJumps(guest, code, 7);
    await expectRows(host, 'live-row', ['1 You 12', '2 Gus 7']);
    await expectRows(guest, 'live-row', ['1 Hana 12', '2 You 7']);
    await checkScreen(guest, 'arena-match');

    await guest.reload();
    await playJumps(guest, code, 8);
    await expectRows(host, 'live-row', ['1 Gus 15', '2 You 12']);
    await expectRows(guest, 'live-row', ['1 You 15', '2 Hana 12']);
    await checkScreen(guest, 'arena-return');

    await pressButton(host, 'Finish');
    await expect(host.getByText('Leave the match?')).toBeVisible();
    await getRoomReference(code).update({ startAtMs: Date.now() - 180_000 });
    await expect(host.getByTestId('final-rank')).toHaveText('#2');
    await expect(host.getByText('Leave the match?')).toBeHidden();
    await expect(guest.getByTestId('final-rank')).toHaveText('#1');
    await expectRows(host, 'player-row', ['1 Gus 15', '2 You 12']);
    await expectRows(guest, 'player-row', ['1 You 15', '2 Hana 12']);
    await checkScreen(guest, 'arena-result');

    await pressButton(guest, 'Rematch');
    await pressButton(host, 'Rematch');
    for (const page of pages) await expect(page.getByTestId('lobby-player')).toHaveCount(2);
    await pressButton(guest, 'Back');
    await expect(host.getByTestId('lobby-player')).toHaveCount(1);
    await guest.getByRole('tab', { name: 'Compete' }).click();
    await guest.getByRole('radio', { name: 'Arena' }).click();
    await pressButton(guest, 'Past results');
    await expectRows(guest, 'past-match', [/Rope · 180 s\s+15 jumps.*\s+#1 of 2/]);
    await checkScreen(guest, 'arena-history');
  },
);
