import { clamp } from '@/core/math/scalar';
import { MAX_VIDEO_DURATION_SEC } from '@/core/schemas/video';
import type { Session } from '@/core/session/types';

export const VIDEO_FRAMES_PER_SEC = 30;
export const VIDEO_FRAME_INTERVAL_MS = 1000 / VIDEO_FRAMES_PER_SEC;
export const MIN_FREE_BYTES = 200_000_000;
/** Bounds the replay log, which also grows during pauses. */
const MAX_RECORDING_SPAN_MS = 600_000;

/** `startClockMs` is the session's `clockMs` when its recording started. */
export function findReachedLimit(session: Session, startClockMs: number): 'duration' | 'longPause' | null {
  if (session.elapsedMs >= MAX_VIDEO_DURATION_SEC * 1000) return 'duration';
  return session.clockMs - startClockMs >= MAX_RECORDING_SPAN_MS ? 'longPause' : null;
}

export function getVideoDurationSec(durationMs: number): number {
  return clamp(Math.round(durationMs / 1000), 1, MAX_VIDEO_DURATION_SEC);
}
