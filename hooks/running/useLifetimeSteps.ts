import type { RunningId } from '@/core/activities/ids';
import { computeSum } from '@/core/math/scalar';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readLifetimeTotals } from '@/lib/db/totalQueries';

/** Returns the steps of all sessions of `activityIds`, or undefined while they are being read. */
export function useLifetimeSteps(activityIds: readonly RunningId[]): number | undefined {
  return useLocalQuery(['lifetimeSteps', activityIds], async (executor) => {
    const totals = await readLifetimeTotals(executor);
    return computeSum(activityIds.map((id) => totals.find(({ activity }) => activity === id)?.count ?? 0));
  }).data;
}
