import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useStore } from 'zustand';

import type { ScheduledEvent } from '@/core/events/scheduledEvent';
import { contentStore } from '@/lib/content/contentStore';

/** In the operator's order. Until the first download, the dates are read in the device's time zone. */
export function useScheduledEvents(): ScheduledEvent[] {
  const { catalog, eventTimeRanges } = useStore(contentStore);
  return catalog.events.map((event) => ({
    ...event,
    ...(eventTimeRanges[event.id] ?? {
      startMs: parseISO(event.startDate).getTime(),
      endMs: addDays(parseISO(event.endDate), 1).getTime(),
    }),
  }));
}
