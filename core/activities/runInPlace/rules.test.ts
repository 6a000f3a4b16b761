import { expect, test } from 'vitest';

import { MOVEMENTS } from '@/core/animation/movements/registry';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { createSettings } from '@/core/session/createSettings';
import { getUnrankedReason } from '@/core/session/ranking';
import { createRunInPlaceBot } from '@/dev/bots/runInPlace';
import { simulateSession } from '@/dev/simulation/simulateSession';

import { getInPlaceCadencePerMin, RUN_IN_PLACE_RULES } from './rules';

const { animation, repetitionCount } = MOVEMENTS['run-in-place'];
const EXPECTED_CADENCE_PER_MIN = (60_000 * repetitionCount) / animation.durationMs;

const runMinute = (overrides, createBot = createRunInPlaceBot) =>
  simulateSession({
    settings: createSettings('run-in-place', overrides),
    rules: RUN_IN_PLACE_RULES,
    createBot,
  });

test('a minute of running gives its steps, cadence and distance, and is ranked', () => {
  const { record, session } = runMinute();
  expect(Math.abs(record.count - EXPECTED_CADENCE_PER_MIN)).toBeLessThanOrEqual(2);
  expect(
    Math.abs(getInPlaceCadencePerMin(session.state, session.elapsedMs) - EXPECTED_CADENCE_PER_MIN),
  ).toBeLessThanOrEqual(2);
  expect(record.statistics.distanceM / record.count).toBeCloseTo(0.55 * 1.7, 1);
  expect(session.state.milestoneCount).toBe(1);
  expect(getUnrankedReason(record)).toBeNull();
});

test('distance follows height, and a child overtakes joggers too', () => {
  const [child, adult] = [120, 180].map((heightCm) => runMinute({ heightCm }).record.statistics);
  expect(adult.distanceM / child.distanceM).toBeCloseTo(1.5, 1);
  expect(child.overtakeCount).toBeGreaterThan(0);
});

test('standing covers no distance, and the cadence returns to 0 after a stop', () => {
  expect(runMinute({}, () => () => STANDING_POSTURE).record).toMatchObject({
    count: 0,
    statistics: { distanceM: 0, overtakeCount: 0 },
  });
  const runningBot = createRunInPlaceBot();
  const { session, record } = runMinute(
    {},
    () => (view) => (view.actionTimeMs < 55_000 ? runningBot(view) : STANDING_POSTURE),
  );
  expect(record.count).toBeGreaterThan(100);
  expect(getInPlaceCadencePerMin(session.state, session.elapsedMs)).toBe(0);
});
