import { computeSum } from '@/core/math/scalar';
import type { PartyProgress } from '@/core/schemas/partyProgress';

import { getNextStageId, PARTY_TIERS, STAGE_IDS, type StageId } from './stages';

export const MAX_STAGE_STARS = 3;

export function getStageStars(progress: readonly PartyProgress[], stageId: StageId): number {
  return Math.max(0, ...progress.filter(({ id }) => id === stageId).map(({ stars }) => stars));
}

export function countStars(progress: readonly PartyProgress[], stageIds = STAGE_IDS): number {
  return computeSum(stageIds.map((stageId) => getStageStars(progress, stageId)));
}

/** One star on a stage unlocks the next. */
export function isStageUnlocked(progress: readonly PartyProgress[], stageId: StageId): boolean {
  const index = STAGE_IDS.indexOf(stageId);
  return index === 0 || getStageStars(progress, STAGE_IDS[index - 1]) > 0;
}

export function isTierCrowned(progress: readonly PartyProgress[], tier: readonly StageId[]): boolean {
  return tier.every((stageId) => getStageStars(progress, stageId) === MAX_STAGE_STARS);
}

export function countCrowns(progress: readonly PartyProgress[]): number {
  return PARTY_TIERS.filter((tier) => isTierCrowned(progress, tier)).length;
}

export function hasCrown(progress: readonly PartyProgress[]): boolean {
  return countCrowns(progress) > 0;
}

export interface StageRewards {
  /** The stage to offer next; undefined after a failed or final stage. */
  nextStageId?: StageId;
  /** Set when `nextStageId` was locked until now. */
  unlockedStageId?: StageId;
  hasWonCrown: boolean;
}

/** Returns what finishing `stageId` with `stars` adds to the earlier `progress`. */
export function getStageRewards(
  progress: readonly PartyProgress[],
  stageId: StageId,
  stars: number,
): StageRewards {
  const nextStageId = stars > 0 ? getNextStageId(stageId) : undefined;
  return {
    nextStageId,
    unlockedStageId: nextStageId && !isStageUnlocked(progress, nextStageId) ? nextStageId : undefined,
    hasWonCrown: countCrowns([...progress, { id: stageId, stars }]) > countCrowns(progress),
  };
}
