import { computeSum } from '@/core/math/scalar';

import { ACHIEVEMENTS, type Achievement } from './achievements';
import type { Aggregate } from './counters';
import { MEASURES, STREAK_MEASURE, type MeasureName } from './measures';

export interface AchievementProgress extends Achievement {
  /** At most `target`. */
  value: number;
  isUnlocked: boolean;
}

export function getMeasureValue(measures: Aggregate, name: MeasureName): number {
  const counter = measures[name] ?? {};
  const buckets = Object.keys(counter);
  if (name === STREAK_MEASURE || 'max' in MEASURES[name]) return Math.max(0, ...buckets.map(Number));
  return 'distinct' in MEASURES[name] ? buckets.length : computeSum(Object.values(counter));
}

/** An achievement in `grantedIds` stays unlocked after the deletion of the sessions that earned it. */
export function evaluateAchievements(
  measures: Aggregate,
  grantedIds: readonly string[],
): AchievementProgress[] {
  return ACHIEVEMENTS.map((achievement) => {
    const { id, measure, target } = achievement;
    const value = grantedIds.includes(id) ? target : Math.min(target, getMeasureValue(measures, measure));
    return { ...achievement, value, isUnlocked: value === target };
  });
}
