import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ScheduledEvent } from '@/core/events/scheduledEvent';
import { formatDateTime } from '@/lib/format';

const RULE_ICONS: Record<string, IconName> = {
  dates: 'calendar',
  sessions: 'add-circle',
  fairPlay: 'speedometer',
  offline: 'cloud-offline',
  premium: 'diamond',
};

export function EventRules({ event }: { event: ScheduledEvent }): ReactElement {
  const { t } = useTranslation();
  const values = {
    activity: t(`${ACTIVITY_DEFINITIONS[event.activity].textKey}.title`),
    start: formatDateTime(event.startMs),
    end: formatDateTime(event.endMs - 1),
  };

  return (
    <Card style={styles.card}>
      {Object.entries(RULE_ICONS)
        .filter(([rule]) => rule !== 'premium' || event.premium)
        .map(([rule, icon]) => (
          <Row key={rule} align="flex-start">
            <Icon name={icon} size={20} color={COLORS.highlight} />
            <Text style={styles.rule}>{t(`events.rules.${rule}`, values)}</Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  rule: { flex: 1 },
});
