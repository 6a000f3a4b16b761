import { createSwimFreestyleDetector } from '@/core/detectors/gestures/swimFreestyle';
import { createDuckDetector } from '@/core/detectors/inputs/duck';
import type { BodyState, Detector, RepetitionEvent } from '@/core/detectors/types';
import { getFraction, interpolate } from '@/core/math/scalar';
import { SIDES } from '@/core/pose/keypoints';
import type { Side } from '@/core/pose/types';
import {
  addBonus,
  addHit,
  addMiss,
  getComboMultiplier,
  playSound,
  showHint,
  speakMessage,
} from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { detectRepetition } from '../sportsShow/inputs';
import { enterPhase, getPhaseAgeMs, type PhasedGame } from '../sportsShow/phase';
import { advanceRace, createRace, RACE_EVENT, type Race } from '../sportsShow/race';
import { countAction, createCallout } from '../sportsShow/showFeedback';
import { LENGTH_COUNT, POOL_LENGTH_M, SWIMMING_COURSE } from './pool';

/** In `approach` the swimmer keeps a constant speed, so that the moment of the turn is predictable. */
export interface SwimmingGame extends PhasedGame<'block' | 'swim' | 'approach' | 'wall'> {
  race: Race;
  strokeDetector: Detector;
  tuckDetector: Detector;
  speedMPerSec: number;
  lengthIndex: number;
  /** False until the hands have been seen lowered; arms that are already up at the signal are a false start. */
  isSet: boolean;
  lastStroke: { side?: Side; timeMs: number } | null;
  lastTuckMs: number;
}

/** In body heights above the shoulders. */
const MIN_DIVE_HAND_HEIGHT = 0.05;
const FULL_REACH_HEIGHT = 0.2;
const PERFECT_REACTION_MS = 600;
const SLOW_REACTION_MS = 1800;
const PERFECT_TURN_ERROR_MS = 220;
const MAX_TURN_ERROR_MS = 900;
/** About the time that a person needs to react and squat. */
const TUCK_LEAD_MS = 500;
const APPROACH_DURATION_SEC = 1.5;
const MIN_APPROACH_SPEED_M_PER_SEC = 0.8;

const WEAK_LAUNCH_M_PER_SEC = 1.2;
const FULL_LAUNCH_M_PER_SEC = 4.2;
const LAUNCH_POINTS = 200;
const MIN_PERFECT_QUALITY = 0.9;
const STROKE_PUSH_M_PER_SEC = 0.62;
/** A quicker stroke is a shorter pull. */
const FULL_PULL_INTERVAL_MS = 450;
const SHORT_REACH_SHARE = 0.7;
const SAME_ARM_SHARE = 0.3;
const QUADRATIC_DRAG_PER_M = 0.24;
const LINEAR_DRAG_PER_SEC = 0.08;
const STROKE_POINTS = 4;
const STROKES_PER_MULTIPLIER = 8;

export function getTimeToWallMs({ race, lengthIndex, speedMPerSec }: SwimmingGame): number {
  const remainingM = (lengthIndex + 1) * POOL_LENGTH_M - race.distanceM;
  return (1000 * remainingM) / Math.max(speedMPerSec, MIN_APPROACH_SPEED_M_PER_SEC);
}

/** Returns whether a player who starts to squat now turns on time. */
export function isTuckDue(game: SwimmingGame): boolean {
  return game.phase === 'wall' || (game.phase === 'approach' && getTimeToWallMs(game) <= TUCK_LEAD_MS);
}

/** Pushes off from the block or the wall; `quality` in [0, 1] is the accuracy of the timing. */
function launchSwimmer(
  game: SwimmingGame,
  context: ActivityContext,
  kind: 'start' | 'turn',
  quality: number,
): void {
  const grade = quality >= MIN_PERFECT_QUALITY ? 'perfect' : quality > 0 ? 'good' : 'poor';
  const callout = createCallout(`sportsShow.swimming.${kind}.${grade}`, quality > 0 ? 'perfect' : 'miss');
  playSound(context, 'splash');
  if (quality > 0) addBonus(context, 0, { points: LAUNCH_POINTS * quality, ...callout });
  else addMiss(context, 0, callout);
  game.speedMPerSec = interpolate(WEAK_LAUNCH_M_PER_SEC, FULL_LAUNCH_M_PER_SEC, quality);
  game.lastStroke = null;
  enterPhase(game, context, 'swim');
}

