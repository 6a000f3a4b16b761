import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clamp } from '@/core/math/scalar';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StepperProps {
  /** The accessible name; pair the stepper with a `ListRow` for a visible one. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Row role="group" aria-label={label} gap="xs">
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= minimum}
        isRepeatable
        onPress={() => onChange(clamp(value - step, minimum, maximum))}
      />
      <Text variant="label" align="center" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= maximum}
        isRepeatable
        onPress={() => onChange(clamp(value + step, minimum, maximum))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'], minWidth: 60 },
});
