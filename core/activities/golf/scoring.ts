import { getDistance } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { addHit, addMiss, announceHint, playSound, speakMessage } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { enterPhase } from '../sportsShow/phase';
import { createCallout } from '../sportsShow/showFeedback';
import { getGroundPosition } from './ballMotion';
import { getTerrain } from './holes';
import type { GolfGame } from './types';

const MAX_STROKES_OVER_PAR = 4;
/** A ball that stops this close to the cup is conceded for one more stroke. */
const TAP_IN_DISTANCE_M = 1;
const PAR_POINTS = 750;
const POINTS_PER_STROKE = 150;
const LIE_POINTS = { fairway: 30, green: 60 };
/** From two under par. */
const SCORE_NAMES = ['eagle', 'birdie', 'par', 'bogey', 'holed'];

export function getStrokeLimit({ holes, holeIndex }: GolfGame): number {
  return holes[holeIndex].par + MAX_STROKES_OVER_PAR;
}

/** Ends the hole at the stroke limit. */
export function pickUpBall(game: GolfGame, context: ActivityContext, reasonKey: string): void {
  addMiss(context, 0, createCallout(reasonKey, 'groan'));
  game.scorecard.ownRounds.push(getStrokeLimit(game));
  enterPhase(game, context, 'pickedUp');
}

export function scoreHole(game: GolfGame, context: ActivityContext): void {
  const strokesOverPar = game.strokeCount - game.holes[game.holeIndex].par;
  const name =
    game.strokeCount === 1 ? 'ace' : SCORE_NAMES[clamp(strokesOverPar + 2, 0, SCORE_NAMES.length - 1)];
  const callout = createCallout(`sportsShow.golf.scores.${name}`, 'cheer');
  playSound(context, 'hole');
  addHit(context, 0, { count: 0, points: PAR_POINTS - POINTS_PER_STROKE * strokesOverPar, ...callout });
  speakMessage(context, callout.label);
  game.scorecard.ownRounds.push(game.strokeCount);
  enterPhase(game, context, 'holed');
}

export function addWaterPenalty(game: GolfGame, context: ActivityContext): void {
  game.strokeCount += 1;
  addMiss(context, 0, createCallout('sportsShow.golf.lies.water', 'splash'));
  enterPhase(game, context, 'water');
}

export function judgeLie(game: GolfGame, context: ActivityContext): void {
  const hole = game.holes[game.holeIndex];
  const position = getGroundPosition(game.ball);
  if (getDistance(position, hole.pin) <= TAP_IN_DISTANCE_M) {
    game.strokeCount += 1;
    announceHint(context, { key: 'sportsShow.golf.tapIn' });
    return scoreHole(game, context);
  }
  const lie = getTerrain(hole, position);
  const key = `sportsShow.golf.lies.${lie}`;
  if (game.shot.club === 'putter') {
    const isShort = getDistance(game.shot.origin, position) < game.shot.pinDistanceM;
    addMiss(context, 0, createCallout(`sportsShow.golf.${isShort ? 'short' : 'long'}`, 'groan'));
  } else if (lie === 'fairway' || lie === 'green')
    addHit(context, 0, { count: 0, points: LIE_POINTS[lie], ...createCallout(key, 'hit') });
  else addMiss(context, 0, createCallout(key, 'miss'));
  enterPhase(game, context, 'rest');
}
