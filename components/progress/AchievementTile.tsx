import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import type { AchievementProgress } from '@/core/progress/evaluateAchievements';
import { useAchievementText } from '@/hooks/progress/useAchievementText';

import { AchievementBadge } from './AchievementBadge';

interface AchievementTileProps {
  achievement: AchievementProgress;
  onPress(): void;
}

export function AchievementTile({ achievement, onPress }: AchievementTileProps): ReactElement {
  const { t } = useTranslation();
  const { id, isUnlocked, value, target } = achievement;
  const { title, progressText } = useAchievementText(achievement);
  return (
    <Card
      aria-label={`${title}, ${isUnlocked ? t('progress.unlocked') : progressText}`}
      onPress={onPress}
      style={styles.tile}
      testID={`achievement-${id}`}
    >
      <AchievementBadge {...achievement} size={72} />
      <Text
        variant="labelSmall"
        color={isUnlocked ? 'text' : 'textSecondary'}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <View aria-hidden style={styles.progress}>
        <ProgressBar
          label={title}
          progress={value / target}
          height={4}
          color={isUnlocked ? COLORS.success : COLORS.accent}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', flexGrow: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  title: { flexGrow: 1 },
  progress: { alignSelf: 'stretch', paddingHorizontal: SPACING.md },
});
