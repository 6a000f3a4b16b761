import { computeSum } from '@/core/math/scalar';
import { addBonus, addHit, addMiss, playSound, speakMessage } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { enterPhase } from '../sportsShow/phase';
import { createCallout } from '../sportsShow/showFeedback';
import { STONES_PER_END } from './deliveries';
import { getRingPoints, isInPlay, isMoving, type Stone } from './stones';
import type { CurlingGame } from './types';

const SCORE_PER_RING = 60;
const SCORE_PER_END_POINT = 30;

export function deliverStone(game: CurlingGame, context: ActivityContext, stone: Stone): void {
  game.stone = stone;
  game.stones.push(stone);
  enterPhase(game, context, 'slide');
}

export function startNextDelivery(game: CurlingGame, context: ActivityContext): void {
  if (game.deliveryIndex === game.deliveries.length - 1) return enterPhase(game, context, 'over');
  game.deliveryIndex += 1;
  if (game.deliveryIndex % STONES_PER_END === 0) game.stones = [];
  game.stone = { ...game.deliveries[game.deliveryIndex] };
  if (game.stone.athleteIndex !== 0) return deliverStone(game, context, game.stone);
  game.aimXM = 0;
  playSound(context, 'whistle');
  speakMessage(context, { key: 'sportsShow.curling.opening' });
  enterPhase(game, context, 'aim');
}

function getEndPoints({ stones }: CurlingGame, athleteIndex: number): number {
  return computeSum(
    stones.map((stone) =>
      stone.athleteIndex === athleteIndex && !isMoving(stone) ? getRingPoints(stone.position) : 0,
    ),
  );
}

/** Returns the totals by athlete index if the end stopped now. */
export function getProvisionalTotals(game: CurlingGame): number[] {
  const isEndScored = game.phase === 'endScore' || game.phase === 'over';
  return game.totals.map(
    (total, athleteIndex) => total + (isEndScored ? 0 : getEndPoints(game, athleteIndex)),
  );
}

export function completeDelivery(game: CurlingGame, context: ActivityContext): void {
  if ((game.deliveryIndex + 1) % STONES_PER_END !== 0) return startNextDelivery(game, context);
  game.totals = getProvisionalTotals(game);
  addBonus(context, 0, {
    points: SCORE_PER_END_POINT * getEndPoints(game, 0),
    ...createCallout('sportsShow.curling.endComplete', 'levelUp'),
  });
  enterPhase(game, context, 'endScore');
}

export function judgeOwnStone(game: CurlingGame, context: ActivityContext): void {
  const ringPoints = isInPlay(game.stone) ? getRingPoints(game.stone.position) : 0;
  const key = `sportsShow.curling.rings.${ringPoints}`;
  if (ringPoints > 0)
    addHit(context, 0, { count: 0, points: SCORE_PER_RING * ringPoints, ...createCallout(key, 'cheer') });
  else addMiss(context, 0, createCallout(key, 'groan'));
  enterPhase(game, context, 'rest');
}
