import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { GRADE_COLORS } from '@/constants/gradeColors';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { getDisplayQuantity } from '@/core/fitnessTest/messages';
import { GRADES, type ItemResult } from '@/core/schemas/fitnessTest';
import { usePreferences } from '@/hooks/settings/usePreferences';

/** The grades from D to A with their lowest values, filled up to the grade of `result`. */
export function GradeScale({ result }: { result: ItemResult }): ReactElement {
  const { units } = usePreferences();
  const segments = GRADES.map((grade, index) => {
    const threshold = result.norm.thresholds.at(index);
    const isReached = index >= GRADES.indexOf(result.grade);
    return (
      <View key={grade} style={styles.segment}>
        <View style={[styles.bar, isReached && { backgroundColor: GRADE_COLORS[result.grade] }]} />
        <Text variant="caption" color={grade === result.grade ? 'text' : 'textSecondary'}>
          {threshold === undefined
            ? grade
            : `${grade} ≥ ${getDisplayQuantity(result.item, threshold, units).count}`}
        </Text>
      </View>
    );
  });
  return (
    <Row gap="xs" align="flex-start">
      {segments.reverse()}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, gap: SPACING.xs },
  bar: { backgroundColor: COLORS.track, borderRadius: RADII.pill, height: 8 },
});
