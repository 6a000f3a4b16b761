import { describe, expect, it } from 'vitest';

import { createSampleSession } from '@/dev/database/sampleRecords';

import { getUnrankedReason, isStandardMode } from './ranking';

function createRopeRecord(getCountInSecond, overrides = {}) {
  let count = 0;
  const timeline = Array.from({ length: 60 }, (_, index) => (count += getCountInSecond(index)));
  const totals = { count, score: count, maxCombo: count, missCount: 0 };
  return {
    ...createSampleSession(),
    ...totals,
    playerResults: [totals],
    countTimeline: timeline,
    scoreTimeline: timeline,
    ...overrides,
  };
}

describe('getUnrankedReason', () => {
  it.each([
    [{ frameCount: 100, confidentFrameCount: 79 }, 'lowConfidence'],
    [{ frameCount: 100, confidentFrameCount: 80 }, null],
    [{ frameCount: 0, confidentFrameCount: 0 }, 'lowConfidence'],
    [{ pauseCount: 1 }, 'paused'],
    [{ isCompleted: false }, 'incomplete'],
    [{ players: 2 }, 'twoPlayers'],
    [{ count: 300 }, 'tooFast'],
    [{ target: 30 }, 'tooFast'],
  ])('maps %o to %s', (overrides, expectedReason) => {
    expect(getUnrankedReason(createRopeRecord(() => 2, overrides))).toBe(expectedReason);
  });

  it('limits the rope rate to 6 per second over any 5 s', () => {
    expect(getUnrankedReason(createRopeRecord(() => 6))).toBeNull();
    expect(getUnrankedReason(createRopeRecord((index) => (index === 20 ? 22 : 2)))).toBeNull();
    expect(getUnrankedReason(createRopeRecord((index) => (index === 20 ? 23 : 2)))).toBe('tooFast');
  });
});

it('takes 60 s as the standard mode of rope', () => {
  expect(
    [30, 60, 180].map((target) => isStandardMode({ activity: 'rope', mode: 'timed', target, variant: '' })),
  ).toEqual([false, true, false]);
});
