import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { AchievementProgress } from '@/core/progress/evaluateAchievements';

import { AchievementRow } from './AchievementRow';

const NEXT_ACHIEVEMENT_COUNT = 3;

/** Lists the started achievements that are closest to their target. */
export function NextAchievements({
  achievements,
}: {
  achievements: AchievementProgress[];
}): ReactElement | null {
  const { t } = useTranslation();
  const nextAchievements = achievements
    .filter(({ isUnlocked, value, id }) => !isUnlocked && (value > 0 || id === 'firstSession'))
    .sort((first, second) => second.value / second.target - first.value / first.target)
    .slice(0, NEXT_ACHIEVEMENT_COUNT);
  if (nextAchievements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('progress.nextUp')} />
      <Card>
        {nextAchievements.map((achievement) => (
          <AchievementRow key={achievement.id} achievement={achievement} />
        ))}
      </Card>
    </>
  );
}
