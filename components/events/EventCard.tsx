import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MEDAL_ART } from '@/assets/art/medals';
import { PremiumLock } from '@/components/membership/PremiumLock';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { getEventPhase, type ScheduledEvent } from '@/core/events/scheduledEvent';
import { useEventStanding } from '@/hooks/events/useEventStanding';
import { useOpenEvent } from '@/hooks/events/useOpenEvent';
import { localizeText } from '@/lib/content/localizeText';
import { formatEventTime } from '@/lib/events/formatEventTime';

export function EventCard({ event, nowMs }: { event: ScheduledEvent; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const { count = 0, wonTier } = useEventStanding(event).data ?? {};

  return (
    <Card tint={COLORS.gold} testID="event-card" onPress={() => openEvent(event)}>
      <Row gap="sm">
        <View style={styles.text}>
          <Text variant="overline" color="highlight">
            {t('events.official')} · {formatEventTime(event, nowMs)}
          </Text>
          <Text variant="heading">{localizeText(event.name)}</Text>
        </View>
        {wonTier && <Artwork art={MEDAL_ART[wonTier]} size={40} />}
        {event.premium && <PremiumLock />}
      </Row>
      {getEventPhase(event, nowMs) === 'current' && (
        <ProgressBar
          label={t('events.progress')}
          progress={count / event.tiers.gold}
          color={COLORS.highlight}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
