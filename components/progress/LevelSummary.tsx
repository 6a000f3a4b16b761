import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { XP_PER_ACHIEVEMENT, type LevelProgress } from '@/core/progress/xp';
import { formatNumber } from '@/lib/format';

import { LevelEmblem } from './LevelEmblem';

export function LevelSummary({ level, xp, nextLevelXp, fraction }: LevelProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tint={COLORS.gold} testID="level-summary">
      <Row gap="lg">
        <LevelEmblem level={level} size={88} />
        <View style={styles.details}>
          <Text variant="title">{t('common.level', { level })}</Text>
          <ProgressBar label={t('account.levelProgress')} progress={fraction} color={COLORS.success} />
          <Text variant="labelSmall">
            {t('account.xpProgress', { xp: formatNumber(xp), remaining: nextLevelXp - xp })}
          </Text>
        </View>
      </Row>
      <Text variant="caption">{t('progress.xpRule', { xp: XP_PER_ACHIEVEMENT })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: SPACING.sm },
});
