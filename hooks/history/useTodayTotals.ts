import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useToday } from '@/hooks/time/useToday';
import { EMPTY_TOTALS, readDailyTotals, type Totals } from '@/lib/db/totalQueries';

export function useTodayTotals(): UseQueryResult<Totals> {
  const today = useToday();
  return useLocalQuery(['todayTotals', today], async (executor): Promise<Totals> => {
    const [totals] = await readDailyTotals(executor, { fromDate: today, toDate: today });
    return totals ?? EMPTY_TOTALS;
  });
}
