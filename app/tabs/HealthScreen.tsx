import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DietLog } from '@/components/diet/DietLog';
import { FitnessTestSummary } from '@/components/fitnessTest/FitnessTestSummary';
import { ActivityFilter } from '@/components/health/ActivityFilter';
import { ActivitySection } from '@/components/health/ActivitySection';
import { RecentSessions } from '@/components/history/RecentSessions';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AddWeightButton } from '@/components/weight/AddWeightButton';
import { BodyCard } from '@/components/weight/BodyCard';
import { WeightSheet } from '@/components/weight/WeightSheet';
import type { ActivityId } from '@/core/activities/ids';
import { useToday } from '@/hooks/time/useToday';

export function HealthScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [activity, setActivity] = useState<ActivityId>();
  const [isAddingWeight, setIsAddingWeight] = useState(false);

  return (
    <Screen
      title={t('common.tabs.health')}
      headerRight={<ActivityFilter value={activity} onChange={setActivity} />}
    >
      <ActivitySection activity={activity} />
      <SectionHeader
        title={t('health.diet.todayTitle')}
        action={{ label: t('health.diet.title'), onPress: () => navigation.navigate('Diet') }}
      />
      <DietLog date={today} buttonVariant="secondary" />
      <SectionHeader
        title={t('profile.weight')}
        action={{ label: t('health.weight.open'), onPress: () => navigation.navigate('Weight') }}
      />
      <BodyCard />
      <AddWeightButton variant="secondary" onPress={() => setIsAddingWeight(true)} />
      <FitnessTestSummary />
      <RecentSessions />
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </Screen>
  );
}
