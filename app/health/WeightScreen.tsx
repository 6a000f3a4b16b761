import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { AddWeightButton } from '@/components/weight/AddWeightButton';
import { BodyCard } from '@/components/weight/BodyCard';
import { WeightEntries } from '@/components/weight/WeightEntries';
import { WeightSheet } from '@/components/weight/WeightSheet';
import { WeightTrendCard } from '@/components/weight/WeightTrendCard';

export function WeightScreen(): ReactElement {
  const { t } = useTranslation();
  const [isAddingWeight, setIsAddingWeight] = useState(false);
  return (
    <Screen title={t('profile.weight')} footer={<AddWeightButton onPress={() => setIsAddingWeight(true)} />}>
      <BodyCard />
      <WeightTrendCard />
      <WeightEntries />
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </Screen>
  );
}
