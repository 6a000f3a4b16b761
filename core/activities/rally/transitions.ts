import { createRandom } from '@/core/math/random';
import { addBonus, addMiss, announceHint, speakMessage } from '@/core/session/feedback';
import type { ActivityContext } from '@/core/session/types';

import { hasWonGame, isGamePoint } from './gameScore';
import { OPPONENT_INDEX } from './opponent';
import type { RallySport, RallyState, Shot } from './types';

export const AUTOMATIC_SERVE_DELAY_MS = 4000;
const RALLY_POINTS = 50;
/** Outweighs the returns that a player could add by losing rallies on purpose. */
const POINTS_PER_WINNING_MARGIN = 100;
const RALLY_SEED_STRIDE = 7919;

export function startServe(state: RallyState, context: ActivityContext): void {
  const rallyNumber = state.points[0] + state.points[1] + 1;
  state.phase = 'serve';
  state.phaseStartMs = context.elapsedMs;
  state.random = createRandom(context.settings.seed + rallyNumber * RALLY_SEED_STRIDE);
  state.shot = null;
  state.shotCount = 0;
  if (state.opponent) {
    state.opponent.endurance = state.random.getNumber(...state.opponent.level.enduranceRange);
    state.athletes[OPPONENT_INDEX].stanceXM = 0;
  }
  if (state.serverIndex >= context.players.length) return;
  const server = state.opponent ? 'solo' : ['left', 'right'][state.serverIndex];
  announceHint(context, { key: `funSports.rally.serve.${server}` }, AUTOMATIC_SERVE_DELAY_MS);
}

function finishGame(state: RallyState, context: ActivityContext): void {
  const { points, pointWinnerIndex, opponent } = state;
  state.phase = 'gameOver';
  const outcome = (opponent ? ['won', 'lost'] : ['leftWon', 'rightWon'])[pointWinnerIndex];
  announceHint(context, { key: `funSports.rally.outcomes.${outcome}` });
  if (!context.players.at(pointWinnerIndex)?.count) return;
  const margin = Math.abs(points[0] - points[1]);
  addBonus(context, pointWinnerIndex, { points: POINTS_PER_WINNING_MARGIN * margin, sound: 'levelUp' });
}

/** Ends the rally whose last shot is `shot`. */
export function awardPoint(state: RallyState, context: ActivityContext, sport: RallySport, shot: Shot): void {
  const winnerIndex = shot.contact ? shot.hitterIndex : 1 - shot.hitterIndex;
  const [winner, loser] = [context.players.at(winnerIndex), context.players.at(1 - winnerIndex)];
  state.phase = 'point';
  state.phaseStartMs = context.elapsedMs;
  state.points[winnerIndex] += 1;
  state.pointWinnerIndex = winnerIndex;
  state.serverIndex = sport.getServerIndex(state.points, winnerIndex);
  state.longestRallyShotCount = Math.max(state.longestRallyShotCount, state.shotCount);
  const isEarned = shot.isSwung || state.shotCount > 1;
  if (winner && isEarned) addBonus(context, winnerIndex, { points: RALLY_POINTS, sound: 'cheer' });
  if (loser) addMiss(context, loser.index, { sound: winner ? 'miss' : 'groan' });
  if (hasWonGame(state.points, winnerIndex, sport.format)) return finishGame(state, context);
  const [first, second] = state.points;
  if (isGamePoint(state.points, sport.format)) announceHint(context, { key: 'funSports.rally.gamePoint' });
  else if (loser && !winner) announceHint(context, { key: `funSports.rally.advice.${state.missReason}` });
  else speakMessage(context, { key: 'funSports.rally.spokenScore', values: { first, second } });
}
