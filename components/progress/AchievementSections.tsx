import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MedalGrid } from '@/components/events/MedalGrid';
import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ACHIEVEMENT_GROUP_NAMES, type AchievementId } from '@/core/progress/achievements';
import type { AchievementStatus } from '@/lib/db/progressQueries';

import { AchievementSheet } from './AchievementSheet';
import { AchievementTile } from './AchievementTile';
import { LatestBadges } from './LatestBadges';
import { NextAchievements } from './NextAchievements';

export function AchievementSections({ achievements }: { achievements: AchievementStatus[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<AchievementId>();
  const selected = achievements.find(({ id }) => id === selectedId);
  return (
    <>
      <LatestBadges achievements={achievements} onSelect={setSelectedId} />
      <NextAchievements achievements={achievements} />
      <MedalGrid />
      {ACHIEVEMENT_GROUP_NAMES.map((groupName) => (
        <Fragment key={groupName}>
          <SectionHeader title={t(`progress.groups.${groupName}`)} />
          <Grid columnCount={3}>
            {achievements
              .filter(({ group }) => group === groupName)
              .map((achievement) => (
                <AchievementTile
                  key={achievement.id}
                  achievement={achievement}
                  onPress={() => setSelectedId(achievement.id)}
                />
              ))}
          </Grid>
        </Fragment>
      ))}
      {selected && <AchievementSheet achievement={selected} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}
