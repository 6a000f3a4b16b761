import { advanceActivity } from './advanceActivity';
import { applyPoses } from './applyPoses';
import { finishSession, pauseSession, startCountdown, startRunning } from './transitions';
import type { Session, SessionInput } from './types';

function startSession(session: Session, countdownMs: number): void {
  startCountdown(session, countdownMs);
  if (countdownMs > 0) return;
  startRunning(session);
  while (session.phase === 'running' && session.elapsedMs < -countdownMs) advanceActivity(session);
  session.joinTimeMs = session.elapsedMs;
  session.metSeconds = 0;
  session.countTimeline = [];
  session.scoreTimeline = [];
}

/** Applies one input between two ticks. An input that does not suit the current phase has no effect. */
export function applyInput(session: Session, input: SessionInput): void {
  switch (input.type) {
    case 'poses':
      return applyPoses(session, input);
    case 'start':
      if (session.phase === 'setup') startSession(session, input.countdownMs);
      return;
    case 'holdStart':
      if (session.phase === 'setup') session.framedDurationMs = -input.durationMs;
      return;
    case 'pause':
      return pauseSession(session, input.reason);
    case 'resume':
      if (session.phase === 'paused') startCountdown(session);
      return;
    case 'finish':
      return finishSession(session, false);
    case 'command':
      if (session.phase === 'running')
        session.rules.applyCommand?.(session.state, session, input.name, input.value);
      return;
  }
}
