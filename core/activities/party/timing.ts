import type { ActivityContext } from '@/core/session/types';

import type { Attempt, Grade } from './types';

const PERFECT_WINDOW_MS = 150;
export const GOOD_WINDOW_MS = 280;
/** As shares of a move's tolerance. The gap between 1 and `RELEASE_ERROR` absorbs keypoint jitter. */
const RELEASE_ERROR = 1.2;
const MIN_APPROACH_STEP = 0.15;
/** A slower step is the jitter of a held position, not an approach. */
const MAX_APPROACH_STEP_MS = 120;

/** Converts a time on the `elapsedMs` clock to the position in the track that the player hears then. */
export function getTrackTimeMs(context: ActivityContext, timeMs = context.elapsedMs): number {
  return timeMs - context.settings.audioOffsetMs;
}

export function createAttempt(): Attempt {
  return { isArmed: false, arrival: null, timingErrorMs: null };
}

/** Records a pose that was captured at track time `timeMs`. It matches the move up to a `moveError` of 1. */
export function updateAttempt(attempt: Attempt, moveError: number, timeMs: number, noteTimeMs: number): void {
  if (moveError > RELEASE_ERROR) {
    attempt.isArmed = true;
    attempt.arrival = null;
  }
  if (moveError > 1 || !attempt.isArmed) return;
  const { arrival } = attempt;
  const isApproaching =
    !arrival ||
    (arrival.moveError - moveError >= MIN_APPROACH_STEP && timeMs - arrival.timeMs <= MAX_APPROACH_STEP_MS);
  attempt.arrival = isApproaching ? { timeMs, moveError } : arrival;
  if (Math.abs(timeMs - noteTimeMs) > GOOD_WINDOW_MS) return;
  const timingErrorMs = attempt.arrival.timeMs - noteTimeMs;
  if (Math.abs(timingErrorMs) < Math.abs(attempt.timingErrorMs ?? Infinity))
    attempt.timingErrorMs = timingErrorMs;
}

/** A move that is reached early and held until the beat is Good. */
export function getGrade({ timingErrorMs }: Attempt): Grade {
  if (timingErrorMs === null) return 'miss';
  return Math.abs(timingErrorMs) <= PERFECT_WINDOW_MS ? 'perfect' : 'good';
}
