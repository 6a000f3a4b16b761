import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { FittedText } from './FittedText';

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
      <FittedText variant="overline" text={label} />
      <FittedText variant="number" text={value} unit={unit} color={color} testID={testID} />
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