function applyStartPose(
  game: SwimmingGame,
  context: ActivityContext,
  body: BodyState,
  hasStroked: boolean,
  captureTimeMs: number,
): void {
  const areArmsRaised = SIDES.every(
    (side) => body.shoulderCenter.y - body.hands[side].position.y > MIN_DIVE_HAND_HEIGHT * body.bodyHeight,
  );
  game.isSet ||= !areArmsRaised;
  if (!areArmsRaised && !hasStroked) return;
  launchSwimmer(
    game,
    context,
    'start',
    game.isSet ? getFraction(captureTimeMs, SLOW_REACTION_MS, PERFECT_REACTION_MS) : 0,
  );
  speakMessage(context, { key: 'sportsShow.swimming.alternate' });
}

function applyStroke(
  game: SwimmingGame,
  context: ActivityContext,
  { side, position, timestampMs }: RepetitionEvent,
): void {
  const isAlternating = side !== game.lastStroke?.side;
  const pull = getFraction(timestampMs - (game.lastStroke?.timeMs ?? -Infinity), 0, FULL_PULL_INTERVAL_MS);
  const reach = interpolate(SHORT_REACH_SHARE, 1, getFraction(-(position?.y ?? 0), 0, FULL_REACH_HEIGHT));
  if (game.phase === 'swim')
    game.speedMPerSec += STROKE_PUSH_M_PER_SEC * pull * reach * (isAlternating ? 1 : SAME_ARM_SHARE);
  game.lastStroke = { side, timeMs: timestampMs };
  if (isAlternating) {
    const multiplier = getComboMultiplier(context.players[0].combo, STROKES_PER_MULTIPLIER);
    return addHit(context, 0, { points: STROKE_POINTS * pull * multiplier, sound: 'splash' });
  }
  countAction(context, 'splash', 0);
  addMiss(context, 0);
  showHint(context, { key: 'sportsShow.swimming.alternate' }, 1000);
}

function advanceTurn(game: SwimmingGame, context: ActivityContext): void {
  const quality = getFraction(
    Math.abs(game.lastTuckMs - game.phaseStartMs),
    MAX_TURN_ERROR_MS,
    PERFECT_TURN_ERROR_MS,
  );
  if (quality === 0 && getPhaseAgeMs(game, context) < MAX_TURN_ERROR_MS) return;
  game.lengthIndex += 1;
  launchSwimmer(game, context, 'turn', quality);
}

export const SWIMMING_RULES = createShowRules<SwimmingGame>({
  ...RACE_EVENT,
  openingKey: 'sportsShow.swimming.dive',

  createGame: (seed) => ({
    phase: 'block',
    phaseStartMs: 0,
    race: createRace(SWIMMING_COURSE, seed),
    strokeDetector: createSwimFreestyleDetector(),
    tuckDetector: createDuckDetector(),
    speedMPerSec: 0,
    lengthIndex: 0,
    isSet: false,
    lastStroke: null,
    lastTuckMs: -Infinity,
  }),

  applyPose(game, context, player, captureTimeMs) {
    const stroke = detectRepetition(game.strokeDetector, player, captureTimeMs);
    if (detectRepetition(game.tuckDetector, player, captureTimeMs)) game.lastTuckMs = captureTimeMs;
    if (game.phase === 'block')
      applyStartPose(game, context, player.body, stroke !== undefined, captureTimeMs);
    if (stroke && game.race.finishMs === null) applyStroke(game, context, stroke);
  },

  advanceGame(game, context) {
    if (game.phase === 'block') return;
    if (game.phase === 'wall') return advanceTurn(game, context);
    advanceRace(game.race, context, game.speedMPerSec);
    if (game.phase === 'approach') {
      if (getTimeToWallMs(game) <= 0) enterPhase(game, context, 'wall');
      return;
    }
    game.speedMPerSec *= 1 - (QUADRATIC_DRAG_PER_M * game.speedMPerSec + LINEAR_DRAG_PER_SEC) * TICK_SEC;
    if (game.lengthIndex < LENGTH_COUNT - 1 && getTimeToWallMs(game) <= APPROACH_DURATION_SEC * 1000) {
      game.speedMPerSec = Math.max(game.speedMPerSec, MIN_APPROACH_SPEED_M_PER_SEC);
      speakMessage(context, { key: 'sportsShow.swimming.squatToTurn' });
      enterPhase(game, context, 'approach');
    }
  },
});
