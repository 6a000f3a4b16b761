import { createRunInPlaceDetector } from '@/core/detectors/exercises/runInPlace';
import { createJumpDetector } from '@/core/detectors/inputs/jump';
import type { BodyState, Detector } from '@/core/detectors/types';
import { getFraction, interpolate, moveTowards } from '@/core/math/scalar';
import { playSound } from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext, TrackedPlayer } from '@/core/session/types';

import { CENTER_LANE_INDEX } from './course';

/** Fields that end in `Ms` hold the latest time of their event, on the `elapsedMs` clock. */
export interface Runner {
  stepDetector: Detector;
  jumpDetector: Detector;
  distanceM: number;
  speedMPerSec: number;
  stepsPerSec: number;
  laneIndex: number;
  /** Approaches `laneIndex` at a limited speed, for drawing. */
  lanePosition: number;
  stepMs: number;
  jumpMs: number;
  duckMs: number;
  crashMs: number;
  coastEndMs: number;
}

export const JUMP_DURATION_MS = 850;
export const SPEED_RANGE_M_PER_SEC = { minimum: 4, maximum: 9.5 };
const CADENCE_RANGE_STEPS_PER_SEC = { minimum: 1.4, maximum: 3.8 };
const CADENCE_SMOOTHING = 0.25;
const MAX_STEP_INTERVAL_MS = 900;
const STEP_COAST_MS = 1300;
const MOVE_COAST_MS = 2200;
/** Jumps, ducks and side steps alone keep the runner going for no longer than this after a step. */
const MAX_COAST_MS = 5000;
const ACCELERATION_M_PER_SEC2 = 6;
const LANE_CHANGES_PER_SEC = 6;
/** In body heights. A lane is left closer to the centre than it is entered, so that its edge cannot flicker. */
const LANE_ENTRY_OFFSET = 0.14;
const LANE_EXIT_OFFSET = 0.09;
const OFFSET_PER_LEAN_DEG = 0.005;
const DUCK_OFFSET = -0.11;

export function createRunner(): Runner {
  return {
    stepDetector: createRunInPlaceDetector(),
    jumpDetector: createJumpDetector(),
    distanceM: 0,
    speedMPerSec: 0,
    stepsPerSec: 2,
    laneIndex: CENTER_LANE_INDEX,
    lanePosition: CENTER_LANE_INDEX,
    stepMs: -Infinity,
    jumpMs: -Infinity,
    duckMs: -Infinity,
    crashMs: -Infinity,
    coastEndMs: 0,
  };
}

function selectLane({ sideOffset, leanDeg }: BodyState, laneIndex: number): number {
  const offset = sideOffset + leanDeg * OFFSET_PER_LEAN_DEG;
  const sideLaneIndex = CENTER_LANE_INDEX + Math.sign(offset);
  const threshold = sideLaneIndex === laneIndex ? LANE_EXIT_OFFSET : LANE_ENTRY_OFFSET;
  return Math.abs(offset) > threshold ? sideLaneIndex : CENTER_LANE_INDEX;
}

function extendCoast(runner: Runner, endMs: number): void {
  runner.coastEndMs = Math.max(runner.coastEndMs, Math.min(endMs, runner.stepMs + MAX_COAST_MS));
}

function applyStep(runner: Runner, timestampMs: number): void {
  const intervalMs = timestampMs - runner.stepMs;
  if (intervalMs <= MAX_STEP_INTERVAL_MS)
    runner.stepsPerSec = 1000 / interpolate(1000 / runner.stepsPerSec, intervalMs, CADENCE_SMOOTHING);
  runner.stepMs = timestampMs;
  extendCoast(runner, timestampMs + STEP_COAST_MS);
}

export function steerRunner(
  runner: Runner,
  context: ActivityContext,
  { pose, body }: TrackedPlayer,
  captureTimeMs: number,
): void {
  for (const event of runner.stepDetector.processPose(pose, captureTimeMs)) {
    if (event.type === 'repetition') applyStep(runner, event.timestampMs);
  }
  if (runner.stepMs === captureTimeMs) playSound(context, 'step');
  const hasJumped = runner.jumpDetector.processPose(pose, captureTimeMs).length > 0;
  const isDucking = body.verticalOffset < DUCK_OFFSET;
  const laneIndex = selectLane(body, runner.laneIndex);
  if (hasJumped) {
    runner.jumpMs = captureTimeMs;
    playSound(context, 'jump');
  }
  if (isDucking) runner.duckMs = captureTimeMs;
  if (laneIndex !== runner.laneIndex) playSound(context, 'swing');
  if (hasJumped || isDucking || laneIndex !== runner.laneIndex)
    extendCoast(runner, captureTimeMs + MOVE_COAST_MS);
  runner.laneIndex = laneIndex;
}

export function advanceRunner(runner: Runner, elapsedMs: number): void {
  const effort = getFraction(
    runner.stepsPerSec,
    CADENCE_RANGE_STEPS_PER_SEC.minimum,
    CADENCE_RANGE_STEPS_PER_SEC.maximum,
  );
  const targetSpeed =
    elapsedMs < runner.coastEndMs
      ? interpolate(SPEED_RANGE_M_PER_SEC.minimum, SPEED_RANGE_M_PER_SEC.maximum, effort)
      : 0;
  runner.speedMPerSec = moveTowards(runner.speedMPerSec, targetSpeed, ACCELERATION_M_PER_SEC2 * TICK_SEC);
  runner.distanceM += runner.speedMPerSec * TICK_SEC;
  runner.lanePosition = moveTowards(runner.lanePosition, runner.laneIndex, LANE_CHANGES_PER_SEC * TICK_SEC);
}
