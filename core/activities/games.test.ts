import { describe, expect, it } from 'vitest';

import { STANDING_POSTURE } from '@/core/animation/posture';
import { computeSum } from '@/core/math/scalar';
import { sessionRecordSchema } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';
import { getUnrankedReason } from '@/core/session/ranking';
import { SKILLED_PLAYERS } from '@/dev/bots/botRegistry';
import { createFlailingBot } from '@/dev/bots/flailingBot';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { ACTIVITY_DEFINITIONS } from './definitions';
import { RULES_LOADERS } from './rulesRegistry';

const SEEDS = [11, 12, 13];

function expectWithin15Percent(first, second) {
  expect(
    Math.min(first, second) / Math.max(first, second),
    `${first} against ${second}`,
  ).toBeGreaterThanOrEqual(0.85);
}

describe.each(Object.entries(SKILLED_PLAYERS))('%s', (activityId, skilledPlayer) => {
  async function playGame(
    seed,
    { createBot = skilledPlayer.createBot, posesPerSec = 30, ...overrides } = {},
  ) {
    const settings = createSettings(activityId, { ...skilledPlayer.settings, ...overrides, seed });
    const rules = RULES_LOADERS[activityId]();
    return simulateSession({ settings, rules, posesPerSec, createBot: () => createBot(seed) }).record;
  }
  const playSeeds = (options) => Promise.all(SEEDS.map((seed) => playGame(seed, options)));
  const getTotalScore = (records) => computeSum(records.map((record) => record.score));
  let skilledRecords;
  const getSkilledRecords = () => (skilledRecords ??= playSeeds());

  it('gives the same result for the same seed and poses', async () => {
    expect(await playGame(SEEDS[0])).toEqual((await getSkilledRecords())[0]);
  });

  it('gives a motionless player nothing, and still ends', async () => {
    const record = await playGame(SEEDS[0], { createBot: () => () => STANDING_POSTURE });
    expect(record).toMatchObject({ score: 0, count: 0, isCompleted: true });
    expect(skilledPlayer.hasWon(record)).toBe(false);
  });

  it('lets a skilled player win most games, with valid and ranked records', async () => {
    const records = await getSkilledRecords();
    expect(records.filter(skilledPlayer.hasWon).length).toBeGreaterThanOrEqual(2);
    for (const record of records) {
      expect(sessionRecordSchema.parse(record)).toEqual(record);
      expect(getUnrankedReason(record)).toBeNull();
    }
  });

  it('scores skill at least three times as high as flailing', async () => {
    const flailingScore = getTotalScore(await playSeeds({ createBot: createFlailingBot }));
    expect(getTotalScore(await getSkilledRecords())).toBeGreaterThanOrEqual(3 * flailingScore);
  });

  it('scores alike at 15 and 30 poses per second', async () => {
    expectWithin15Percent(
      getTotalScore(await playSeeds({ posesPerSec: 15 })),
      getTotalScore(await getSkilledRecords()),
    );
  });

  it('scores a 110 cm child and a 190 cm adult alike', async () => {
    expectWithin15Percent(
      getTotalScore(await playSeeds({ heightCm: 110 })),
      getTotalScore(await playSeeds({ heightCm: 190 })),
    );
  });

  it.each(ACTIVITY_DEFINITIONS[activityId].playerModes.slice(1))(
    'lets both %s players score',
    async (playerMode) => {
      const record = await playGame(SEEDS[0], { playerMode });
      expect(record.isCompleted).toBe(true);
      expect(Math.min(...record.playerResults.map((result) => result.score))).toBeGreaterThan(0);
    },
  );
});
