import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarCard } from '@/components/avatar/AvatarCard';
import { FunSportCard } from '@/components/funSports/FunSportCard';
import { Screen } from '@/components/ui/Screen';
import { FUN_SPORT_IDS } from '@/core/activities/ids';

export function FunSportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('funSports.title')} subtitle={t('funSports.subtitle')}>
      <AvatarCard />
      {FUN_SPORT_IDS.map((activityId) => (
        <FunSportCard key={activityId} activityId={activityId} />
      ))}
    </Screen>
  );
}
