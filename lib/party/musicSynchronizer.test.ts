import { expect, test, vi } from 'vitest';

import { PARTY_RULES } from '@/core/activities/party/rules';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { TICK_MS } from '@/core/session/timing';

import { createMusicSynchronizer } from './musicSynchronizer';

const STEP_MS = 200;

/** After `play`, the fake player is silent for `startDelayMs` and then runs at `rate`. */
function startParty(playerOverrides = {}) {
  const session = createSession(createSettings('party'), PARTY_RULES);
  const runner = createSessionRunner(session, 0);
  let nowMs = 0;
  let audibleFromMs = Infinity;
  const player = {
    currentTime: 0,
    isLoaded: true,
    rate: 1,
    startDelayMs: 0,
    play: () => (audibleFromMs = nowMs + player.startDelayMs),
    pause: () => (audibleFromMs = Infinity),
    seekTo: vi.fn(async (timeSec) => (player.currentTime = timeSec)),
    ...playerOverrides,
  };
  const synchronizeMusic = createMusicSynchronizer(runner, player);

  function advanceTime(durationMs) {
    for (const endMs = nowMs + durationMs; nowMs < endMs;) {
      nowMs += STEP_MS;
      player.currentTime += (player.rate * Math.max(0, Math.min(STEP_MS, nowMs - audibleFromMs))) / 1000;
      session.players[0].lastSeenMs = session.clockMs;
      runner.advanceTo(nowMs);
      synchronizeMusic(nowMs);
    }
  }

  function dispatchInput(input) {
    runner.dispatchInput(input);
    synchronizeMusic(nowMs);
  }

  dispatchInput({ type: 'start', countdownMs: 3000 });
  advanceTime(3000);
  const expectInStep = () =>
    expect(Math.abs(player.currentTime * 1000 - session.elapsedMs)).toBeLessThan(2 * TICK_MS);
  return { session, player, advanceTime, dispatchInput, expectInStep };
}

test.each([
  ['starts late', { startDelayMs: 300 }],
  ['runs slow', { rate: 0.98 }],
  ['runs fast', { rate: 1.02 }],
])('the session follows music that %s, without seeking', (_, playerOverrides) => {
  const { player, advanceTime, expectInStep } = startParty(playerOverrides);
  expect(player.currentTime).toBe(0);
  for (const durationMs of [2000, 40_000]) {
    advanceTime(durationMs);
    expectInStep();
  }
  expect(player.seekTo).not.toHaveBeenCalled();
});

test('a pause holds the music until the next countdown has ended', () => {
  const { player, advanceTime, dispatchInput, expectInStep } = startParty({ startDelayMs: 150 });
  advanceTime(5000);
  dispatchInput({ type: 'pause', reason: 'user' });
  const pausedTimeSec = player.currentTime;
  advanceTime(10_000);
  dispatchInput({ type: 'resume' });
  advanceTime(2800);
  expect(player.currentTime).toBe(pausedTimeSec);
  advanceTime(3000);
  expect(player.currentTime).toBeGreaterThan(pausedTimeSec + 2);
  expectInStep();
});

test.each([
  ['stalls', { rate: 0 }],
  ['is still loading', { isLoaded: false }],
])('music that %s does not hold the session back, and joins it later', (_, playerOverrides) => {
  const { session, player, advanceTime, expectInStep } = startParty(playerOverrides);
  advanceTime(5000);
  expect(session.elapsedMs).toBe(5000);
  Object.assign(player, { rate: 1, isLoaded: true });
  advanceTime(4000);
  expect(session.elapsedMs).toBe(9000);
  expectInStep();
});
