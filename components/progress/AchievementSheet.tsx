import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { XP_PER_ACHIEVEMENT } from '@/core/progress/xp';
import { useAchievementText } from '@/hooks/progress/useAchievementText';
import type { AchievementStatus } from '@/lib/db/progressQueries';
import { formatDate } from '@/lib/format';

import { AchievementBadge } from './AchievementBadge';

interface AchievementSheetProps {
  achievement: AchievementStatus;
  onClose(): void;
}

export function AchievementSheet({ achievement, onClose }: AchievementSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, unlockedAt, value, target } = achievement;
  const { title, description, progressText } = useAchievementText(achievement);
  const unlockedText = unlockedAt
    ? t('progress.unlockedOn', { date: formatDate(unlockedAt, 'long') })
    : t('progress.unlocked');
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <View style={styles.summary}>
        <AchievementBadge {...achievement} size={148} />
        <Text align="center">{description}</Text>
      </View>
      <Row justify="space-between">
        <Text variant="label" style={styles.status}>
          {isUnlocked ? unlockedText : progressText}
        </Text>
        <Text variant="label" color={isUnlocked ? 'success' : 'textSecondary'}>
          {t('activity.result.xpGained', { xp: XP_PER_ACHIEVEMENT })}
        </Text>
      </Row>
      <ProgressBar
        label={title}
        progress={value / target}
        color={isUnlocked ? COLORS.success : COLORS.accent}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  status: { flexShrink: 1 },
});
