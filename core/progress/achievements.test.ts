import fc from 'fast-check';
import { expect, test } from 'vitest';

import englishText from '@/assets/locales/en/progress.json';
import { ACTIVITY_IDS } from '@/core/activities/ids';
import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import { computeSum } from '@/core/math/scalar';
import { createSettings } from '@/core/session/createSettings';
import { shiftLocalDate } from '@/core/time/dayIndex';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createSampleSession } from '@/dev/database/sampleRecords';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { ACHIEVEMENTS } from './achievements';
import {
  aggregateSession,
  getAggregateIds,
  MAX_COUNTED_STREAK_DAYS,
  MEASURE_AGGREGATE_ID,
} from './aggregateSession';
import { evaluateAchievements, getMeasureValue } from './evaluateAchievements';
import { MAX_BUCKET_INDEX } from './getContribution';
import { MEASURES, STREAK_MEASURE } from './measures';

function aggregateHistory(addedSessions, deletedSessions = []) {
  const stored = {};
  const applySession = (session, sign) =>
    aggregateSession(
      Object.fromEntries(getAggregateIds([session]).map((id) => [id, (stored[id] ??= {})])),
      session,
      sign,
    );
  addedSessions.forEach((session) => applySession(session, 1));
  deletedSessions.forEach((session) => applySession(session, -1));
  return stored[MEASURE_AGGREGATE_ID] ?? {};
}

const getUnlockedIds = (overrides) =>
  evaluateAchievements(aggregateHistory([createSampleSession(overrides)]), [])
    .filter(({ isUnlocked }) => isUnlocked)
    .map(({ id }) => id);

const getOwnAchievements = (activity) =>
  ACHIEVEMENTS.filter(({ measure }) => MEASURES[measure]?.where?.activity?.join() === activity);

test('every activity has an achievement, and every achievement its own id and text', () => {
  expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(30);
  expect(ACTIVITY_IDS.filter((activity) => getOwnAchievements(activity).length === 0)).toEqual([]);
  expect(Object.keys(englishText.achievements)).toEqual(ACHIEVEMENTS.map(({ id }) => id));
});

test('no target exceeds what its counter can hold', () => {
  const getCapacity = (name) => {
    if (name === STREAK_MEASURE) return MAX_COUNTED_STREAK_DAYS;
    const { max, bucketSize = 1, distinct, where } = MEASURES[name];
    if (distinct) return (where?.[distinct] ?? ACTIVITY_IDS).length;
    return max ? MAX_BUCKET_INDEX * bucketSize : Infinity;
  };
  expect(ACHIEVEMENTS.filter(({ measure, target }) => target > getCapacity(measure))).toEqual([]);
});

test.each(Object.entries(SKILLED_PLAYERS))(
  'skilled %s games advance all of its achievements',
  (activity, player) => {
    const rules = RULES_LOADERS[activity]();
    let remaining = getOwnAchievements(activity);
    for (let seed = 11; seed <= 12 && remaining.length > 0; seed++) {
      const settings = createSettings(activity, { seed });
      const { record } = simulateSession({ settings, rules, createBot: () => player.createBot(seed) });
      const measures = aggregateHistory([record]);
      remaining = remaining.filter(({ measure }) => getMeasureValue(measures, measure) === 0);
    }
    expect(remaining).toEqual([]);
  },
);

test('a rule needs its exact target and mode', () => {
  expect(getUnlockedIds({ count: 99 })).toEqual(['firstSession']);
  expect(getUnlockedIds({ count: 100 })).toEqual(['firstSession', 'fastMinute']);
  expect(getUnlockedIds({ count: 150, target: 180, durationSec: 180 })).toEqual(['firstSession']);
});

test("standing still, an impossible rate and a guest's jumps unlock nothing", () => {
  expect(getUnlockedIds({ count: 0 })).toEqual([]);
  expect(getUnlockedIds({ count: 1000 })).toEqual([]);
  const playerResults = [10, 210].map((count) => ({ count, score: count, maxCombo: count, missCount: 0 }));
  expect(getUnlockedIds({ count: 220, players: 2, playerResults })).toEqual([
    'firstSession',
    'twoPlayerSession',
  ]);
});

test('a workout of timed stretches counts, although its count is 0', () => {
  const workout = { activity: 'workout', mode: 'free', count: 0, durationSec: 3600 };
  expect(getUnlockedIds({ ...workout, statistics: { moveCount: 5, finishedMoveCount: 5 } })).toEqual([
    'firstSession',
    'firstHour',
    'firstWorkout',
  ]);
  expect(getUnlockedIds({ ...workout, statistics: { moveCount: 5, finishedMoveCount: 0 } })).toEqual([]);
});

test('an out-of-range statistic leaves no trace after its deletion', () => {
  const [valid, ...outOfRangeSession] = [1200, 1e300, -5000].map((distanceM) =>
    createSampleSession({ activity: 'outdoor-run', score: 0, statistics: { distanceM } }),
  );
  expect(
    getMeasureValue(aggregateHistory([valid, ...outOfRangeSession], outOfRangeSession), 'runDistanceM'),
  ).toBe(1200);
});

test('after any order of additions and deletions, the measures equal a scan of the remaining sessions', () => {
  // The dates cross a boundary between day pages, and can form a streak longer than the counted maximum.
  const dates = Array.from({ length: 40 }, (_, index) => shiftLocalDate('2027-01-25', index));
  const entryArbitrary = fc.record({
    localDate: fc.constantFrom(...dates),
    durationSec: fc.constantFrom(200, 300, 600),
    dailyGoalMin: fc.constantFrom(5, 10),
    count: fc.integer({ min: 1, max: 400 }),
    isDeleted: fc.constantFrom(false, false, false, true),
  });
  const observedStreaks = new Set();
  const property = fc.property(fc.array(entryArbitrary, { maxLength: 300, size: 'max' }), (entries) => {
    const sessions = entries.map((entry) => createSampleSession({ ...entry, mode: 'free' }));
    const remaining = sessions.filter(({ isDeleted }) => !isDeleted);
    const measures = aggregateHistory(
      sessions,
      sessions.filter(({ isDeleted }) => isDeleted),
    );
    const goalFlags = dates.map((date) => {
      const daySessions = remaining.filter(({ localDate }) => localDate === date);
      const goalSec = 60 * Math.min(...daySessions.map(({ dailyGoalMin }) => dailyGoalMin));
      return Number(computeSum(daySessions.map(({ durationSec }) => durationSec)) >= goalSec);
    });
    const bestStreakDays = Math.max(
      ...goalFlags
        .join('')
        .split('0')
        .map((run) => run.length),
    );
    observedStreaks.add(bestStreakDays);

    expect(getMeasureValue(measures, 'bestStreakDays')).toBe(
      Math.min(MAX_COUNTED_STREAK_DAYS, bestStreakDays),
    );
    expect(getMeasureValue(measures, 'jumpCount')).toBe(computeSum(remaining.map(({ count }) => count)));
    expect(getMeasureValue(measures, 'bestJumpCombo')).toBe(
      Math.max(0, ...remaining.map(({ count }) => count)),
    );
    expect(measures).toEqual(aggregateHistory(remaining.reverse()));
  });
  fc.assert(property, { seed: 3, numRuns: 60, unbiased: true });
  expect(Math.max(...observedStreaks)).toBeGreaterThan(MAX_COUNTED_STREAK_DAYS);
});
