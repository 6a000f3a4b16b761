import { expect, test } from 'vitest';

import { LONG_JUMP_ANIMATION } from '@/core/animation/movements/longJump';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { TEST_ITEMS } from '@/core/schemas/fitnessTest';
import { sessionRecordSchema } from '@/core/schemas/session';
import { applyInput } from '@/core/session/applyInput';
import { CONTROL_POSTURE } from '@/core/session/controlGesture';
import { isWithinRateLimit } from '@/core/session/ranking';
import { replayFrames } from '@/core/session/replayFrames';
import { createFitnessTestBot } from '@/dev/bots/fitnessTest';
import { simulateSession } from '@/dev/simulation/simulateSession';
import { createFitnessTestSettings } from '@/dev/testing/createFitnessTestSettings';
import { runAnimation } from '@/dev/testing/detectorRuns';

import { FITNESS_TEST_RULES } from './rules';

const settings = createFitnessTestSettings();
const simulateTest = (options) =>
  simulateSession({ settings, rules: FITNESS_TEST_RULES, createBot: createFitnessTestBot, ...options });
const sendCommand = (session, name) => applyInput(session, { type: 'command', name, value: 0 });

test('a player who copies the demonstrations completes all four items without touching the phone', () => {
  const attemptCounts = [];
  const { record } = simulateTest({
    onFrame({ state }) {
      if (state.phase === 'rest') attemptCounts[state.itemIndex] = state.attemptsCm.length;
    },
  });
  expect(Object.keys(record.statistics)).toEqual(TEST_ITEMS);
  expect(attemptCounts).toEqual([0, 0, 3, 2]);
  const [{ distanceCm: noiselessDistanceCm }] = runAnimation('long-jump', LONG_JUMP_ANIMATION, {
    loopCount: 1,
  }).repetitions;
  expect(Math.abs(record.statistics['long-jump'] - noiselessDistanceCm)).toBeLessThanOrEqual(2);
  expect(record).toMatchObject({ isCompleted: true, pauseCount: 0 });
  expect(isWithinRateLimit(sessionRecordSchema.parse(record))).toBe(true);
});

test('a skipped item has no value, and leaves the test incomplete', () => {
  const { record, session } = simulateTest({
    onFrame: (current) => current.state.itemIndex !== 2 && sendCommand(current, 'advance'),
  });
  expect(session.phase).toBe('finished');
  expect(Object.keys(record.statistics)).toEqual(['long-jump']);
  expect(record.isCompleted).toBe(false);
});

test('a minute without a repetition asks for another attempt instead of recording 0', () => {
  const { session, record } = simulateTest({ createBot: () => () => STANDING_POSTURE, maxDurationSec: 62 });
  expect(session.state).toMatchObject({ itemIndex: 0, phase: 'framing', failures: ['nothingMeasured'] });
  expect(record.statistics).toEqual({});
});

test('a pause voids a timed item', () => {
  const { session } = simulateTest({
    maxDurationSec: 20,
    onFrame(current) {
      if (current.elapsedMs < 10_000 || current.pauseCount > 0) return;
      applyInput(current, { type: 'pause', reason: 'user' });
      applyInput(current, { type: 'resume' });
    },
  });
  expect([session.state.failures, session.state.results]).toEqual([['interrupted'], {}]);
});

test('a lost body voids a timed item without pausing the test', async () => {
  const frames = [];
  simulateTest({
    maxDurationSec: 20,
    onFrame: (_, frame) => frames.push(frame.timestampMs < 15_000 ? frame : { ...frame, poses: [] }),
  });
  const { phase, state } = replayFrames(settings, frames);
  expect([phase, state.failures, state.results]).toEqual(['running', ['bodyLost'], {}]);
});

test('a retake that measures nothing keeps the earlier result', () => {
  const skilledBot = createFitnessTestBot();
  let firstValue;
  const { session, record } = simulateTest({
    maxDurationSec: 140,
    createBot: () => (view) => (firstValue ? STANDING_POSTURE : skilledBot(view)),
    onFrame(current) {
      if (current.state.phase !== 'rest') return;
      firstValue = current.state.results.rope.value;
      sendCommand(current, 'retake');
    },
  });
  expect(firstValue).toBeGreaterThan(100);
  expect([session.state.failures, record.statistics]).toEqual([['nothingMeasured'], { rope: firstValue }]);
});

test('one long hold of the control pose skips one item', () => {
  const createBot =
    () =>
    ({ actionTimeMs }) =>
      actionTimeMs > 1000 ? CONTROL_POSTURE : STANDING_POSTURE;
  expect(simulateTest({ createBot, maxDurationSec: 10 }).session.state.itemIndex).toBe(1);
});
