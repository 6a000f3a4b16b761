import type { UseQueryResult } from '@tanstack/react-query';

import { getScopeKey, type ScheduledEvent } from '@/core/events/scheduledEvent';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { type EventStanding, readEventStanding } from '@/lib/events/readEventStanding';

export function useEventStanding(event: ScheduledEvent): UseQueryResult<EventStanding> {
  return useLocalQuery(['eventStanding', event.id, getScopeKey(event)], (executor) =>
    readEventStanding(executor, event, Date.now()),
  );
}
