import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';

/** Names what `activity` counts, such as jumps or steps, in the plural form for `count`. */
export function formatCountUnit(activity: ActivityId, count: number): string {
  return t(`${ACTIVITY_DEFINITIONS[activity].textKey}.unit`, { count });
}

/** Names the unit of the activity's `rankingField`, in the plural form for `value`. */
export function formatRankingUnit(activity: ActivityId, value: number): string {
  return ACTIVITY_DEFINITIONS[activity].rankingField === 'score'
    ? t('common.points', { count: value })
    : formatCountUnit(activity, value);
}
