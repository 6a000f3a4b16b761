import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useScheduledEvents } from '@/hooks/events/useScheduledEvents';

import { EventCard } from './EventCard';

const PREVIEW_DURATION_MS = 14 * millisecondsInDay;

/** Lists the other events that are current or start soon. */
export function MoreEvents({
  excludedId,
  nowMs,
}: {
  excludedId: string;
  nowMs: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const events = useScheduledEvents().filter(
    ({ id, startMs, endMs }) => id !== excludedId && startMs - PREVIEW_DURATION_MS <= nowMs && nowMs < endMs,
  );
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('events.more')} />
      {events.map((event) => (
        <EventCard key={event.id} event={event} nowMs={nowMs} />
      ))}
    </>
  );
}
