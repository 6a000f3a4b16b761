import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';

import { useLocalQuery } from './useLocalQuery';

export function useUnsyncedCount(): number {
  return useLocalQuery(['unsyncedCount'], countUnsyncedChanges).data ?? 0;
}
