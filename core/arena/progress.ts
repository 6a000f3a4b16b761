import { z } from 'zod';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { RATE_WINDOW_SEC } from '@/core/session/ranking';

import type { Room } from './room';
import { isCountingClosed } from './timing';

/** How far a device's match clock may run ahead of the server's. */
const CLOCK_TOLERANCE_MS = 1000;

export const progressSchema = z.object({
  /** On the match clock. It orders one player's reports, also across a restart of the app. */
  elapsedMs: z.int().nonnegative(),
  total: z.int().nonnegative(),
  /** The player's game has ended, so no later count is accepted. */
  isFinal: z.boolean(),
});
export const progressRefusalSchema = z.enum(['late', 'outOfOrder', 'impossible']);

export type Progress = z.infer<typeof progressSchema>;
export type ProgressRefusal = z.infer<typeof progressRefusalSchema>;

export const INITIAL_PROGRESS: Progress = { elapsedMs: 0, total: 0, isFinal: false };

function getMaxIncrease(maxPerSec: number, durationMs: number): number {
  return maxPerSec * RATE_WINDOW_SEC * Math.max(1, Math.ceil(durationMs / 1000 / RATE_WINDOW_SEC));
}

function isTotalPlausible(activity: ActivityId, previous: Progress, next: Progress): boolean {
  const { rankingField, maxCountPerSec, maxScorePerSec } = ACTIVITY_DEFINITIONS[activity];
  // A score falls with a penalty and jumps with a bonus, so only its average is limited.
  if (rankingField === 'score') return next.total <= getMaxIncrease(maxScorePerSec, next.elapsedMs);
  const increase = next.total - previous.total;
  return (
    increase >= 0 &&
    increase <= getMaxIncrease(maxCountPerSec, next.elapsedMs - previous.elapsedMs) &&
    next.total <= getMaxIncrease(maxCountPerSec, next.elapsedMs)
  );
}

function isInOrder(previous: Progress, next: Progress): boolean {
  if (!previous.isFinal) return next.elapsedMs >= previous.elapsedMs;
  // A final count is sent again when its reply is lost.
  return next.isFinal && next.elapsedMs === previous.elapsedMs && next.total === previous.total;
}

/** Returns why `next` may not replace `previous`, or null when it may. */
export function getProgressRefusal(
  { activity, durationSec, matchTimeMs }: Pick<Room, 'activity' | 'durationSec' | 'matchTimeMs'>,
  previous: Progress,
  next: Progress,
): ProgressRefusal | null {
  if (matchTimeMs === null) return 'impossible';
  if (isCountingClosed(durationSec, matchTimeMs)) return 'late';
  if (!isInOrder(previous, next)) return 'outOfOrder';
  const maxElapsedMs = Math.min(durationSec * 1000, matchTimeMs + CLOCK_TOLERANCE_MS);
  return next.elapsedMs <= maxElapsedMs && isTotalPlausible(activity, previous, next) ? null : 'impossible';
}
