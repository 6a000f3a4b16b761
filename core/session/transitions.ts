import { createBodyTracker } from '@/core/detectors/bodyTracker';

import { createControlGesture } from './controlGesture';
import { playSound, speakMessage } from './feedback';
import { isSessionActive } from './selectors';
import { announceCountdownSecond } from './timeCues';
import { COUNTDOWN_DURATION_MS } from './timing';
import type { PauseReason, Session, SessionPhase } from './types';

function enterPhase(session: Session, phase: SessionPhase): void {
  session.phase = phase;
  session.phaseStartMs = session.clockMs;
  session.pauseReason = null;
  session.framedDurationMs = 0;
  session.controlGesture = createControlGesture();
}

export function announceCountdown(session: Session): void {
  announceCountdownSecond(session, Math.ceil(session.countdownRemainingMs / 1000));
}

/** Discards what Setup tracked, so that a replay which begins here reproduces the session. */
function resetTracking(session: Session): void {
  session.bodyTrackers = session.players.map(() => createBodyTracker());
  session.lastFrameMs = null;
  session.averageFrameIntervalMs = 0;
  for (const player of session.players) {
    player.pose = null;
    player.body = null;
  }
}

export function startCountdown(session: Session, durationMs = COUNTDOWN_DURATION_MS): void {
  if (session.phase === 'setup') resetTracking(session);
  enterPhase(session, 'countdown');
  session.countdownRemainingMs = durationMs;
  announceCountdown(session);
}

export function startRunning(session: Session): void {
  enterPhase(session, 'running');
  for (const player of session.players) player.lastSeenMs = session.clockMs;
  playSound(session, 'go');
}

export function pauseSession(session: Session, reason: PauseReason): void {
  // The last pose before the camera stops would otherwise complete the automatic start.
  session.framedDurationMs = Math.min(0, session.framedDurationMs);
  if (!isSessionActive(session) || session.settings.arenaRoomId) return;
  if (session.phase === 'running') session.pauseCount += 1;
  enterPhase(session, 'paused');
  session.pauseReason = reason;
  if (reason !== 'background') speakMessage(session, { key: 'activity.paused' });
}

export function finishSession(session: Session, isCompleted: boolean): void {
  if (session.phase === 'finished') return;
  enterPhase(session, 'finished');
  session.isCompleted = isCompleted || session.settings.mode === 'free';
  if (session.activeTickCount > 0) playSound(session, 'finish');
}
