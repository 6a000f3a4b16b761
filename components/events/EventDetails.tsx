import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { getEventPhase, type ScheduledEvent } from '@/core/events/scheduledEvent';
import { useEventRefresh } from '@/hooks/events/useEventRefresh';
import { useEventStanding } from '@/hooks/events/useEventStanding';
import { localizeText } from '@/lib/content/localizeText';
import { formatEventTime } from '@/lib/events/formatEventTime';

import { EventProgressCard } from './EventProgressCard';
import { EventRules } from './EventRules';
import { MedalTiers } from './MedalTiers';

export function EventDetails({ event, nowMs }: { event: ScheduledEvent; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const phase = getEventPhase(event, nowMs);
  const standingQuery = useEventStanding(event);
  useEventRefresh(event, phase === 'current');

  return (
    <>
      <Card tint={COLORS.gold}>
        <Row>
          <View style={styles.heading}>
            <Pill
              label={formatEventTime(event, nowMs)}
              icon="time"
              tone={phase === 'ended' ? 'neutral' : 'gold'}
              size="small"
            />
            <Text variant="number">{localizeText(event.name)}</Text>
          </View>
          <ActivityArtwork activityId={event.activity} size={64} />
        </Row>
        <Text color="textSecondary">{localizeText(event.description)}</Text>
      </Card>
      <QueryState query={standingQuery}>
        {(standing) => (
          <>
            {phase !== 'upcoming' && (
              <EventProgressCard event={event} standing={standing} hasEnded={phase === 'ended'} />
            )}
            <MedalTiers event={event} wonTier={standing.wonTier} />
          </>
        )}
      </QueryState>
      <SectionHeader title={t('events.rulesTitle')} />
      <EventRules event={event} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', flex: 1, gap: SPACING.sm },
});
