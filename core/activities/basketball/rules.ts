import { createBasketballShotDetector } from '@/core/detectors/gestures/basketballShot';
import type { Detector } from '@/core/detectors/types';
import { getFraction, interpolate } from '@/core/math/scalar';
import { advanceBall, type Ball } from '@/core/physics/ballFlight';
import { addHit, addMiss, announceHint, getComboMultiplier, playSound } from '@/core/session/feedback';
import { TICK_SEC } from '@/core/session/timing';
import type { ActivityContext } from '@/core/session/types';

import { createShowRules } from '../sportsShow/createShowRules';
import { detectRepetition } from '../sportsShow/inputs';
import { enterPhase, getPhaseAgeMs, type PhasedGame } from '../sportsShow/phase';
import { createScorecard, getScorecardTotals, type Scorecard } from '../sportsShow/scorecard';
import { countAction, createCallout } from '../sportsShow/showFeedback';
import { createSlidingMaximum, type SlidingMaximum } from '../sportsShow/slidingMaximum';
import { BALL_FLIGHT, launchBall, moveBall, RIM_HEIGHT_M } from './hoop';
import { SHOTS } from './shots';

const CROUCH_WINDOW_MS = 1500;
/** Heights of the shooting hand above the standing shoulders, in body heights; a jump adds to them. */
const FLAT_RELEASE_HEIGHT = 0.15;
const HIGH_RELEASE_HEIGHT = 0.35;
/** Keypoint noise can trigger the release early, so a hand that rises further within this time lifts the arc. */
const FOLLOW_THROUGH_MS = 280;
const MIN_ADVISED_ARC = 0.5;
const SHOT_TIMEOUT_MS = 12_000;
const MAX_FLIGHT_MS = 4500;
const OUTCOME_DURATION_MS = 1100;
const MISS_HEIGHT_M = RIM_HEIGHT_M - 0.6;
const SUBSTEP_COUNT = 3;
const SCORE_PER_POINT = 30;
const ACCURACY_SCORE = 30;
const BASKETS_PER_MULTIPLIER = 4;

export interface BasketballGame extends PhasedGame<'ready' | 'flight' | 'scored' | 'missed' | 'over'> {
  detector: Detector;
  trackCrouch: SlidingMaximum;
  scorecard: Scorecard;
  shotIndex: number;
  /** The deepest recent drop of the shoulders, in body heights. */
  crouch: number;
  /** In [0, 1], from flat to steep. */
  arc: number;
  /** Null while the player holds it. */
  ball: Ball | null;
  lastContact: 'none' | 'rim' | 'backboard';
}

function releaseBall(game: BasketballGame, arc: number, ageMs: number): void {
  game.arc = arc;
  game.ball = advanceBall(
    launchBall(SHOTS[game.shotIndex], game.crouch, arc).ball,
    BALL_FLIGHT,
    ageMs / 1000,
  );
}

function scoreBasket(game: BasketballGame, context: ActivityContext): void {
  const { points, idealCrouch, crouchTolerance } = SHOTS[game.shotIndex];
  const accuracy = getFraction(Math.abs(game.crouch - idealCrouch), crouchTolerance, 0);
  const multiplier = getComboMultiplier(context.players[0].combo, BASKETS_PER_MULTIPLIER);
  playSound(context, 'net');
  addHit(context, 0, {
    count: 0,
    points: points * SCORE_PER_POINT * multiplier + ACCURACY_SCORE * accuracy,
    ...createCallout(`sportsShow.basketball.baskets.${game.lastContact}`, 'cheer'),
  });
  game.scorecard.ownRounds.push(points);
  enterPhase(game, context, 'scored');
}

function getAdvice({ ball, crouch, arc, shotIndex }: BasketballGame): string {
  const { idealCrouch, crouchTolerance } = SHOTS[shotIndex];
  if (!ball) return 'shoot';
  if (arc < MIN_ADVISED_ARC || Math.abs(crouch - idealCrouch) <= crouchTolerance) return 'reachHigher';
  return crouch < idealCrouch ? 'crouchMore' : 'crouchLess';
}

