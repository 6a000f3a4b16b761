import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { AchievementProgress } from '@/core/progress/evaluateAchievements';
import { useAchievementText } from '@/hooks/progress/useAchievementText';

import { AchievementBadge } from './AchievementBadge';

export function AchievementRow({ achievement }: { achievement: AchievementProgress }): ReactElement {
  const { t } = useTranslation();
  const { isUnlocked, value, target } = achievement;
  const { title, description, progressText } = useAchievementText(achievement);
  return (
    <Row style={styles.row} testID="achievement-row">
      <AchievementBadge {...achievement} size={52} />
      <View style={styles.details}>
        <Row gap="sm">
          <Text variant="label" style={styles.title}>
            {isUnlocked ? t('progress.unlockedTitle', { title }) : title}
          </Text>
          {!isUnlocked && (
            <Text variant="labelSmall" color="textSecondary">
              {progressText}
            </Text>
          )}
        </Row>
        <Text variant="caption">{description}</Text>
        {!isUnlocked && <ProgressBar label={title} progress={value / target} height={4} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  details: { flex: 1, gap: 3 },
  title: { flex: 1 },
});
