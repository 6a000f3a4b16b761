import { expect, test } from 'vitest';

import type { PoseFrame } from '@/core/pose/types';
import { TEST_ITEMS, type TestItem } from '@/core/schemas/fitnessTest';
import { createSession } from '@/core/session/createSession';
import { createSessionRunner } from '@/core/session/sessionRunner';
import { createFitnessTestSettings } from '@/dev/testing/createFitnessTestSettings';
import { readLabeledTraces } from '@/dev/testing/recordedMotion';

import { FITNESS_TEST_RULES } from './rules';
import { startMeasuring } from './transitions';
import type { FitnessTestState } from './types';

function measureItem(item: TestItem, frames: PoseFrame[]): FitnessTestState {
  const session = createSession(createFitnessTestSettings(), FITNESS_TEST_RULES);
  const runner = createSessionRunner(session, frames[0].timestampMs);
  runner.dispatchInput({ type: 'start', countdownMs: 0 });
  session.state.itemIndex = TEST_ITEMS.indexOf(item);
  startMeasuring(session.state, session);
  for (const frame of frames) runner.processFrame(frame, frame.timestampMs);
  return session.state;
}

/** A distance is measured once the landing is still, and a trace can end before that. */
function holdLastFrame(frames: PoseFrame[]): PoseFrame[] {
  const lastFrame = frames[frames.length - 1];
  return [
    ...frames,
    ...Array.from({ length: 60 }, (_, index) => ({
      ...lastFrame,
      timestampMs: lastFrame.timestampMs + 33 * (index + 1),
    })),
  ];
}

test.each(readLabeledTraces(/^sit-up$/))('$id is counted within its label', ({ frames, expectedCounts }) => {
  expect(Math.abs(measureItem('sit-up', frames).repetitionCount - expectedCounts[0])).toBeLessThanOrEqual(1);
});

test.each(readLabeledTraces(/^long-jump$/))('$id is one attempt', ({ frames }) => {
  expect(measureItem('long-jump', holdLastFrame(frames)).attemptsCm).toHaveLength(1);
});

test.each(readLabeledTraces(/^(rope|squat|jumping-jack)$/))('$id gives neither distance', ({ frames }) => {
  expect((['long-jump', 'sit-and-reach'] as const).map((item) => measureItem(item, frames).results)).toEqual([
    {},
    {},
  ]);
});
