import { createKickDetector } from '@/core/detectors/gestures/kick';
import type { Detector } from '@/core/detectors/types';
import type { Point } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';
import { clamp, interpolate } from '@/core/math/scalar';
import { advanceBall, bounceBall, type Ball } from '@/core/physics/ballFlight';
import { addHit, addMiss, announceHint, getComboMultiplier, playSound } from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { detectRepetition } from '../sportsShow/inputs';
import { enterPhase, getPhaseAgeMs, type PhasedGame } from '../sportsShow/phase';
import { createScorecard, getScorecardTotals, type Scorecard } from '../sportsShow/scorecard';
import { countAction, createCallout } from '../sportsShow/showFeedback';
import { getDivePosition, getGuardPosition } from './keeper';
import {
  BALL_FLIGHT,
  BALL_RADIUS_M,
  createStrike,
  GOAL,
  judgeStrike,
  PENALTY_SPOT,
  type Strike,
  type StrikeOutcome,
} from './strike';

export const KICK_COUNT = 10;
const KICK_TIMEOUT_MS = 12_000;
const OUTCOME_DURATION_MS = 2200;
const GOAL_POINTS = 100;
const POINTS_PER_M_PER_SEC = 3;
const GOALS_PER_MULTIPLIER = 2;
/** A ball that was saved further than this from the keeper's stance was well aimed but slow. */
const WELL_AIMED_DISTANCE_M = 2.6;
const REBOUND_RETENTION = 0.22;
const GRASS = { contactHeightM: BALL_RADIUS_M, restitution: 0.5, horizontalRetention: 0.7 };
const RESTING_BALL: Ball = { position: PENALTY_SPOT, velocity: [0, 0, 0] };

export interface PenaltyKickGame extends PhasedGame<'ready' | 'flight' | 'outcome' | 'over'> {
  detector: Detector;
  scorecard: Scorecard;
  /** By kick, the side towards which the keeper shuffles first: -1 is left and 1 is right. */
  keeperSides: readonly number[];
  kickIndex: number;
  /** Where the keeper stands before diving. */
  guardPosition: Point;
  keeperPosition: Point;
  ball: Ball;
  strike: Strike | null;
  outcome: StrikeOutcome | null;
}

function getAdvice({ guardPosition, outcome }: PenaltyKickGame, { target }: Strike): string {
  if (outcome !== 'saved') return target.y > GOAL.heightM - BALL_RADIUS_M ? 'lower' : 'straighter';
  return Math.abs(target.x - guardPosition.x) > WELL_AIMED_DISTANCE_M ? 'harder' : 'openSide';
}

function resolveStrike(game: PenaltyKickGame, context: ActivityContext, strike: Strike): void {
  const outcome = judgeStrike(strike.target, game.keeperPosition);
  const callout = createCallout(
    `sportsShow.penaltyKick.outcomes.${outcome}`,
    outcome === 'goal' ? 'cheer' : 'groan',
  );
  game.outcome = outcome;
  if (outcome === 'goal') {
    const multiplier = getComboMultiplier(context.players[0].combo, GOALS_PER_MULTIPLIER);
    playSound(context, 'net');
    addHit(context, 0, {
      count: 0,
      points: GOAL_POINTS * multiplier + POINTS_PER_M_PER_SEC * strike.speedMPerSec,
      ...callout,
    });
  } else {
    addMiss(context, 0, callout);
    announceHint(context, { key: `sportsShow.penaltyKick.advice.${getAdvice(game, strike)}` });
  }
  if (outcome === 'saved' || outcome === 'post') {
    const [speedX, , speedZ] = game.ball.velocity;
    game.ball = { ...game.ball, velocity: [speedX * REBOUND_RETENTION, 3, -speedZ * REBOUND_RETENTION] };
    playSound(context, outcome === 'post' ? 'rim' : 'bounce');
  }
  completeKick(game, context);
}

function completeKick(game: PenaltyKickGame, context: ActivityContext): void {
  game.scorecard.ownRounds.push(game.outcome === 'goal' ? 1 : 0);
  enterPhase(game, context, 'outcome');
}

function advanceLooseBall(game: PenaltyKickGame): void {
  const ball = advanceBall(game.ball, BALL_FLIGHT, TICK_SEC);
  const [xM, heightM, zM] = ball.position;
  const netZM = GOAL.distanceM + GOAL.depthM;
  const maxXM = GOAL.halfWidthM - BALL_RADIUS_M;
  game.ball =
    game.outcome === 'goal' && zM > netZM
      ? { position: [clamp(xM, -maxXM, maxXM), heightM, netZM], velocity: [0, 0, -0.6] }
      : (bounceBall(ball, GRASS) ?? ball);
}

function startNextKick(game: PenaltyKickGame, context: ActivityContext): void {
  if (game.kickIndex === KICK_COUNT - 1) return enterPhase(game, context, 'over');
  game.kickIndex += 1;
  game.ball = RESTING_BALL;
  game.strike = null;
  game.outcome = null;
  playSound(context, 'whistle');
  enterPhase(game, context, 'ready');
}

export const PENALTY_KICK_RULES = createShowRules<PenaltyKickGame>({
  unit: 'goals',
  openingKey: 'sportsShow.penaltyKick.advice.openSide',
  createGame(seed) {
    const random = createRandom(seed);
    const guardPosition = getGuardPosition(1, 0, 0);
    return {
      phase: 'ready',
      phaseStartMs: 0,
      detector: createKickDetector(),
      scorecard: createScorecard(seed, KICK_COUNT, ({ getNumber }, skill) =>
        getNumber() < interpolate(0.38, 0.68, skill) ? 1 : 0,
      ),
      keeperSides: Array.from({ length: KICK_COUNT }, () => random.pickItem([-1, 1])),
      kickIndex: 0,
      guardPosition,
      keeperPosition: guardPosition,
      ball: RESTING_BALL,
      strike: null,
      outcome: null,
    };
  },
  applyPose(game, context, player, captureTimeMs) {
    const kick = detectRepetition(game.detector, player, captureTimeMs);
    if (!kick || game.phase !== 'ready') return;
    game.strike = createStrike(kick);
    countAction(context, 'kick');
    enterPhase(game, context, 'flight');
  },
  advanceGame(game, context) {
    const { phase, strike, kickIndex } = game;
    const ageMs = getPhaseAgeMs(game, context);
    const difficulty = kickIndex / (KICK_COUNT - 1);
    if (phase === 'ready') {
      game.guardPosition = getGuardPosition(game.keeperSides[kickIndex], difficulty, ageMs);
      game.keeperPosition = game.guardPosition;
      if (ageMs < KICK_TIMEOUT_MS) return;
      addMiss(context, 0, createCallout('sportsShow.timeUp', 'groan'));
      completeKick(game, context);
    } else if (phase === 'flight' && strike) {
      const ageSec = Math.min(ageMs / 1000, strike.durationSec);
      game.ball = advanceBall(strike.ball, BALL_FLIGHT, ageSec);
      game.keeperPosition = getDivePosition(game.guardPosition, strike.target, difficulty, ageSec);
      if (ageSec === strike.durationSec) resolveStrike(game, context, strike);
    } else {
      if (strike) advanceLooseBall(game);
      if (ageMs >= OUTCOME_DURATION_MS) startNextKick(game, context);
    }
  },
  getDeadlineMs: ({ phase, phaseStartMs }) => (phase === 'ready' ? phaseStartMs + KICK_TIMEOUT_MS : null),
  isOver: ({ phase }) => phase === 'over',
  getResults: ({ scorecard }) => getScorecardTotals(scorecard),
});
