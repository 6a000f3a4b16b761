import type { UseQueryResult } from '@tanstack/react-query';

import { getLevelProgress, type LevelProgress } from '@/core/progress/xp';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readXp } from '@/lib/db/totalQueries';

/** Derived from the records on this device, so it includes sessions that have not been uploaded. */
export function useLevelProgress(): UseQueryResult<LevelProgress> {
  return useLocalQuery(['levelProgress'], async (executor) => getLevelProgress(await readXp(executor)));
}
