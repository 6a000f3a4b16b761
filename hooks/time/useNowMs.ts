import { useQuery } from '@tanstack/react-query';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the wall clock, updated twice a minute and on foregrounding. */
export function useNowMs(): number {
  return useQuery({
    queryKey: ['now'],
    queryFn: () => Date.now(),
    initialData: () => Date.now(),
    refetchInterval: UPDATE_INTERVAL_MS,
    gcTime: 0,
  }).data;
}
