import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PeriodUnit } from '@/core/health/chartPeriod';

interface PagerProps {
  unit: PeriodUnit | 'day';
  /** Shown between the buttons. */
  label?: string;
  hasNext: boolean;
  onMove(step: -1 | 1): void;
}

export function Pager({ unit, label, hasNext, onMove }: PagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label={t(`health.previous.${unit}`)}
        isRepeatable
        onPress={() => onMove(-1)}
      />
      {label !== undefined && (
        <Text variant="label" align="center" aria-live="polite" style={styles.label}>
          {label}
        </Text>
      )}
      <IconButton
        icon="chevron-forward"
        label={t(`health.next.${unit}`)}
        disabled={!hasNext}
        isRepeatable
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
