import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, SPACING, TYPOGRAPHY } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

/** The average width of a figure's character, in font sizes. */
const CHARACTER_WIDTH = 0.64;

interface StatCardProps {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  testID?: string;
}

/** Siblings in a `Row` share its width equally. `testID` identifies the value. */
export function StatCard({ label, value, unit, color, testID }: StatCardProps): ReactElement {
  const [textWidth, setTextWidth] = useState(0);
  // Browsers ignore `adjustsFontSizeToFit`, and would cut a long figure short.
  const fontSize = Math.min(
    TYPOGRAPHY.number.fontSize,
    (textWidth || Infinity) / value.length / CHARACTER_WIDTH,
  );

  return (
    <Card accessible style={styles.card}>
      <Text variant="overline" numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant="number"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID={testID}
        style={{ fontSize }}
        onLayout={({ nativeEvent }) => setTextWidth(nativeEvent.layout.width)}
      >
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
