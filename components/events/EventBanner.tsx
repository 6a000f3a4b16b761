import type { ReactElement } from 'react';

import { getEventPhase } from '@/core/events/scheduledEvent';
import { useMedalAnnouncements } from '@/hooks/events/useMedalAnnouncements';
import { useScheduledEvents } from '@/hooks/events/useScheduledEvents';
import { useMembership } from '@/hooks/membership/useMembership';
import { useNowMs } from '@/hooks/time/useNowMs';

import { EventCard } from './EventCard';

/** Shows the first current event. An unlocked one has priority, since its screen lists the others. */
export function EventBanner(): ReactElement | null {
  const nowMs = useNowMs();
  const { isActive } = useMembership();
  const currentEvents = useScheduledEvents().filter((event) => getEventPhase(event, nowMs) === 'current');
  useMedalAnnouncements();

  const event = currentEvents.find(({ premium }) => isActive || !premium) ?? currentEvents.at(0);
  return event ? <EventCard event={event} nowMs={nowMs} /> : null;
}
