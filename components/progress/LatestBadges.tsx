import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AchievementId } from '@/core/progress/achievements';
import type { AchievementStatus } from '@/lib/db/progressQueries';

import { AchievementBadge } from './AchievementBadge';

const BADGE_COUNT = 4;

interface LatestBadgesProps {
  achievements: AchievementStatus[];
  onSelect(id: AchievementId): void;
}

/** An achievement that awaits the server's grant is the newest. */
function getUnlockTimeMs({ unlockedAt }: AchievementStatus): number {
  return unlockedAt ? Date.parse(unlockedAt) : Number.MAX_SAFE_INTEGER;
}

export function LatestBadges({ achievements, onSelect }: LatestBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const latestAchievements = achievements
    .filter(({ isUnlocked }) => isUnlocked)
    .sort((first, second) => getUnlockTimeMs(second) - getUnlockTimeMs(first))
    .slice(0, BADGE_COUNT);
  if (latestAchievements.length === 0) return null;
  return (
    <Card>
      <Text variant="overline">{t('progress.latestBadges')}</Text>
      <Grid columnCount={BADGE_COUNT}>
        {latestAchievements.map((achievement) => (
          <Touchable
            key={achievement.id}
            aria-label={t(`progress.achievements.${achievement.id}.title`)}
            onPress={() => onSelect(achievement.id)}
          >
            <AchievementBadge {...achievement} size={64} />
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}
