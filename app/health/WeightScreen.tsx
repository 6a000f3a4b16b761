import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { AddWeightButton } from '@/components/weight/AddWeightButton';
import { BodyCard } from '@/components/weight/BodyCard';
import { WeightEntries } from '@/components/weight/WeightEntries';
import { WeightTrendCard } from '@/components/weight/WeightTrendCard';

export function WeightScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.weight')} footer={<AddWeightButton />}>
      <BodyCard />
      <WeightTrendCard />
      <WeightEntries />
    </Screen>
  );
}
