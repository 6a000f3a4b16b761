import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT } from '@/constants/theme';
import { useLevelProgress } from '@/hooks/progress/useLevelProgress';
import { useStreakDays } from '@/hooks/progress/useStreakDays';

/** In a narrower window, a streak fits beside the title only in small type. */
const MIN_REGULAR_WINDOW_WIDTH = 390;

export function LevelPill(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const streakDays = useStreakDays();
  const progress = useLevelProgress().data;
  if (progress === undefined) return null;
  const levelText = t('common.level', { level: progress.level });
  return (
    <Touchable
      accessibilityHint={t('account.achievements')}
      onPress={() => navigation.navigate('Achievements')}
      style={styles.target}
      testID="level-pill"
    >
      <Pill
        size={isNarrow && streakDays > 0 ? 'small' : 'regular'}
        style={styles.pill}
        label={streakDays > 0 ? `${levelText} · ${t('progress.streak', { days: streakDays })}` : levelText}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { paddingVertical: 7 },
  target: { justifyContent: 'center', maxWidth: '56%', minHeight: LAYOUT.touchTarget },
});
