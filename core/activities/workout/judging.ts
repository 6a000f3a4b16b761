import type { DetectorEvent, RejectionReason } from '@/core/detectors/types';
import { EXERCISES, isFloorExercise } from '@/core/fitness/exercises';
import { addHit, addMiss, getComboMultiplier, playSound, speakMessage } from '@/core/session/feedback';
import type { ActivityContext, Message, SessionPlayer, TrackedPlayer } from '@/core/session/types';

import { announceCorrection, getPositionMessage } from './prompts';
import { getCurrentStep, getStepElapsedMs, isOnSecondSide } from './selectors';
import type { WorkoutState } from './types';

const HITS_PER_MULTIPLIER = 10;
const POINTS_PER_HIT = 10;
/** Getting into position at the start of a move, or of its second side, is not a fault. */
const GRACE_DURATION_MS = 3000;
/** Faster repetitions are spoken only at each multiple of `HITS_PER_MULTIPLIER`. */
const MIN_SPOKEN_INTERVAL_MS = 1400;
const IDLE_TIMEOUT_MS = 9000;
/** In body heights. Points above a standing player's head would rise into the top row. */
const EFFECT_OFFSET_X = 0.32;

function countRepetition(state: WorkoutState, context: ActivityContext, player: TrackedPlayer): void {
  const isHold = EXERCISES[getCurrentStep(state).exercise].measure === 'hold';
  const count = ++state.results[state.stepIndex].count;
  const isMilestone = count % HITS_PER_MULTIPLIER === 0;
  const isSlow = !isHold && context.elapsedMs - player.lastHitMs >= MIN_SPOKEN_INTERVAL_MS;
  const { shoulderCenter, hipCenter, bodyHeight } = player.body;
  addHit(context, player.index, {
    points: POINTS_PER_HIT * getComboMultiplier(player.combo, HITS_PER_MULTIPLIER),
    // A held second earns points and combo, but is no repetition.
    count: isHold ? 0 : 1,
    position: { x: hipCenter.x + EFFECT_OFFSET_X * bodyHeight, y: shoulderCenter.y },
    sound: isHold ? 'step' : 'hit',
  });
  state.lastFeedbackMs = context.elapsedMs;
  if (isMilestone) playSound(context, 'combo');
  if ((isSlow || isMilestone) && context.elapsedMs >= state.promptEndMs) {
    speakMessage(context, { key: 'activity.spokenNumber', values: { number: count } });
  }
}

function reportFault(
  state: WorkoutState,
  context: ActivityContext,
  player: TrackedPlayer,
  reason: RejectionReason,
): void {
  const sideStartMs = isOnSecondSide(state) ? (getCurrentStep(state).durationSec * 1000) / 2 : 0;
  if (getStepElapsedMs(state) - sideStartMs < GRACE_DURATION_MS) return;
  addMiss(context, player.index);
  announceCorrection(state, context, { key: `detectors.rejection.${reason}` });
}

export function applyDetectorEvent(
  state: WorkoutState,
  context: ActivityContext,
  player: TrackedPlayer,
  event: DetectorEvent,
): void {
  if (event.type === 'repetition') countRepetition(state, context, player);
  else reportFault(state, context, player, event.reason);
}

function getIdleMessage(state: WorkoutState, { framingHint }: SessionPlayer): Message {
  if (framingHint) return { key: `activity.framing.${framingHint}` };
  if (state.results[state.stepIndex].count > 0) return { key: 'fitness.prompts.keepGoing' };
  const step = getCurrentStep(state);
  // Floor framing confirms the player's position, whereas a standing player may face the wrong way.
  return isFloorExercise(step.exercise) ? { key: 'fitness.hud.timed' } : getPositionMessage(step);
}

/** When a judged move has counted nothing for a while, ends the combo and names the likely cause. */
export function remindIdlePlayer(state: WorkoutState, context: ActivityContext): void {
  if (!state.detector || context.elapsedMs - state.lastFeedbackMs < IDLE_TIMEOUT_MS) return;
  const [player] = context.players;
  player.combo = 0;
  announceCorrection(state, context, getIdleMessage(state, player));
}
