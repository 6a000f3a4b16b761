import { describe, expect, it } from 'vitest';

import { STANDING_POSTURE } from '@/core/animation/posture';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { simulateEvent } from '@/dev/simulation/simulateEvent';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { RULES_LOADERS } from '../rulesRegistry';
import { createShowRules } from './createShowRules';
import { advanceRace, createRace, getRaceRank, getRivalDistanceM, RACE_EVENT } from './race';
import { createScorecard, getScorecardTotals } from './scorecard';
import { createSlidingMaximum } from './slidingMaximum';
import { computeStandings } from './standings';

const COURSE = { lengthM: 100, timeLimitSec: 30, rivalTimesSec: [12, 16, 20] };

function createRaceRules(speedMPerSec, count = 1) {
  return createShowRules({
    ...RACE_EVENT,
    openingKey: 'opening',
    createGame: (seed) => ({ race: createRace(COURSE, seed) }),
    applyPose: (_, context) => void (context.players[0].count = count),
    advanceGame: ({ race }, context) => advanceRace(race, context, speedMPerSec),
  });
}

const runRace = (rules, maxDurationSec) =>
  simulateEvent('kayak', rules, () => STANDING_POSTURE, maxDurationSec).record;

describe('standings', () => {
  it.each([
    ['points', [5, 9, 5, 1], [2, 1, 2, 4]],
    ['seconds', [61.2, 59.8, 70, 65], [2, 1, 4, 3]],
    ['strokes', [11, 11, 14, 12], [1, 1, 4, 3]],
    ['seconds', [null, 50, 60, 70], [4, 1, 2, 3]],
  ])('ranks %s %j as %j', (unit, results, expectedRanks) => {
    expect(computeStandings(results, unit).map(({ rank }) => rank)).toEqual(expectedRanks);
  });

  it("reveals the rivals' rounds as the player completes their own", () => {
    const scorecard = createScorecard(1, 3, (_, skill, roundIndex) => 2 * skill + roundIndex);
    expect(getScorecardTotals(scorecard)).toEqual([0, 0, 0, 0]);
    scorecard.ownRounds.push(4, 3);
    expect(getScorecardTotals(scorecard)).toEqual([7, 5, 3, 1]);
  });
});

describe('a race', () => {
  it.each([
    [9, 11.11, { rank: 1, wins: 1 }],
    [7, 14.29, { rank: 2, wins: 0 }],
  ])('at %i m/s is timed between ticks as %f s', (speedMPerSec, value, statistics) => {
    expect(runRace(createRaceRules(speedMPerSec))).toMatchObject({
      isCompleted: true,
      measurement: { value, unit: 'seconds' },
      statistics,
    });
  });

  it.each([
    ['misses the time limit', createRaceRules(3)],
    ['only drifted to the line', createRaceRules(9, 0)],
  ])('ranks a player who %s last, without a result', (_, rules) => {
    const record = runRace(rules);
    expect([record.measurement, record.score, record.statistics.rank]).toEqual([undefined, 0, 4]);
  });

  it('has no rank when the session ends before the podium', () => {
    expect(runRace(createRaceRules(9), 5).statistics).toEqual({});
  });

  it('takes its rivals from the seed, and each crosses the line at their time', () => {
    const createSeededRace = (seed) =>
      createSession(createSettings('kayak', { seed }), createRaceRules(0)).state.game.race;
    const race = createSeededRace(7);
    expect(createSeededRace(7)).toEqual(race);
    expect(createSeededRace(8)).not.toEqual(race);
    race.rivalTimesSec.forEach((timeSec, index) =>
      expect(getRivalDistanceM(race, index + 1, timeSec * 1000)).toBeCloseTo(100),
    );
  });

  it('counts penalties in the live rank', () => {
    const race = { ...createRace(COURSE, 1), distanceM: 60 };
    expect([getRaceRank(race, 6000), getRaceRank({ ...race, penaltySec: 10 }, 6000)]).toEqual([1, 4]);
  });
});

it.each([
  ['basketball', 12],
  ['penalty-kick', 12],
  ['curling', 20],
  ['golf', 40],
  ['swimming', 150],
])('%s counts down the last 5 s before its timeout of %i s', (eventId, timeoutSec) => {
  const warnings = [];
  simulateSession({
    settings: createSettings(eventId),
    rules: RULES_LOADERS[eventId](),
    createBot: () => () => STANDING_POSTURE,
    posesPerSec: 10,
    maxDurationSec: timeoutSec + 1,
    onFrame({ audioCues, elapsedMs, state }) {
      if (audioCues.splice(0).some(({ sound }) => sound === 'countdown') && elapsedMs > 0)
        warnings.push([state.warningSec, Math.round(elapsedMs / 1000)]);
    },
  });
  expect(warnings).toEqual([5, 4, 3, 2, 1].map((remainingSec) => [remainingSec, timeoutSec - remainingSec]));
});

it('keeps a maximum for the length of its window', () => {
  const addSample = createSlidingMaximum(1000);
  expect([addSample(5, 0), addSample(3, 600), addSample(1, 1000), addSample(2, 1001)]).toEqual([5, 5, 5, 3]);
});
