import { getControlProgress } from '@/core/session/controlGesture';
import { getTimerSec, getTotal, getSegment, isFramed, isPlayerLocked } from '@/core/session/selectors';
import { getStatusMessage } from '@/core/session/statusMessage';
import type { Session, SessionPhase } from '@/core/session/types';
import type { Framing } from '@/core/pose/types';

import { translateMessage } from './translateMessage';

const PLACEMENT_ADVICE_DELAY_MS = 10_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const PROGRESS_STEP_COUNT = 20;

/** The slowly changing values that React renders; everything per frame is drawn by the overlay. */
export interface SessionSnapshot {
  phase: SessionPhase;
  framing: Framing;
  /** Whether every player is in position. */
  isFramed: boolean;
  isPlayerLocked: boolean;
  /** A pause or Result has outlasted a rest, so the screen no longer waits for a held pose. */
  isIdle: boolean;
  statusText: string;
  needsPlacementAdvice: boolean;
  cameraAspectRatio: number | null;
  /** The total of the activity's ranking field. */
  total: number;
  timerSec: number;
  /** The progress of the held pose that chooses Again, in [0, 1]. */
  againProgress: number;
}

export function createSnapshot(session: Session): SessionSnapshot {
  const { phase, cameraAspectRatio } = session;
  const statusMessage = getStatusMessage(session);
  const againProgress = phase === 'finished' ? getControlProgress(session.controlGesture, 'right') : 0;
  return {
    phase,
    cameraAspectRatio,
    framing: getSegment(session).framing,
    isFramed: isFramed(session),
    isPlayerLocked: isPlayerLocked(session),
    isIdle:
      (phase === 'paused' || phase === 'finished') &&
      session.clockMs - session.phaseStartMs > IDLE_TIMEOUT_MS,
    statusText: statusMessage ? translateMessage(statusMessage) : '',
    needsPlacementAdvice: phase === 'setup' && session.clockMs > PLACEMENT_ADVICE_DELAY_MS,
    total: getTotal(session, session.definition.rankingField),
    timerSec: getTimerSec(session),
    againProgress: Math.floor(againProgress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
  };
}
