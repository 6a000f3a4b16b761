import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import type { PoseFrame } from '@/core/pose/types';

import { createSession } from './createSession';
import { createSessionRunner } from './sessionRunner';
import type { Session, SessionSettings } from './types';

/** Plays recorded frames through an activity, without Setup, countdown or drawing. */
export function replayFrames(settings: SessionSettings, frames: readonly PoseFrame[]): Session {
  const session = createSession(settings, RULES_LOADERS[settings.activityId]());
  const runner = createSessionRunner(session, frames[0]?.timestampMs ?? 0);
  runner.dispatchInput({ type: 'start', countdownMs: 0 });
  for (const frame of frames) runner.processFrame(frame, frame.timestampMs);
  return session;
}
