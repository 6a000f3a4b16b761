import { RULES_LOADERS } from '@/core/activities/rulesRegistry';

import { createSession } from './createSession';
import { createSessionRunner } from './sessionRunner';

export async function replayFrames(settings, frames) {
  const session = createSession(settings, await RULES_LOADERS[settings.activityId]());
  const runner = createSessionRunner(session, frames[0]?.timestampMs ?? 0);
  runner.dispatchInput({ type: 'start', countdownMs: 0 });
  for (const frame of frames) runner.processFrame(frame, frame.timestampMs);
  return session;
}
