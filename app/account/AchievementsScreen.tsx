import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementSections } from '@/components/progress/AchievementSections';
import { LevelSummary } from '@/components/progress/LevelSummary';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StatCard } from '@/components/ui/StatCard';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useLevelProgress } from '@/hooks/progress/useLevelProgress';
import { useStreakDays } from '@/hooks/progress/useStreakDays';
import { readAchievements } from '@/lib/db/progressQueries';
import { formatNumber } from '@/lib/format';

export function AchievementsScreen(): ReactElement {
  const { t } = useTranslation();
  const streakDays = useStreakDays();
  const levelProgress = useLevelProgress().data;
  return (
    <Screen title={t('account.achievements')}>
      <QueryState query={useLocalQuery(['achievements'], readAchievements)}>
        {({ achievements }) => (
          <>
            {levelProgress && <LevelSummary {...levelProgress} />}
            <Row>
              <StatCard
                label={t('progress.streakLabel')}
                value={formatNumber(streakDays)}
                unit={t('progress.days', { count: streakDays })}
              />
              <StatCard
                label={t('progress.achievementsLabel')}
                value={formatNumber(achievements.filter(({ isUnlocked }) => isUnlocked).length)}
                unit={`/ ${achievements.length}`}
                testID="unlocked-count"
              />
            </Row>
            <AchievementSections achievements={achievements} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
