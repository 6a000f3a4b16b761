import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { formatNumber } from '@/lib/format';

/** Returns a leaderboard value with its unit, such as "162 jumps". */
export function formatRankingValue(activity: ActivityId, value: number): string {
  const { rankingField, textKey } = ACTIVITY_DEFINITIONS[activity];
  return `${formatNumber(value)} ${t(rankingField === 'score' ? 'leaderboard.points' : `${textKey}.unit`)}`;
}
