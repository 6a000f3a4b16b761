import { MEASURE_AGGREGATE_ID } from '@/core/progress/aggregateSession';
import type { AggregateSet } from '@/core/progress/counters';
import {
  evaluateAchievements,
  getMeasureValue,
  type AchievementProgress,
} from '@/core/progress/evaluateAchievements';
import { getDayPageId, isGoalReached } from '@/core/progress/goalDays';
import type { MeasureName } from '@/core/progress/measures';
import { getDayIndex } from '@/core/time/dayIndex';

import type { SqlExecutor } from './accountDatabase';
import { readAggregate } from './aggregateStore';
import { readRecords } from './recordQueries';

export interface AchievementStatus extends AchievementProgress {
  /** Undefined until the server's grant has been downloaded. */
  unlockedAt: string | undefined;
}

export interface AchievementOverview {
  achievements: AchievementStatus[];
  /** Includes the grants that only a later release can display. */
  unlockedCount: number;
}

export async function readMeasure(executor: SqlExecutor, name: MeasureName): Promise<number> {
  return getMeasureValue(await readAggregate(executor, MEASURE_AGGREGATE_ID), name);
}

/** Combines the server's grants with what this device's sessions will be granted once they are uploaded. */
export async function readAchievements(executor: SqlExecutor): Promise<AchievementOverview> {
  const grants = await readRecords(executor, 'achievement');
  const grantedIds = grants.map(({ id }) => id);
  const measures = await readAggregate(executor, MEASURE_AGGREGATE_ID);
  const achievements = evaluateAchievements(measures, grantedIds).map((achievement) => ({
    ...achievement,
    unlockedAt: grants.find(({ id }) => id === achievement.id)?.unlockedAt,
  }));
  const pendingCount = achievements.filter(({ isUnlocked, unlockedAt }) => isUnlocked && !unlockedAt).length;
  return { achievements, unlockedCount: grants.length + pendingCount };
}

/**
 * Counts the consecutive goal days that end today, or yesterday while today's goal is open. `currentGoalMin`
 * also applies, so that the streak agrees with Home's ring after the goal is lowered.
 */
export async function readStreakDays(
  executor: SqlExecutor,
  today: string,
  currentGoalMin: number,
): Promise<number> {
  const todayIndex = getDayIndex(today);
  const pages: AggregateSet = {};
  let dayCount = 0;
  for (let dayIndex = todayIndex; ; dayIndex--) {
    const pageId = getDayPageId(dayIndex);
    pages[pageId] ??= await readAggregate(executor, pageId);
    if (isGoalReached(pages[pageId], dayIndex, currentGoalMin)) dayCount++;
    else if (dayIndex < todayIndex) return dayCount;
  }
}
