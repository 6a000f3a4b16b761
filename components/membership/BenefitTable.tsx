import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';

const BENEFITS = [
  { key: 'games', isFree: true },
  { key: 'plans', isFree: false },
  { key: 'moves', isFree: false },
  { key: 'events', isFree: false },
  { key: 'arena', isFree: false },
] as const;

function AvailabilityCell({ column, isIncluded }: { column: string; isIncluded: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t(isIncluded ? 'membership.benefits.included' : 'membership.benefits.excluded', { column });
  return (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      <Icon
        name={isIncluded ? 'checkmark-circle' : 'remove'}
        size={22}
        color={isIncluded ? COLORS.success : COLORS.textPlaceholder}
      />
    </View>
  );
}

export function BenefitTable(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <Row gap="xs">
        <Text variant="overline" style={styles.name}>
          {t('membership.benefits.title')}
        </Text>
        <Text variant="overline" align="center" style={styles.cell}>
          {t('membership.free')}
        </Text>
        <Text variant="overline" align="center" color="highlight" style={styles.cell}>
          {t('membership.premium')}
        </Text>
      </Row>
      {BENEFITS.map(({ key, isFree }) => (
        <Row key={key} gap="xs">
          <Text variant="labelSmall" style={styles.name}>
            {t(`membership.benefits.${key}`)}
          </Text>
          <AvailabilityCell column={t('membership.free')} isIncluded={isFree} />
          <AvailabilityCell column={t('membership.premium')} isIncluded />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  cell: { alignItems: 'center', minWidth: 60 },
});
