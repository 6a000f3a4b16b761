import { describe, expect, test } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { createRandom } from '@/core/math/random';
import { createSession } from '@/core/session/createSession';
import { createSettings } from '@/core/session/createSettings';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { PARTY_PLAYER } from '@/dev/bots/party';
import { capturePose, getCameraAspectRatio, getPlacement } from '@/dev/simulation/simulatedCamera';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { createMove } from './moves';
import { PARTY_RULES } from './rules';
import { STAGE_IDS } from './stages';
import { computeStars } from './stars';

const BEAT_MS = 10_000;
const POSE_INTERVAL_MS = 40;
const HIGH_MOVE = createMove('high', false);

/** Plays one note at `BEAT_MS`. The player holds `posture` from the capture time `arrivalMs` on. */
function playNote({
  arrivalMs,
  audioOffsetMs = 0,
  deliveryDelayMs = 0,
  move = HIGH_MOVE,
  posture = move.posture,
  sectionKind = 'verse',
}) {
  const session = createSession(createSettings('party', { audioOffsetMs }), PARTY_RULES);
  const { stage, state } = session;
  state.chart.notes = [{ timeMs: BEAT_MS, move, section: { kind: sectionKind } }];
  const runner = createSessionRunner(session, 0);
  const noise = createRandom(1);
  runner.dispatchInput({ type: 'start', countdownMs: 0 });
  for (let timestampMs = 0; timestampMs < BEAT_MS + 2000; timestampMs += POSE_INTERVAL_MS) {
    const pose = capturePose(
      timestampMs >= arrivalMs ? posture : STANDING_POSTURE,
      getPlacement(stage, 0, 1, 170),
      stage,
      noise,
    );
    runner.processFrame(
      { timestampMs, aspectRatio: getCameraAspectRatio(stage), poses: [pose] },
      timestampMs + deliveryDelayMs,
    );
  }
  return { ...state.dancers[0].judgements[0], score: session.players[0].score };
}

function playStage(overrides, createBot = PARTY_PLAYER.createBot, options = {}) {
  return simulateSession({
    settings: createSettings('party', overrides),
    rules: PARTY_RULES,
    createBot,
    ...options,
  });
}

const createIdleBot = () => () => STANDING_POSTURE;
const createHostOnlyBot = (playerIndex) => (playerIndex === 0 ? PARTY_PLAYER.createBot() : createIdleBot());

describe('judging a note', () => {
  test('with a 200 ms audio offset, a pose captured at 10.20 s and delivered at 10.32 s is exactly on a 10 s beat', () => {
    expect(playNote({ audioOffsetMs: 200, arrivalMs: 10_200, deliveryDelayMs: 120 })).toMatchObject({
      grade: 'perfect',
      timingErrorMs: 0,
    });
  });

  test.each([
    [-1000, 'good', 10],
    [-160, 'good', 10],
    [-120, 'perfect', 20],
    [120, 'perfect', 20],
    [160, 'good', 10],
    [240, 'good', 10],
    [320, 'miss', 0],
  ])('arriving %i ms after the beat is %s, however late the pose is delivered', (offsetMs, grade, score) => {
    for (const deliveryDelayMs of [0, 400])
      expect(playNote({ arrivalMs: BEAT_MS + offsetMs, deliveryDelayMs })).toMatchObject({ grade, score });
  });

  test('a chorus doubles the points', () => {
    expect(playNote({ arrivalMs: BEAT_MS, sectionKind: 'chorus' }).score).toBe(40);
  });

  test('holding the position from the start misses', () => {
    expect(playNote({ arrivalMs: 0 }).grade).toBe('miss');
  });

  test.each([
    ['the wrong side', HIGH_MOVE, createMove('high', true), 'miss'],
    ['one of two targets', createMove('highs', false), HIGH_MOVE, 'miss'],
    ['the arms of a whole-body pose', createMove('crane', false), createMove('wings', false), 'miss'],
    ['an arm pose with any legs', createMove('wings', false), createMove('crane', false), 'perfect'],
  ])('%s', (_, move, { posture }, grade) => {
    expect(playNote({ arrivalMs: BEAT_MS, move, posture }).grade).toBe(grade);
  });
});

describe('a stage', () => {
  test.each(STAGE_IDS)(
    '%s gives three stars to an adult and to a child on a slow camera, and nothing for standing',
    (variant) => {
      expect(playStage({ variant }).record.statistics.stars).toBe(3);
      expect(
        playStage({ variant, heightCm: 120 }, undefined, { posesPerSec: 12 }).record.statistics.stars,
      ).toBe(3);
      expect(playStage({ variant }, createIdleBot, { posesPerSec: 12 }).record).toMatchObject({
        score: 0,
        statistics: { stars: 0 },
      });
    },
  );

  test('the audio offset makes up for a late speaker', () => {
    const createLateBot =
      () =>
      ({ session, actionTimeMs }) =>
        sampleAnimation(session.state.choreography, Math.max(0, actionTimeMs - 400));
    expect(playStage({ audioOffsetMs: 400 }, createLateBot).record.statistics.stars).toBe(3);
    expect(playStage({}, createLateBot).record.statistics.stars).toBeLessThan(2);
  });

  test('leaving before the end earns no star', () => {
    const { statistics } = playStage({}, undefined, { maxDurationSec: 55 }).record;
    expect(statistics.accuracyPercent).toBeGreaterThan(65);
    expect(statistics.stars).toBe(0);
  });

  test('stars start at 40, 65 and 85 percent', () => {
    expect([39, 40, 64, 65, 84, 85].map(computeStars)).toEqual([0, 1, 1, 2, 2, 3]);
  });

  test('an unknown stage is refused', () => {
    expect(() => playStage({ variant: '4-1' })).toThrow('"4-1" is not a Party stage id');
  });
});

describe('two players', () => {
  test('together they share their stars and earn a bonus in unison', () => {
    const [both, hostOnly] = [undefined, createHostOnlyBot].map(
      (createBot) => playStage({ playerMode: 'cooperative' }, createBot).record,
    );
    expect([both.statistics.stars, hostOnly.statistics.stars]).toEqual([3, 1]);
    expect(both.playerResults[0].score).toBeGreaterThan(hostOnly.playerResults[0].score);
  });

  test('against each other, the more accurate one wins each of the four rounds', () => {
    const [cooperative, competitive] = ['cooperative', 'competitive'].map(
      (playerMode) => playStage({ playerMode }, createHostOnlyBot).record,
    );
    expect(competitive.playerResults.map(({ score }) => score)).toEqual([cooperative.score + 4 * 200, 0]);
    expect(competitive.statistics.stars).toBe(3);
  });
});
