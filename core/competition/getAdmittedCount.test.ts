import { expect, test } from 'vitest';

import { createSampleSession } from '@/dev/database/sampleRecords';

import { getAdmittedCount, MAX_SYNC_DELAY_MS } from './getAdmittedCount';

const SCOPE = {
  activity: 'rope',
  startMs: Date.parse('2026-03-01'),
  endMs: Date.parse('2026-03-08'),
} as const;
const createResult = (count) => ({ count, score: count, maxCombo: count, missCount: 0 });

function getCount({ startMs = SCOPE.startMs, syncDelayMs = 0, ...overrides }) {
  const session = createSampleSession({ startedAt: new Date(startMs).toISOString(), ...overrides });
  const receivedAt = new Date(startMs + session.durationSec * 1000 + syncDelayMs).toISOString();
  return getAdmittedCount({ ...session, receivedAt }, SCOPE);
}

test.each([
  ['starts with the period', {}, 50],
  ['starts before it', { startMs: SCOPE.startMs - 1 }, 0],
  ['starts in its last millisecond', { startMs: SCOPE.endMs - 1 }, 50],
  ['starts at its end', { startMs: SCOPE.endMs }, 0],
  ['syncs seven days late', { syncDelayMs: MAX_SYNC_DELAY_MS }, 50],
  ['syncs later', { syncDelayMs: MAX_SYNC_DELAY_MS + 1 }, 0],
  ['is of another activity', { activity: 'fruit-slice' }, 0],
  ['is unranked', { pauseCount: 1, confidentFrameCount: 0, isCompleted: false }, 50],
  ['has 6 jumps a second', { count: 360 }, 360],
  ['is faster', { count: 361 }, 0],
  ['has a player count above its total', { playerResults: [createResult(5000)] }, 0],
  ['has two players', { players: 2, playerResults: [createResult(20), createResult(30)] }, 20],
])('a session that %s', (_description, options, expectedCount) => {
  expect(getCount(options)).toBe(expectedCount);
});
