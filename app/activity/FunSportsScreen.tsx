import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarCard } from '@/components/avatar/AvatarCard';
import { GameCard } from '@/components/collections/GameCard';
import { FUN_SPORT_ILLUSTRATIONS } from '@/components/funSports/funSportIllustrations';
import { Screen } from '@/components/ui/Screen';
import { TINTS } from '@/constants/theme';
import { FUN_SPORT_IDS, type FunSportId } from '@/core/activities/ids';

const CARD_TINTS: Record<FunSportId, string> = {
  badminton: TINTS.teal,
  'table-tennis': TINTS.blue,
  'hurdle-run': TINTS.orange,
  goalkeeper: TINTS.green,
  'pose-wall': TINTS.pink,
};

export function FunSportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('funSports.title')} subtitle={t('funSports.subtitle')}>
      <AvatarCard />
      {FUN_SPORT_IDS.map((activityId) => (
        <GameCard
          key={activityId}
          activityId={activityId}
          tint={CARD_TINTS[activityId]}
          illustration={FUN_SPORT_ILLUSTRATIONS[activityId]}
          testID={`fun-sport-${activityId}`}
        />
      ))}
    </Screen>
  );
}
