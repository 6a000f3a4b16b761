import { createLungeDetector } from '@/core/detectors/exercises/lunge';
import { clamp, getFraction, interpolate } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';
import { addMiss, announceHint, playSound } from '@/core/session/feedback';
import { TICK_MS, TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { getLeanSteering } from '../sportsShow/inputs';
import { getPhaseAgeMs } from '../sportsShow/phase';
import { countAction, createCallout } from '../sportsShow/showFeedback';
import { ATHLETE_COUNT } from '../sportsShow/standings';
import { createDeliveries } from './deliveries';
import { BUTTON, collideStones, createStone, isInPlay, isMoving, slideStone } from './stones';
import { completeDelivery, deliverStone, judgeOwnStone, startNextDelivery } from './turns';
import type { CurlingGame } from './types';

export const AIM_SPEED_M_PER_SEC = 1.1;
const MAX_AIM_X_M = 2.4;
/** Unswept travel after the shallowest and the deepest lunge. Most lunges are short, and sweeping adds the rest. */
const MIN_TRAVEL_M = BUTTON.y - 3;
const MAX_TRAVEL_M = BUTTON.y + 0.4;
const HAND_SPEED_SMOOTHING_MS = 220;
/** In body heights per second. */
const MIN_SWEEPING_SPEED = 0.35;
const FULL_SWEEPING_SPEED = 1;
const SWEEP_SOUND_INTERVAL_MS = 260;
/** The rivals' stones are shown at this multiple of real time. */
const RIVAL_STEPS_PER_TICK = 4;
const PHASE_DURATIONS_MS = { aim: 20_000, rest: 900, endScore: 2400 };

function advanceSlide(game: CurlingGame, context: ActivityContext): void {
  const isOwnStone = game.stone.athleteIndex === 0;
  if (game.sweeping > 0 && context.elapsedMs - game.lastSweepSoundMs >= SWEEP_SOUND_INTERVAL_MS) {
    game.lastSweepSoundMs = context.elapsedMs;
    playSound(context, 'sweep');
  }
  for (let index = 0; index < (isOwnStone ? 1 : RIVAL_STEPS_PER_TICK); index++) {
    for (const stone of game.stones) slideStone(stone, stone === game.stone ? game.sweeping : 0);
    if (collideStones(game.stones)) playSound(context, 'stone');
  }
  game.stones = game.stones.filter(isInPlay);
  if (game.stones.some(isMoving)) return;
  if (isOwnStone) judgeOwnStone(game, context);
  else completeDelivery(game, context);
}

export const CURLING_RULES = createShowRules<CurlingGame>({
  unit: 'points',
  openingKey: 'sportsShow.curling.opening',

  createGame(seed) {
    const deliveries = createDeliveries(seed);
    return {
      phase: 'aim',
      phaseStartMs: 0,
      detector: createLungeDetector(),
      deliveries,
      deliveryIndex: 0,
      stone: deliveries[0],
      stones: [],
      totals: new Array<number>(ATHLETE_COUNT).fill(0),
      aimXM: 0,
      steering: 0,
      handSpeed: 0,
      smoothedHandSpeed: 0,
      sweeping: 0,
      lastSweepSoundMs: 0,
    };
  },

  applyPose(game, context, player, captureTimeMs) {
    const { left, right } = player.body.hands;
    game.handSpeed = (Math.abs(left.velocity.x) + Math.abs(right.velocity.x)) / 2;
    game.steering = getLeanSteering(player);
    for (const event of game.detector.processPose(player.pose, captureTimeMs)) {
      if (game.phase !== 'aim') return;
      if (event.type === 'rejection')
        return announceHint(context, { key: `detectors.rejection.${event.reason}` });
      const travelM = interpolate(MIN_TRAVEL_M, MAX_TRAVEL_M, event.intensity ?? 0);
      deliverStone(game, context, createStone(0, game.aimXM, travelM, game.stone.curlRadPerSec));
      countAction(context, 'skate');
    }
  },

  advanceGame(game, context) {
    const { phase, stone } = game;
    game.smoothedHandSpeed = smoothValue(
      game.smoothedHandSpeed,
      game.handSpeed,
      TICK_MS,
      HAND_SPEED_SMOOTHING_MS,
    );
    const canSweep = phase === 'slide' && stone.athleteIndex === 0 && isMoving(stone);
    game.sweeping = canSweep
      ? getFraction(game.smoothedHandSpeed, MIN_SWEEPING_SPEED, FULL_SWEEPING_SPEED)
      : 0;
    if (phase === 'slide') return advanceSlide(game, context);
    if (phase === 'aim')
      game.aimXM = clamp(
        game.aimXM + game.steering * AIM_SPEED_M_PER_SEC * TICK_SEC,
        -MAX_AIM_X_M,
        MAX_AIM_X_M,
      );
    if (phase === 'over' || getPhaseAgeMs(game, context) < PHASE_DURATIONS_MS[phase]) return;
    if (phase === 'endScore') return startNextDelivery(game, context);
    if (phase === 'aim') addMiss(context, 0, createCallout('sportsShow.timeUp', 'groan'));
    completeDelivery(game, context);
  },

  getDeadlineMs: ({ phase, phaseStartMs }) =>
    phase === 'aim' ? phaseStartMs + PHASE_DURATIONS_MS.aim : null,
  isOver: ({ phase }) => phase === 'over',
  getResults: ({ totals }) => totals,
});
