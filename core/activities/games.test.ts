import { beforeAll, describe, expect, it } from 'vitest';

import { STANDING_POSTURE } from '@/core/animation/posture';
import { computeSum } from '@/core/math/scalar';
import { sessionRecordSchema } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';
import { getUnrankedReason } from '@/core/session/ranking';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createFlailingBot } from '@/dev/bots/flailingBot';
import { createSlowPipeline } from '@/dev/simulation/createSlowPipeline';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { ACTIVITY_DEFINITIONS } from './definitions';
import { RULES_LOADERS } from './rulesRegistry';

const SEEDS = [11, 12, 13];

const getTotalScore = (records) => computeSum(records.map((record) => record.score));

function expectScoresWithin15Percent(...recordLists) {
  const scores = recordLists.map(getTotalScore);
  expect(Math.min(...scores) / Math.max(...scores), scores.join(' against ')).toBeGreaterThanOrEqual(0.85);
}

describe.each(Object.entries(SKILLED_PLAYERS))('%s', (activityId, skilledPlayer) => {
  /** The defaults are the baseline, a skilled adult on a slow camera. Each test changes one of them. */
  function playGame(
    seed,
    { createBot = skilledPlayer.createBot, posesPerSec = 15, transformFrame, ...overrides } = {},
  ) {
    const settings = createSettings(activityId, {
      heightCm: 190,
      ...overrides,
      seed,
    });
    const rules = RULES_LOADERS[activityId]();
    return simulateSession({
      settings,
      rules,
      posesPerSec,
      transformFrame,
      createBot: (playerIndex) => createBot(seed, playerIndex),
    }).record;
  }
  const playSeeds = (options) => SEEDS.map((seed) => playGame(seed, options));

  let baselineRecords;
  beforeAll(() => {
    baselineRecords = playSeeds();
  });

  it('gives the same result for the same seed and poses', () => {
    expect(playGame(SEEDS[0])).toEqual(baselineRecords[0]);
  });

  it('gives a motionless player nothing, and still ends', () => {
    // Keypoint noise looks fastest at the highest pose rate.
    const record = playGame(SEEDS[0], {
      createBot: () => () => STANDING_POSTURE,
      posesPerSec: 30,
      heightCm: 170,
    });
    expect(record).toMatchObject({ score: 0, count: 0, isCompleted: true });
    expect(skilledPlayer.hasWon(record)).toBe(false);
  });

  it('lets a skilled player win most games, with valid and ranked records', () => {
    expect(baselineRecords.filter(skilledPlayer.hasWon).length).toBeGreaterThanOrEqual(2);
    for (const record of baselineRecords) {
      expect(sessionRecordSchema.parse(record)).toEqual(record);
      expect(getUnrankedReason(record)).toBeNull();
    }
  });

  it('scores skill at least three times as high as flailing', () => {
    const flailingScore = getTotalScore(playSeeds({ createBot: createFlailingBot }));
    expect(getTotalScore(baselineRecords)).toBeGreaterThanOrEqual(3 * flailingScore);
  });

  it('scores alike at 15 and 30 poses per second', () => {
    expectScoresWithin15Percent(baselineRecords, playSeeds({ posesPerSec: 30 }));
  });

  it('scores a 110 cm child and a 190 cm adult alike', () => {
    expectScoresWithin15Percent(baselineRecords, playSeeds({ heightCm: 110 }));
  });

  describe.each(ACTIVITY_DEFINITIONS[activityId].playerModes.slice(1))(
    'with two %s players',
    (playerMode) => {
      const playOnSlowDevice = (seed, createBot = skilledPlayer.createBot) =>
        playGame(seed, {
          playerMode,
          createBot,
          posesPerSec: 30,
          transformFrame: createSlowPipeline(10, seed),
        });

      it('lets both score', () => {
        const record = playGame(SEEDS[0], { playerMode });
        expect(record.isCompleted).toBe(true);
        expect(Math.min(...record.playerResults.map((result) => result.score))).toBeGreaterThan(0);
      });

      it('keeps 85% of the score at 10 late poses per second', () => {
        const fastScore = getTotalScore(playSeeds({ playerMode, posesPerSec: 30 }));
        expect(getTotalScore(SEEDS.map((seed) => playOnSlowDevice(seed)))).toBeGreaterThanOrEqual(
          0.85 * fastScore,
        );
      });

      if (playerMode !== 'competitive') return;

      it('scores skill three times as high as a flailing rival at 10 late poses per second', () => {
        const { playerResults } = playOnSlowDevice(SEEDS[0], (seed, playerIndex) =>
          playerIndex === 0 ? skilledPlayer.createBot() : createFlailingBot(seed),
        );
        expect(playerResults[0].score).toBeGreaterThan(3 * playerResults[1].score);
      });
    },
  );
});