function missShot(game: BasketballGame, context: ActivityContext): void {
  addMiss(context, 0, createCallout(game.ball ? 'sportsShow.basketball.miss' : 'sportsShow.timeUp', 'groan'));
  announceHint(context, { key: `sportsShow.basketball.advice.${getAdvice(game)}` });
  game.scorecard.ownRounds.push(0);
  enterPhase(game, context, 'missed');
}

function advanceFlight(game: BasketballGame, context: ActivityContext): void {
  for (let index = 0; game.ball && index < SUBSTEP_COUNT; index++) {
    const { ball, contact } = moveBall(game.ball, TICK_SEC / SUBSTEP_COUNT);
    game.ball = ball;
    if (contact === 'floor') playSound(context, 'bounce');
    else if (game.phase !== 'flight') continue;
    else if (contact === 'net') scoreBasket(game, context);
    else if (contact) {
      if (contact !== game.lastContact) playSound(context, 'rim');
      game.lastContact = contact;
    } else if (ball.velocity[1] < 0 && ball.position[1] < MISS_HEIGHT_M) missShot(game, context);
  }
}

function startNextShot(game: BasketballGame, context: ActivityContext): void {
  if (game.shotIndex === SHOTS.length - 1) return enterPhase(game, context, 'over');
  game.shotIndex += 1;
  game.ball = null;
  game.lastContact = 'none';
  if (SHOTS[game.shotIndex].isGolden && !context.hint)
    announceHint(context, { key: 'sportsShow.basketball.goldenBall' }, OUTCOME_DURATION_MS);
  enterPhase(game, context, 'ready');
}

export const BASKETBALL_RULES = createShowRules<BasketballGame>({
  unit: 'points',
  openingKey: 'sportsShow.basketball.advice.shoot',
  createGame: (seed) => ({
    phase: 'ready',
    phaseStartMs: 0,
    detector: createBasketballShotDetector(),
    trackCrouch: createSlidingMaximum(CROUCH_WINDOW_MS),
    scorecard: createScorecard(seed, SHOTS.length, (random, skill, shotIndex) => {
      const { points, difficulty } = SHOTS[shotIndex];
      return random.getNumber() < interpolate(0.42, 0.8, skill) - 0.2 * difficulty ? points : 0;
    }),
    shotIndex: 0,
    crouch: 0,
    arc: 0.8,
    ball: null,
    lastContact: 'none',
  }),
  applyPose(game, context, player, captureTimeMs) {
    const { verticalOffset, hands, shoulderCenter, bodyHeight } = player.body;
    const handHeight =
      (shoulderCenter.y - Math.min(hands.left.position.y, hands.right.position.y)) / bodyHeight;
    const arc = getFraction(verticalOffset + handHeight, FLAT_RELEASE_HEIGHT, HIGH_RELEASE_HEIGHT);
    const release = detectRepetition(game.detector, player, captureTimeMs);
    const crouch = game.trackCrouch(Math.max(0, -verticalOffset), captureTimeMs);
    const ageMs = getPhaseAgeMs(game, context);
    if (game.phase === 'flight' && ageMs <= FOLLOW_THROUGH_MS && arc > game.arc)
      releaseBall(game, arc, ageMs);
    if (game.phase !== 'ready') return;
    game.crouch = crouch;
    if (!release) return;
    releaseBall(game, arc, 0);
    countAction(context, 'swing');
    enterPhase(game, context, 'flight');
  },
  advanceGame(game, context) {
    advanceFlight(game, context);
    const ageMs = getPhaseAgeMs(game, context);
    if (game.phase === 'scored' || game.phase === 'missed') {
      if (ageMs >= OUTCOME_DURATION_MS) startNextShot(game, context);
    } else if (ageMs >= (game.phase === 'ready' ? SHOT_TIMEOUT_MS : MAX_FLIGHT_MS)) missShot(game, context);
  },
  getDeadlineMs: ({ phase, phaseStartMs }) => (phase === 'ready' ? phaseStartMs + SHOT_TIMEOUT_MS : null),
  isOver: ({ phase }) => phase === 'over',
  getResults: ({ scorecard }) => getScorecardTotals(scorecard),
});
