import { computeSum } from '@/core/math/scalar';
import type { ActivityContext } from '@/core/session/types';

import type { Dancer, Grade, Judgement, PartyState } from './types';

/** The accuracy in percent that earns each star. */
export const STAR_THRESHOLDS_PERCENT = [40, 65, 85] as const;
const GRADE_CREDITS_PERCENT: Record<Grade, number> = { perfect: 100, good: 60, miss: 0 };

export function sumCredits(judgements: readonly Judgement[]): number {
  return judgements.reduce((total, { grade }) => total + GRADE_CREDITS_PERCENT[grade], 0);
}

/** Returns the dancers whose grades count towards the player's stars: both in a cooperative game. */
export function getTeam({ dancers }: PartyState, context: ActivityContext, playerIndex: number): Dancer[] {
  return context.settings.playerMode === 'cooperative' ? dancers : [dancers[playerIndex]];
}

/** Notes that are still to come count as missed, so the value only rises. */
export function getAccuracyPercent(state: PartyState, context: ActivityContext, playerIndex: number): number {
  const team = getTeam(state, context, playerIndex);
  const credits = computeSum(team.map(({ judgements }) => sumCredits(judgements)));
  return Math.floor(credits / (team.length * state.chart.notes.length));
}

export function computeStars(accuracyPercent: number): number {
  return STAR_THRESHOLDS_PERCENT.filter((threshold) => accuracyPercent >= threshold).length;
}
