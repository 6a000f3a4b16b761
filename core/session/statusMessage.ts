import { findMissingPlayer, isCameraSlow, isPlayerLocked } from './selectors';
import type { Message, Session, SessionPlayer } from './types';

const MISSING_HINT_DELAY_MS = 1000;

function getFramingMessage(session: Session, player: SessionPlayer): Message {
  const hint = player.framingHint ?? 'nobody';
  if (session.players.length === 1) return { key: `activity.framing.${hint}` };
  const side = player.index === 0 ? 'left' : 'right';
  return { key: `activity.playerFraming.${side}`, values: { hint } };
}

/** Returns the one thing that the players most need to read now, or null. */
export function getStatusMessage(session: Session): Message | null {
  if (!isPlayerLocked(session) || session.pauseReason === 'bodyLost') {
    const unframedPlayer = session.players.find((player) => player.framingHint !== null);
    return unframedPlayer ? getFramingMessage(session, unframedPlayer) : { key: 'activity.framing.ready' };
  }
  if (session.phase !== 'running') return null;
  const missingPlayer = findMissingPlayer(session, MISSING_HINT_DELAY_MS);
  if (missingPlayer) return getFramingMessage(session, missingPlayer);
  if (session.hint) return session.hint.message;
  return isCameraSlow(session) ? { key: 'activity.slowCamera' } : null;
}
