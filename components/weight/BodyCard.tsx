import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { computeBodyMassIndex } from '@/core/health/bodyMassIndex';
import { formatHeightText } from '@/core/input/heightField';
import { toDisplayValue } from '@/core/units/units';
import { useProfile } from '@/hooks/profile/useProfile';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { useUnit } from '@/hooks/settings/useUnit';

import { BmiScale } from './BmiScale';

export function BodyCard(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { units } = usePreferences();
  const { unit, label: unitLabel } = useUnit('weight');
  const bmi = computeBodyMassIndex(profile, new Date().getFullYear());
  return (
    <Card testID="body-card">
      <Row gap="lg" align="flex-start">
        <View accessible style={styles.column}>
          <Text variant="overline">{t('health.weight.current')}</Text>
          <Text variant="title" testID="current-weight">
            {toDisplayValue(profile.weightKg, unit)}
            <Text variant="caption"> {unitLabel}</Text>
          </Text>
          <Text variant="caption">
            {t(`health.weight.height.${units}`, { replace: formatHeightText(profile.heightCm) })}
          </Text>
        </View>
        <View accessible style={styles.column}>
          <Text variant="overline">{t('health.weight.bmi')}</Text>
          <Text variant="title">{bmi.value.toFixed(1)}</Text>
          {bmi.category && <Text variant="caption">{t(`health.weight.categories.${bmi.category}`)}</Text>}
        </View>
      </Row>
      {bmi.category ? (
        <BmiScale bmi={bmi.value} />
      ) : (
        <Text variant="caption">{t('health.weight.minorNote')}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
