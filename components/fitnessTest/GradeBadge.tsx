import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { GRADE_COLORS } from '@/constants/gradeColors';
import type { Grade } from '@/core/schemas/fitnessTest';

interface GradeBadgeProps {
  grade: Grade;
  size: number;
  testID?: string;
}

export function GradeBadge({ grade, size, testID }: GradeBadgeProps): ReactElement {
  const { t } = useTranslation();
  const shape = { backgroundColor: GRADE_COLORS[grade], borderRadius: size * 0.3, height: size, width: size };
  return (
    <View
      accessible
      role="img"
      aria-label={t('fitnessTest.grade', { grade })}
      style={[styles.badge, shape]}
      testID={testID}
    >
      <Text
        variant="number"
        color="textInverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.6, lineHeight: size }}
      >
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
