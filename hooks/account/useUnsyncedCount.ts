import { useLocalQuery } from '@/hooks/useLocalQuery';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';

export function useUnsyncedCount(): number {
  return useLocalQuery(['unsyncedCount'], countUnsyncedChanges).data ?? 0;
}
