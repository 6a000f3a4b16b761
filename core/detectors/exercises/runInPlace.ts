import { getDistance } from '@/core/math/geometry';
import { clamp, computeSum, getFraction } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { SIDES } from '@/core/pose/keypoints';
import { hasExchangedLegs } from '@/core/pose/legExchange';
import { getHipCenter, getTorsoLength } from '@/core/pose/measurements';
import type { Side } from '@/core/pose/types';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { createMotionHistory, type MotionHistory, type PointSelector } from '../skeleton/motionHistory';
import { getJointLift, getLimbPosition, isStanding } from '../skeleton/signals';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector, RepetitionEvent } from '../types';
import { markEarlySteps, type CadenceStep } from './stepCadence';

interface Step extends CadenceStep {
  event: RepetitionEvent;
  skeleton: Skeleton;
  peakLift: number;
  /** Neither counted nor discarded yet. */
  isPending: boolean;
}

// Lengths are in body heights.
const MIN_ANKLE_LIFT = 0.02;
const MIN_PEAK_LIFT_RATIO = 0.2;
const MIN_LIFT_RANGE = 0.06;
const FULL_ANKLE_LIFT = 0.25;
/** The foot that is further from the camera looks higher, by at most this much. */
const MAX_LIFT_BIAS = 0.08;
const BIAS_SMOOTHING_MS = 1200;
const LIFT_SMOOTHING_MS = 25;
const MIN_STEP_INTERVAL_MS = 90;
const MAX_STEP_INTERVAL_MS = 900;
/** Shifting the weight lifts each foot once, so a run starts with the third step and then counts all three. */
const RHYTHM_STEP_COUNT = 3;
const MAX_STORED_STEP_COUNT = 16;
const MAX_STRIDE_RANGE = 0.42;
const MAX_STRIDE_TO_LIFT_RATIO = 2;
const MAX_HIP_TRAVEL = 0.55;
const MAX_SCALE_CHANGE = 0.15;

/** Positive while the left ankle is higher. */
function getAnkleLift(skeleton: Skeleton): number {
  return getJointLift(skeleton, 'left', 'ankle');
}

function getLegTravel(from: Skeleton, to: Skeleton): number {
  return computeSum(
    SIDES.map(
      (side) => getDistance(from[side].knee, to[side].knee) + getDistance(from[side].ankle, to[side].ankle),
    ),
  );
}

/** Undoes an exchange of the legs in front view. It exchanges the whole sides, of which only the legs are read. */
function restoreLegs(skeleton: Skeleton, previous: Skeleton | undefined): Skeleton {
  if (!hasExchangedLegs(skeleton.pose)) return skeleton;
  const restored = { ...skeleton, left: skeleton.right, right: skeleton.left };
  // A leg that really crosses the other gets there gradually.
  return previous && getLegTravel(previous, skeleton) < getLegTravel(previous, restored)
    ? skeleton
    : restored;
}

/** A walker crosses the image or changes size, and moves the feet further forwards than upwards. */
function isRunningInPlace(first: Skeleton, last: Skeleton, history: MotionHistory): boolean {
  const windowMs = last.timestampMs - first.timestampMs;
  const getRange = (getValue: (skeleton: Skeleton) => number): number =>
    history.getMaximum(getValue, windowMs) + history.getMaximum((skeleton) => -getValue(skeleton), windowMs);
  const liftRange = getRange(getAnkleLift);
  const strideRange = getRange(({ left, right }) => left.ankle.x - right.ankle.x);
  const hipTravel = Math.abs(getHipCenter(last.pose).x - getHipCenter(first.pose).x) / last.bodyHeight;
  const scaleChange = Math.abs(Math.log(getTorsoLength(last.pose) / getTorsoLength(first.pose)));
  return (
    strideRange <= Math.max(MAX_STRIDE_RANGE, liftRange * MAX_STRIDE_TO_LIFT_RATIO) &&
    hipTravel <= MAX_HIP_TRAVEL &&
    scaleChange <= MAX_SCALE_CHANGE
  );
}

/** Returns the events of the pending `steps` if the latest ones are a run, and otherwise discards the oldest. */
function countPendingSteps(steps: readonly Step[], history: MotionHistory): RepetitionEvent[] {
  if (steps.length < RHYTHM_STEP_COUNT) return [];
  const [first, second, last] = steps.slice(-RHYTHM_STEP_COUNT);
  const isRun =
    first.peakLift + second.peakLift >= MIN_LIFT_RANGE &&
    isRunningInPlace(first.skeleton, last.skeleton, history);
  const events = isRun ? steps.filter(({ isPending }) => isPending).map(({ event }) => event) : [];
  for (const step of isRun ? steps : steps.slice(0, steps.indexOf(second))) step.isPending = false;
  return events;
}

/** Fires once per step as a foot lifts. `side` is that foot; the preceding step's height sets `intensity`. */
export function createRunInPlaceDetector(): Detector {
  return createSkeletonDetector(() => {
    const history = createMotionHistory();
    let steps: Step[] = [];
    let previousSkeleton: Skeleton | undefined;
    let bias = 0;
    let lift = 0;

    return (trackedSkeleton) => {
      if (!isStanding(trackedSkeleton)) return [];
      const skeleton = restoreLegs(trackedSkeleton, previousSkeleton);
      previousSkeleton = skeleton;
      history.addSkeleton(skeleton);
      const { timestampMs, elapsedMs } = skeleton;
      const rawLift = getAnkleLift(skeleton);
      bias = smoothValue(bias, clamp(rawLift, -MAX_LIFT_BIAS, MAX_LIFT_BIAS), elapsedMs, BIAS_SMOOTHING_MS);
      lift = smoothValue(lift, rawLift - bias, elapsedMs, LIFT_SMOOTHING_MS);

      const side: Side = lift > 0 ? 'left' : 'right';
      const previousStep = steps.at(-1);
      const previousLift = previousStep?.peakLift ?? 0;
      const intervalMs = timestampMs - (previousStep?.event.timestampMs ?? -Infinity);
      const isLifted = Math.abs(lift) >= Math.max(MIN_ANKLE_LIFT, previousLift * MIN_PEAK_LIFT_RATIO);
      if (isLifted && side === previousStep?.event.side) {
        previousStep.peakLift = Math.max(previousLift, Math.abs(lift));
        return [];
      }
      if (intervalMs > MAX_STEP_INTERVAL_MS) steps = [];
      if (!isLifted || intervalMs < MIN_STEP_INTERVAL_MS) return [];

      const selectAnkle: PointSelector = (sample) => getLimbPosition(sample, side, 'ankle');
      const event: RepetitionEvent = {
        type: 'repetition',
        timestampMs,
        side,
        position: selectAnkle(skeleton),
        velocity: history.getMotion(selectAnkle).velocity,
        intensity: getFraction(previousLift, MIN_ANKLE_LIFT, FULL_ANKLE_LIFT),
      };
      const step: Step = {
        timestampMs,
        event,
        skeleton,
        peakLift: Math.abs(lift),
        isEarly: false,
        isPending: true,
      };
      steps = [...steps, step].slice(-MAX_STORED_STEP_COUNT);
      markEarlySteps(steps, elapsedMs);
      return step.isEarly
        ? []
        : countPendingSteps(
            steps.filter(({ isEarly }) => !isEarly),
            history,
          );
    };
  });
}
