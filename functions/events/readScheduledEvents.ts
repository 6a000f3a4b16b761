import type { ScheduledEvent } from '@/core/events/scheduledEvent';
import { getZonedTimeRange } from '@/core/time/getZonedTimeRange';

import { readContent } from '../content/readContent';
import type { ServerContext } from '../context';

export async function readScheduledEvents(context: ServerContext): Promise<ScheduledEvent[]> {
  const events = await readContent(context, 'events');
  return events.map((event) => ({
    ...event,
    ...getZonedTimeRange(event.startDate, event.endDate, context.timeZone),
  }));
}
