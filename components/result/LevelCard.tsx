import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementRow } from '@/components/progress/AchievementRow';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { getLevelProgress } from '@/core/progress/xp';
import type { SessionOutcome } from '@/lib/db/sessionStore';

export function LevelCard({ outcome }: { outcome: SessionOutcome }): ReactElement {
  const { t } = useTranslation();
  const { level, fraction } = getLevelProgress(outcome.totalXp);
  const isLevelUp = outcome.levelAfter > outcome.levelBefore;
  const levelText = t(isLevelUp ? 'activity.result.levelUp' : 'common.level', { level });
  return (
    <Card tint={isLevelUp || outcome.newAchievements.length > 0 ? COLORS.gold : undefined}>
      <Row justify="space-between">
        <Text variant="label" color={isLevelUp ? 'highlight' : 'text'}>
          {levelText}
        </Text>
        <Text variant="label" color="success" testID="result-xp">
          {t('activity.result.xpGained', { xp: outcome.xpGained })}
        </Text>
      </Row>
      <ProgressBar label={levelText} progress={fraction} color={COLORS.success} />
      {outcome.newAchievements.map((achievement) => (
        <AchievementRow key={achievement.id} achievement={achievement} />
      ))}
    </Card>
  );
}
