import { addMiss, playSound } from '@/core/session/feedback';
import { getTimerSec } from '@/core/session/selectors';
import type { ActivityContext, SessionPlayer } from '@/core/session/types';

const MAX_GAP_MS = 2000;

export interface ComboEnd {
  /** The time of the jump itself. A low jump counts up to a few seconds later, once it is part of a rhythm. */
  timestampMs: number;
  combo: number;
}

/** Judges the gap before the jump at `timestampMs`. A short one restores a combo that `expireCombo` cleared. */
export function applyGap(
  context: ActivityContext,
  player: SessionPlayer,
  previous: ComboEnd,
  timestampMs: number,
): void {
  if (timestampMs - previous.timestampMs > MAX_GAP_MS) addMiss(context, player.index, { sound: null });
  else player.combo = previous.combo;
}

/** A stop is a miss only once the player resumes or the timer ends, since finishing by hand needs one too. */
export function expireCombo(context: ActivityContext, player: SessionPlayer): void {
  if (player.count === 0 || context.elapsedMs - player.lastHitMs <= MAX_GAP_MS) return;
  if (player.combo > 0) playSound(context, 'miss');
  player.combo = 0;
  if (context.settings.mode === 'timed' && getTimerSec(context) === 0)
    addMiss(context, player.index, { sound: null });
}
