import { interpolate } from '@/core/math/scalar';

import { advanceActivity } from './advanceActivity';
import { advanceControlGesture, getControlChoice, getControlDirection } from './controlGesture';
import { canPauseByPose, findMissingPlayer, isFramed } from './selectors';
import {
  BODY_LOSS_TIMEOUT_MS,
  convertTicksToMs,
  FRAMING_DURATION_MS,
  POSE_TIMEOUT_MS,
  TICK_MS,
} from './timing';
import { announceCountdown, finishSession, pauseSession, startCountdown, startRunning } from './transitions';
import type { Session, SessionPhase, SessionPlayer } from './types';

const DISPLAY_SMOOTHING = 0.5;
/** Framing progress drains at this multiple of real time, so that one noisy frame does not restart it. */
const FRAMING_DECAY_RATE = 6;

function updatePlayer(player: SessionPlayer, clockMs: number): void {
  if (clockMs - player.lastSeenMs > POSE_TIMEOUT_MS) {
    player.pose = null;
    player.framingHint = 'nobody';
  }
  const { pose, displayPose } = player;
  if (!pose) return;
  player.displayPose = pose.map((keypoint, index) => {
    const previous = displayPose?.[index] ?? keypoint;
    return {
      x: interpolate(previous.x, keypoint.x, DISPLAY_SMOOTHING),
      y: interpolate(previous.y, keypoint.y, DISPLAY_SMOOTHING),
      score: keypoint.score,
    };
  });
}

function advanceControl(session: Session): void {
  const [host, guest] = session.players;
  const direction = getControlDirection(host.pose) ?? getControlDirection(guest?.pose ?? null);
  advanceControlGesture(session.controlGesture, direction);
}

function advanceFraming(session: Session): void {
  if (isFramed(session) || session.framedDurationMs < 0) session.framedDurationMs += TICK_MS;
  else session.framedDurationMs = Math.max(0, session.framedDurationMs - FRAMING_DECAY_RATE * TICK_MS);
  if (session.framedDurationMs >= FRAMING_DURATION_MS) startCountdown(session);
}

function advanceSetup(session: Session): void {
  if (!session.settings.arenaRoomId) advanceFraming(session);
}

function advanceCountdown(session: Session): void {
  const previousSec = Math.ceil(session.countdownRemainingMs / 1000);
  session.countdownRemainingMs -= TICK_MS;
  if (session.countdownRemainingMs < TICK_MS / 2) startRunning(session);
  else if (Math.ceil(session.countdownRemainingMs / 1000) < previousSec) announceCountdown(session);
}

function advanceRunning(session: Session): void {
  advanceActivity(session);
  if (findMissingPlayer(session, BODY_LOSS_TIMEOUT_MS)) pauseSession(session, 'bodyLost');
  if (canPauseByPose(session)) {
    advanceControl(session);
    if (getControlChoice(session.controlGesture)) pauseSession(session, 'user');
  }
}

function advancePaused(session: Session): void {
  advanceControl(session);
  const choice = getControlChoice(session.controlGesture);
  if (choice === 'left') finishSession(session, false);
  else if (choice === 'right') startCountdown(session);
  else if (session.pauseReason === 'bodyLost' && session.controlGesture.heldDurationMs === 0)
    advanceFraming(session);
}

const PHASE_HANDLERS: Record<SessionPhase, (session: Session) => void> = {
  setup: advanceSetup,
  countdown: advanceCountdown,
  running: advanceRunning,
  paused: advancePaused,
  finished: advanceControl,
};

/** Advances the state machine `setup → countdown → running ⇄ paused → finished` by one tick. */
export function advanceSession(session: Session): void {
  session.tickCount += 1;
  session.clockMs = convertTicksToMs(session.tickCount);
  for (const player of session.players) updatePlayer(player, session.clockMs);
  PHASE_HANDLERS[session.phase](session);
}
