import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING, TINTS } from '@/constants/theme';
import { BMI_CLASSES, type BmiCategory } from '@/core/health/bodyMassIndex';
import { getFraction } from '@/core/math/scalar';

const DISPLAYED_RANGE = { minimum: 14, maximum: 36 };
const MARKER_SIZE = 18;
const CATEGORY_COLORS: Record<BmiCategory, string> = {
  underweight: TINTS.blue,
  healthy: TINTS.green,
  overweight: TINTS.amber,
  obese: TINTS.red,
};

function getPosition(bmi: number): number {
  return getFraction(bmi, DISPLAYED_RANGE.minimum, DISPLAYED_RANGE.maximum);
}

export function BmiScale({ bmi }: { bmi: number }): ReactElement {
  return (
    <View aria-hidden style={styles.scale} testID="bmi-scale">
      {BMI_CLASSES.map(({ category, limit }, index) => {
        const flex = getPosition(limit) - getPosition(BMI_CLASSES[index - 1]?.limit ?? 0);
        return (
          <View
            key={category}
            style={[styles.segment, { backgroundColor: CATEGORY_COLORS[category], flex }]}
          />
        );
      })}
      <View style={[styles.marker, { left: `${getPosition(bmi) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: 'center', flexDirection: 'row', gap: 3, height: MARKER_SIZE },
  segment: { borderRadius: RADII.pill, height: SPACING.sm },
  marker: {
    backgroundColor: COLORS.text,
    borderColor: COLORS.card,
    borderRadius: RADII.pill,
    borderWidth: 3,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    position: 'absolute',
    width: MARKER_SIZE,
  },
});
