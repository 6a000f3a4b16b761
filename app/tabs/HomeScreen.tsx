import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventBanner } from '@/components/events/EventBanner';
import { RecentSessions } from '@/components/history/RecentSessions';
import { HomeTiles } from '@/components/home/HomeTiles';
import { LevelPill } from '@/components/home/LevelPill';
import { TodayCard } from '@/components/home/TodayCard';
import { TodayWorkoutCard } from '@/components/plans/TodayWorkoutCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.appName')} headerRight={<LevelPill />}>
      <TodayCard />
      <TodayWorkoutCard />
      <EventBanner />
      <SectionHeader title={t('home.play')} />
      <HomeTiles />
      <RecentSessions />
    </Screen>
  );
}
