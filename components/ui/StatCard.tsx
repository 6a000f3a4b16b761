import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  testID?: string;
}

/** Siblings in a `Row` share its width equally. `testID` identifies the value. */
export function StatCard({ label, value, unit, color, testID }: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="number" color={color} numberOfLines={1} adjustsFontSizeToFit testID={testID}>
        {value}
        {unit ? <Text variant="caption"> {unit}</Text> : null}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 0,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    width: '100%',
  },
});
