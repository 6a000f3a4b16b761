import { expect, test } from 'vitest';

import { STANDING_POSTURE } from '@/core/animation/posture';
import { EXERCISE_NAMES, EXERCISES } from '@/core/fitness/exercises';
import { isWorkoutFinished } from '@/core/fitness/workoutResult';
import { sessionRecordSchema } from '@/core/schemas/session';
import { applyInput } from '@/core/session/applyInput';
import { isWithinRateLimit } from '@/core/session/ranking';
import { replayFrames } from '@/core/session/replayFrames';
import { createWorkoutBot } from '@/dev/bots/workout';
import { simulateSession } from '@/dev/simulation/simulateSession';
import { createWorkoutSettings } from '@/dev/testing/createWorkoutSettings';

import { SKIP_COMMAND } from './definition';
import { WORKOUT_RULES } from './rules';

const playWorkout = (entries, options) =>
  simulateSession({
    settings: createWorkoutSettings(entries),
    rules: WORKOUT_RULES,
    createBot: createWorkoutBot,
    ...options,
  });
const getExercises = (measure) =>
  EXERCISE_NAMES.filter((name) => name !== 'rest' && EXERCISES[name].measure === measure);

function collectSpokenKeys(entries, options) {
  const cues = [];
  playWorkout(entries, { ...options, onFrame: (session) => cues.push(...session.audioCues.splice(0)) });
  return cues.flatMap(({ message }) => (message?.key.startsWith('fitness.') ? [message.key] : []));
}

test.each(getExercises('repetitions'))(
  'copying the %s demonstration counts without a fault, and standing does not',
  (name) => {
    const { record } = playWorkout([[name, 15]]);
    expect(record.count).toBeGreaterThanOrEqual(3);
    expect(record).toMatchObject({
      missCount: 0,
      isCompleted: true,
      statistics: { [`count-${name}`]: record.count },
    });
    expect(isWithinRateLimit(sessionRecordSchema.parse(record))).toBe(true);
    expect(playWorkout([[name, 8]], { createBot: () => () => STANDING_POSTURE }).record.score).toBe(0);
  },
);

test.each(getExercises('hold'))('a %s counts its seconds, but no repetitions', (name) => {
  const { record } = playWorkout([[name, 15]]);
  expect(record.count).toBe(0);
  expect(record.statistics[`count-${name}`]).toBeGreaterThanOrEqual(8);
  expect(record.statistics[`count-${name}`]).toBeLessThanOrEqual(15);
});

test.each(getExercises('timed'))('the timed move %s invents no count', (name) => {
  expect(playWorkout([[name, 8]]).record).toMatchObject({
    count: 0,
    score: 0,
    durationSec: 8,
    pauseCount: 0,
    isCompleted: true,
  });
});

test('calories sum over the moves', () => {
  const { record } = playWorkout([
    ['rope', 20],
    ['rest', 10],
    ['squat', 30],
  ]);
  expect(record.calories).toBeCloseTo(((11 * 20 + 1.5 * 10 + 3.8 * 30) * 60) / 3600, 1);
  expect(isWorkoutFinished(record)).toBe(true);
});

test('a workout that ends early keeps what was done', () => {
  const { record } = playWorkout(
    [
      ['squat', 10],
      ['jumping-jack', 30],
      ['punch', 30],
    ],
    { maxDurationSec: 15 },
  );
  expect(record).toMatchObject({
    durationSec: 15,
    statistics: { 'sec-squat': 10, 'sec-jumping-jack': 5, finishedMoveCount: 1 },
  });
  expect(record.count).toBe(record.statistics['count-squat'] + record.statistics['count-jumping-jack']);
  expect(isWorkoutFinished(record)).toBe(false);
});

test('skipping through a workout does not finish it', () => {
  const { record } = playWorkout(
    [
      ['squat', 30],
      ['punch', 30],
    ],
    {
      onFrame(session) {
        if (session.state.results.at(-1).durationMs >= 2000)
          applyInput(session, { type: 'command', name: SKIP_COMMAND, value: 0 });
      },
    },
  );
  expect(record.durationSec).toBe(4);
  expect(isWorkoutFinished(record)).toBe(false);
});

test.each([
  ['squat', 'paused'],
  ['sit-up', 'running'],
  ['burpee', 'running'],
  ['rest', 'running'],
])('8 s without a body during %s leave the workout %s', async (moveId, expectedPhase) => {
  const frames = Array.from({ length: 80 }, (_, index) => ({
    timestampMs: index * 100,
    aspectRatio: 16 / 9,
    poses: [],
  }));
  expect(
    replayFrames(
      createWorkoutSettings([
        [moveId, 30],
        ['punch', 30],
      ]),
      frames,
    ).phase,
  ).toBe(expectedPhase);
});

test('prompts announce each move, its halfway point and the change of position', () => {
  expect(
    collectSpokenKeys([
      ['squat', 30],
      ['quad-stretch', 10],
      ['sit-up', 8],
    ]),
  ).toEqual(
    ['start', 'halfway', 'next', 'start', 'switchSides', 'next', 'startLast'].map(
      (name) => `fitness.prompts.${name}`,
    ),
  );
});

test('a player who counts nothing is told the position', () => {
  expect(collectSpokenKeys([['toe-touch', 12]], { createBot: () => () => STANDING_POSTURE })).toContain(
    'fitness.positions.sideways',
  );
});
