import { createLongJumpDetector } from '@/core/detectors/distances/longJump';
import { createSitAndReachDetector } from '@/core/detectors/distances/sitAndReach';
import { createSitUpDetector } from '@/core/detectors/exercises/sitUp';
import { createRopeDetector } from '@/core/detectors/rope/ropeDetector';
import type { DetectorFactory } from '@/core/detectors/types';
import { getDisplayQuantity } from '@/core/fitnessTest/messages';
import type { TestItem } from '@/core/schemas/fitnessTest';
import { createControlGesture } from '@/core/session/controlGesture';
import { announceHint, playSound, speakMessage } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { getCurrentItem, getNextItem } from './selectors';
import type { FitnessTestState, ItemPhase, MeasurementFailure } from './types';

const DETECTOR_FACTORIES: Record<TestItem, DetectorFactory> = {
  rope: createRopeDetector,
  'sit-up': createSitUpDetector,
  'long-jump': createLongJumpDetector,
  'sit-and-reach': createSitAndReachDetector,
};
/** After this many failures in a row the user chooses between Retake and Skip, so the test cannot loop. */
const MAX_FAILURE_COUNT = 3;
const FAILURE_HINT_DURATION_MS = 4000;

export function enterPhase(state: FitnessTestState, context: ActivityContext, phase: ItemPhase): void {
  state.phase = phase;
  state.phaseTickCount = 0;
  state.initialPauseCount = context.pauseCount;
  state.controlGesture = createControlGesture();
  state.framedDurationMs = 0;
  state.detector = null;
  context.hint = null;
}

export function startItem(state: FitnessTestState, context: ActivityContext): void {
  enterPhase(state, context, 'framing');
  state.failures = [];
  speakMessage(context, { key: 'fitnessTest.speech.briefing', values: { item: getCurrentItem(state) } });
}

export function startNextItem(state: FitnessTestState, context: ActivityContext): void {
  state.isFinished = getNextItem(state) === undefined;
  if (state.isFinished) return;
  state.itemIndex += 1;
  startItem(state, context);
}

export function startMeasuring(state: FitnessTestState, context: ActivityContext): void {
  enterPhase(state, context, 'measuring');
  state.detector = DETECTOR_FACTORIES[getCurrentItem(state)]({ heightCm: context.settings.heightCm });
  state.repetitionCount = 0;
  state.attemptsCm = [];
  state.lastPoseMs = context.elapsedMs;
  state.lastAttemptMs = context.elapsedMs;
  state.untrackedDurationMs = 0;
}

export function startRest(state: FitnessTestState, context: ActivityContext): void {
  enterPhase(state, context, 'rest');
  const result = state.results[getCurrentItem(state)];
  if (!result) return;
  const { count, unit } = getDisplayQuantity(result.item, result.value, context.settings.unitSystem);
  playSound(context, 'milestone');
  speakMessage(context, {
    key: 'fitnessTest.speech.result',
    values: { count, unit, grade: result.grade },
  });
}

/** Discards the measurement in progress and asks for another. An earlier result of the item stays. */
export function failMeasurement(
  state: FitnessTestState,
  context: ActivityContext,
  failure: MeasurementFailure,
): void {
  const failureCount = state.failures.push(failure);
  enterPhase(state, context, failureCount < MAX_FAILURE_COUNT ? 'framing' : 'rest');
  playSound(context, 'miss');
  announceHint(context, { key: `fitnessTest.failures.${failure}` }, FAILURE_HINT_DURATION_MS);
}
