import type { Progress } from '@/core/arena/progress';
import { getTotal } from '@/core/session/selectors';
import type { Session } from '@/core/session/types';
import type { SessionController } from '@/lib/session/sessionController';

/** A smaller lag is left alone, because each correction skips part of the game. */
const MAX_CLOCK_LAG_MS = 150;

/**
 * `matchTimeMs` left the server a moment ago, so it is a lower bound of the true time. The session only ever
 * moves forward to it, which corrects a slow first reply and a phone that slept. No wall clock is read.
 */
export function catchUpMatchClock(controller: SessionController, matchTimeMs: number): void {
  controller.update();
  const { phase, countdownRemainingMs, elapsedMs } = controller.session;
  if (phase !== 'countdown' && phase !== 'running') return;
  const lagMs = matchTimeMs - (phase === 'countdown' ? -countdownRemainingMs : elapsedMs);
  if (lagMs <= MAX_CLOCK_LAG_MS) return;
  controller.runner.shiftClock(lagMs);
  controller.update();
}

/** Returns undefined before the match has begun. */
export function getMatchProgress(session: Session, earlierTotal: number): Progress | undefined {
  if (session.phase === 'setup' || session.phase === 'countdown') return undefined;
  return {
    elapsedMs: Math.floor(session.elapsedMs),
    total: earlierTotal + getTotal(session, session.definition.rankingField),
    isFinal: session.phase === 'finished',
  };
}
