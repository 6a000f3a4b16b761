import type { RepetitionEvent } from '@/core/detectors/types';
import { clamp } from '@/core/math/scalar';
import { playSound } from '@/core/session/feedback';
import type { ActivityContext, TrackedPlayer } from '@/core/session/types';

import { isWithinReach } from './athletes';
import { hitServe } from './hitBall';
import { getIncomingContact } from './shot';
import type { RallySport, RallyState } from './types';

/** Keeps the celebration of the preceding point from serving. */
const MIN_SERVE_DELAY_MS = 400;
/** One empty swing costs nothing, because a brisk backswing is detected as a swing too. */
const MAX_FREE_SWING_COUNT = 1;
const WAVING_WINDOW_MS = 1500;
/** Multiplies the timing error, since a waving hand always has a swing inside the window. */
const WAVING_TIMING_FACTOR = 3;

export function applySwing(
  state: RallyState,
  context: ActivityContext,
  sport: RallySport,
  player: TrackedPlayer,
  swing: RepetitionEvent,
): void {
  const { timestampMs, side = 'right', stroke = 'forehand', intensity = 0, velocity } = swing;
  const athlete = state.athletes[player.index];
  const emptySwingTimesMs = athlete.emptySwingTimesMs.filter(
    (timeMs) => timestampMs - timeMs <= WAVING_WINDOW_MS,
  );
  athlete.emptySwingTimesMs = [...emptySwingTimesMs, timestampMs];
  if (state.phase === 'serve' && state.serverIndex === player.index) {
    if (timestampMs - state.phaseStartMs < MIN_SERVE_DELAY_MS) return;
    athlete.racketHand = side;
    athlete.emptySwingTimesMs = emptySwingTimesMs;
    return hitServe(state, context, sport, true);
  }
  const contact = getIncomingContact(state, player.index);
  if (!contact || !state.shot) return;
  playSound(context, 'swing');
  const timing = (timestampMs - contact.timeMs) / state.shot.swingWindowMs;
  if (Math.abs(timing) > 1) {
    state.missReason = timing < 0 ? 'tooEarly' : 'tooLate';
  } else if (!isWithinReach(sport, athlete, contact.position)) {
    state.missReason = 'tooFar';
  } else {
    athlete.racketHand = side;
    athlete.emptySwingTimesMs = emptySwingTimesMs;
    const isWaving = emptySwingTimesMs.length > MAX_FREE_SWING_COUNT;
    state.pendingReturn = {
      stroke,
      intensity,
      isWaving,
      timing: isWaving ? clamp(WAVING_TIMING_FACTOR * timing, -1, 1) : timing,
      direction: velocity && velocity.x > 0 ? 1 : -1,
      ballOffsetM: contact.position[0] - athlete.stanceXM,
      leanDeg: player.body.leanDeg,
    };
  }
}
