import { getFraction } from '@/core/math/scalar';
import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';

import { createSkeletonDetector, type SkeletonHandler } from '../skeleton/createSkeletonDetector';
import type { Skeleton } from '../skeleton/skeleton';
import type { Detector, DetectorEvent, RejectionReason, RepetitionEvent } from '../types';

export interface RepetitionRule {
  /**
   * Returns 0 in the starting position and 1 at the smallest range that counts, without clamping,
   * or `null` when the body is not in position for this exercise.
   */
  getProgress(skeleton: Skeleton): number | null;
  /** `return` suits movements whose first half is also a way to get down to the floor. */
  countsAt: 'apex' | 'return';
  /** Reported for an attempt that turns back before progress 1. */
  shortfallReason: RejectionReason;
  /** A shorter attempt is neither counted nor reported. */
  minAttemptMs?: number;
  /** Checks the form at full range; one faultless pose there suffices. */
  findFault?(skeleton: Skeleton, start: Skeleton): RejectionReason | null;
  describeRepetition?(
    apex: Skeleton,
    start: Skeleton,
  ): Pick<RepetitionEvent, 'side' | 'position' | 'velocity' | 'intensity'>;
}

interface Attempt {
  start: Skeleton;
  /** Time of the last pose at rest. */
  departureMs: number;
  apex: Skeleton;
  peakProgress: number;
  /** Why the attempt does not count so far; `null` once it has reached full range in good form. */
  fault: RejectionReason | null;
}

// The distance from REST_PROGRESS to 1 is the hysteresis: wavering around either level counts nothing.
const REST_PROGRESS = 0.35;
const MIN_ATTEMPT_PROGRESS = 0.6;
const FULL_INTENSITY_PROGRESS = 2;
/** A shorter attempt, or a shorter return between two, is a tracking outlier. */
const MIN_PHASE_MS = 150;
const OUT_OF_POSITION_TIMEOUT_MS = 300;

/** Maps `value` to progress: 0 at `startValue` and 1 at `targetValue`. */
export function toProgress(value: number, startValue: number, targetValue: number): number {
  return (value - startValue) / (targetValue - startValue);
}

/** Counts movements that leave the starting position, so getting into that position counts nothing. */
export function createRepetitionCounter(rule: RepetitionRule): SkeletonHandler {
  let start: Skeleton | null = null;
  let attempt: Attempt | null = null;
  let previousProgress: number | null = null;
  let inPositionTimestampMs = -Infinity;
  /** The latest stay beyond `MIN_ATTEMPT_PROGRESS`. */
  const excursion = { endMs: -Infinity, isCounted: false };

  function advanceAttempt(current: Attempt, skeleton: Skeleton, progress: number): DetectorEvent | null {
    const isAdvancing = progress > current.peakProgress;
    if (isAdvancing) {
      current.peakProgress = progress;
      current.apex = skeleton;
    }
    if (progress >= 1 && current.fault) current.fault = rule.findFault?.(skeleton, current.start) ?? null;

    const { timestampMs } = skeleton;
    const hasReturned = progress <= REST_PROGRESS;
    if (timestampMs - current.departureMs < (rule.minAttemptMs ?? MIN_PHASE_MS)) return null;
    if (current.fault) {
      const isRejected = hasReturned && current.peakProgress >= MIN_ATTEMPT_PROGRESS;
      return isRejected ? { type: 'rejection', timestampMs, reason: current.fault } : null;
    }
    if (rule.countsAt === 'apex' ? isAdvancing : !hasReturned) return null;
    return {
      type: 'repetition',
      timestampMs,
      intensity: getFraction(current.peakProgress, 1, FULL_INTENSITY_PROGRESS),
      ...rule.describeRepetition?.(current.apex, current.start),
    };
  }

  return (skeleton) => {
    const { timestampMs, elapsedMs } = skeleton;
    const progress = rule.getProgress(skeleton);
    if (progress === null) {
      if (timestampMs - inPositionTimestampMs > OUT_OF_POSITION_TIMEOUT_MS) start = attempt = null;
      return [];
    }
    inPositionTimestampMs = timestampMs;

    if (progress >= MIN_ATTEMPT_PROGRESS) {
      excursion.isCounted &&= timestampMs - excursion.endMs < MIN_PHASE_MS;
      excursion.endMs = timestampMs;
      if (excursion.isCounted) start = attempt = null;
    }
    if (start && !attempt && progress > REST_PROGRESS) {
      const departureMs = timestampMs - elapsedMs;
      attempt = { start, departureMs, apex: skeleton, peakProgress: 0, fault: rule.shortfallReason };
    }
    const event = attempt && advanceAttempt(attempt, skeleton, progress);
    if (event) start = attempt = null;
    excursion.isCounted ||= event?.type === 'repetition';

    // A player who anticipates the start signal has already left the starting position in the first pose.
    if (progress <= (previousProgress === null ? MIN_ATTEMPT_PROGRESS : REST_PROGRESS)) {
      attempt = null;
      if (!start || progress <= Math.max(0, previousProgress ?? 0)) start = skeleton;
    }
    previousProgress = progress;
    return event ? [event] : [];
  };
}

export function createRepetitionDetector(rule: RepetitionRule): Detector {
  return createSkeletonDetector(() => createRepetitionCounter(rule));
}

/** Counts each side separately, since one side can start before the other has returned. */
export function createTwoSidedDetector(createRule: (side: Side) => RepetitionRule): Detector {
  return createSkeletonDetector(() => {
    const counters = SIDES.map((side) =>
      createRepetitionCounter({ describeRepetition: () => ({ side }), ...createRule(side) }),
    );
    return (skeleton) => counters.flatMap((countRepetitions) => countRepetitions(skeleton));
  });
}
