import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventDetails } from '@/components/events/EventDetails';
import { MoreEvents } from '@/components/events/MoreEvents';
import { LockedState } from '@/components/membership/LockedState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { getEventPhase } from '@/core/events/scheduledEvent';
import { useOpenActivity } from '@/hooks/activity/useOpenActivity';
import { useScheduledEvents } from '@/hooks/events/useScheduledEvents';
import { useMembership } from '@/hooks/membership/useMembership';
import { useNowMs } from '@/hooks/time/useNowMs';
import type { ScreenProps } from '@/types/navigation';

export function EventScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const openActivity = useOpenActivity();
  const nowMs = useNowMs();
  const { isActive } = useMembership();
  const { eventId } = route.params;
  const event = useScheduledEvents().find(({ id }) => id === eventId);
  const phase = event && getEventPhase(event, nowMs);
  // The result of a past event stays readable after the membership ends.
  const isLocked = Boolean(event?.premium) && !isActive && phase !== 'ended';

  const playButton = event && phase === 'current' && !isLocked && (
    <Button
      label={t('events.play', { activity: t(`${ACTIVITY_DEFINITIONS[event.activity].textKey}.title`) })}
      icon="play"
      onPress={() => openActivity(event.activity)}
    />
  );

  return (
    <Screen title={t('events.official')} footer={playButton}>
      {!event && (
        <EmptyState icon="calendar" title={t('events.missing.title')} message={t('events.missing.message')} />
      )}
      {event && (isLocked ? <LockedState /> : <EventDetails event={event} nowMs={nowMs} />)}
      <MoreEvents excludedId={eventId} nowMs={nowMs} />
    </Screen>
  );
}
