import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';

export function useUnsyncedCount(): number {
  return useLocalQuery(['unsyncedCount'], countUnsyncedChanges).data ?? 0;
}
