import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING, TINTS } from '@/constants/theme';
import { formatNumber } from '@/lib/format';
import type { DietDay } from '@/lib/health/dietQueries';

export function EnergyBalance({ eatenKcal, burnedKcal }: Omit<DietDay, 'meals'>): ReactElement {
  const { t } = useTranslation();
  const columns = [
    { name: 'eaten', energyKcal: eatenKcal, color: TINTS.green },
    { name: 'burned', energyKcal: burnedKcal, color: TINTS.orange },
  ];
  return (
    <Card style={styles.card}>
      {columns.map(({ name, energyKcal, color }) => (
        <View key={name} accessible style={styles.column}>
          <Text variant="overline">{t(`health.diet.${name}`)}</Text>
          <Text variant="title" testID={`diet-${name}`}>
            {formatNumber(energyKcal)}
            <Text variant="caption"> {t('health.metricUnits.calories')}</Text>
          </Text>
          <View aria-hidden>
            <ProgressBar
              label={t(`health.diet.${name}`)}
              progress={energyKcal / Math.max(1, eatenKcal, burnedKcal)}
              color={color}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.xs, justifyContent: 'space-between' },
});
