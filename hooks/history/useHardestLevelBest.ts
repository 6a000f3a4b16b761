import type { UseQueryResult } from '@tanstack/react-query';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { SessionSummary } from '@/core/history/sessionSummary';
import { getDefaultMode } from '@/core/session/createSettings';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { readBestResult } from '@/lib/db/sessionQueries';

/** Returns the one-player record in the default mode, at the last of the activity's variants that has one. */
export function useHardestLevelBest(activity: ActivityId): UseQueryResult<SessionSummary | null> {
  return useLocalQuery(['hardestLevelBest', activity], async (executor) => {
    const defaultMode = getDefaultMode(activity);
    const variants = [defaultMode.variant, ...ACTIVITY_DEFINITIONS[activity].variants];
    for (const variant of new Set(variants.reverse())) {
      const best = await readBestResult(executor, { ...defaultMode, activity, variant, players: 1 });
      if (best) return best;
    }
    return null;
  });
}
