import type { ActivityId } from '@/core/activities/ids';
import { formatNumber } from '@/lib/format';
import { formatRankingUnit } from '@/lib/session/formatUnit';

/** Returns a leaderboard value with its unit, such as "162 jumps". */
export function formatRankingValue(activity: ActivityId, value: number): string {
  return `${formatNumber(value)} ${formatRankingUnit(activity, value)}`;
}
