import type { Point } from '@/core/math/geometry';
import { clamp, interpolate } from '@/core/math/scalar';
import { announceHint, playSound } from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { enterPhase, getPhaseAgeMs } from '../sportsShow/phase';
import { createScorecard, getScorecardTotals } from '../sportsShow/scorecard';
import { countAction } from '../sportsShow/showFeedback';
import { createGroundBall, getGroundPosition, moveBall } from './ballMotion';
import { createHoles, HOLE_COUNT } from './holes';
import { addWaterPenalty, getStrokeLimit, judgeLie, pickUpBall, scoreHole } from './scoring';
import { planShot, strikeBall } from './shot';
import { createSwingReader } from './swingReader';
import type { GolfGame } from './types';

export const AIM_SPEED_DEG_PER_SEC = 6;
const MAX_AIM_DEG = 16;
const TEE: Point = { x: 0, y: 0 };
const TRAIL_LENGTH = 40;
const PHASE_DURATIONS_MS = { address: 40_000, rest: 1200, water: 1500, holed: 2400, pickedUp: 1800 };

function addressBall(game: GolfGame, context: ActivityContext, origin: Point): void {
  if (game.strokeCount >= getStrokeLimit(game) - 1)
    return pickUpBall(game, context, 'sportsShow.golf.strokeLimit');
  game.shot = planShot(game.holes[game.holeIndex], origin);
  game.ball = createGroundBall(origin);
  game.trail = [];
  game.hasPracticed = false;
  enterPhase(game, context, 'address');
}

function startNextHole(game: GolfGame, context: ActivityContext): void {
  if (game.holeIndex === HOLE_COUNT - 1) return enterPhase(game, context, 'over');
  game.holeIndex += 1;
  game.strokeCount = 0;
  playSound(context, 'levelUp');
  addressBall(game, context, TEE);
}

function advanceFlight(game: GolfGame, context: ActivityContext): void {
  const { ball, status } = moveBall(game.ball, game.holes[game.holeIndex]);
  game.ball = ball;
  if (game.trail.push(ball.position) > TRAIL_LENGTH) game.trail.shift();
  if (status === 'bounced') playSound(context, 'bounce');
  else if (status === 'holed') scoreHole(game, context);
  else if (status === 'water') addWaterPenalty(game, context);
  else if (status === 'stopped') judgeLie(game, context);
}

export const GOLF_RULES = createShowRules<GolfGame>({
  unit: 'strokes',
  openingKey: 'sportsShow.golf.opening',

  createGame(seed) {
    const holes = createHoles(seed);
    return {
      phase: 'address',
      phaseStartMs: 0,
      readSwing: createSwingReader(),
      scorecard: createScorecard(
        seed,
        HOLE_COUNT,
        (random, skill, holeIndex) =>
          holes[holeIndex].par + Math.round(interpolate(2.2, 0.2, skill) + random.getNumber(-0.8, 0.8)),
      ),
      holes,
      holeIndex: 0,
      strokeCount: 0,
      shot: planShot(holes[0], TEE),
      ball: createGroundBall(TEE),
      trail: [],
      steering: 0,
      power: 0,
      hasPracticed: false,
    };
  },

  applyPose(game, context, player, captureTimeMs) {
    const isPutting = game.shot.club === 'putter';
    const { backswing, steering, stroke } = game.readSwing(player, captureTimeMs, isPutting);
    game.steering = steering;
    if (game.phase !== 'address') return;
    game.power = backswing;
    if (!stroke) return;
    if (isPutting || stroke.kind === 'swing') {
      game.power = stroke.power;
      game.ball = strikeBall(game.shot, stroke.power);
      game.strokeCount += 1;
      context.hint = null;
      countAction(context, 'club');
      enterPhase(game, context, 'flight');
    } else if (!game.hasPracticed) {
      // Off the green a putting stroke is a practice swing, so that a waggle at address never costs a stroke.
      game.hasPracticed = true;
      countAction(context, 'swing', 0);
      announceHint(context, { key: 'sportsShow.golf.practice' });
    }
  },

  advanceGame(game, context) {
    const { phase, shot } = game;
    if (phase === 'flight') return advanceFlight(game, context);
    if (phase === 'address')
      shot.aimDeg = clamp(
        shot.aimDeg + game.steering * AIM_SPEED_DEG_PER_SEC * TICK_SEC,
        -MAX_AIM_DEG,
        MAX_AIM_DEG,
      );
    if (phase === 'over' || getPhaseAgeMs(game, context) < PHASE_DURATIONS_MS[phase]) return;
    if (phase === 'address') pickUpBall(game, context, 'sportsShow.timeUp');
    else if (phase === 'rest') addressBall(game, context, getGroundPosition(game.ball));
    else if (phase === 'water') addressBall(game, context, shot.origin);
    else startNextHole(game, context);
  },

  getDeadlineMs: ({ phase, phaseStartMs }) =>
    phase === 'address' ? phaseStartMs + PHASE_DURATIONS_MS.address : null,
  isOver: ({ phase }) => phase === 'over',
  getResults: ({ scorecard }) => getScorecardTotals(scorecard),
});
