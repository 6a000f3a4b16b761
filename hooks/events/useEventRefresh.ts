import { useQuery } from '@tanstack/react-query';

import type { ScheduledEvent } from '@/core/events/scheduledEvent';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { retryUploads } from '@/lib/db/recordStore';

async function refreshProgress(eventId: string): Promise<boolean> {
  const { hasChanges } = await callEndpoint('refreshEventProgress', { eventId });
  // This starts a sync, which downloads the changed records.
  if (hasChanges) await retryUploads();
  return hasChanges;
}

/** Has the server count earlier sessions toward `event`. Offline, the stored standing stays on screen. */
export function useEventRefresh(event: ScheduledEvent, isEnabled: boolean): void {
  useQuery({
    queryKey: ['eventRefresh', event],
    queryFn: () => refreshProgress(event.id),
    enabled: isEnabled,
  });
}
