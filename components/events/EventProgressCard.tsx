import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { getNextTier } from '@/core/events/medalTiers';
import type { OfficialEvent } from '@/core/schemas/event';
import type { EventStanding } from '@/lib/events/readEventStanding';
import { formatNumber } from '@/lib/format';

interface EventProgressCardProps {
  event: OfficialEvent;
  standing: EventStanding;
  hasEnded: boolean;
}

export function EventProgressCard({ event, standing, hasEnded }: EventProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { count, pendingCount } = standing;
  const { textKey } = ACTIVITY_DEFINITIONS[event.activity];
  const nextTier = getNextTier(event, count);

  return (
    <Card>
      <Text variant="overline">{t('events.progressWithUnit', { unit: t(`${textKey}.countLabel`) })}</Text>
      <Text variant="hero" testID="event-count">
        {formatNumber(count)}
        <Text variant="heading" color="textSecondary">{` / ${formatNumber(event.tiers.gold)}`}</Text>
      </Text>
      <ProgressBar
        label={t('events.progress')}
        progress={count / event.tiers.gold}
        color={COLORS.highlight}
        height={12}
      />
      {!hasEnded && (
        <Text variant="labelSmall">
          {nextTier
            ? t(`events.remaining.${nextTier}`, { value: formatNumber(event.tiers[nextTier] - count) })
            : t('events.complete')}
        </Text>
      )}
      {pendingCount > 0 && (
        <Text variant="caption">{t('events.pending', { value: formatNumber(pendingCount) })}</Text>
      )}
    </Card>
  );
}
