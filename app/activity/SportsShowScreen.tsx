import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarCard } from '@/components/avatar/AvatarCard';
import { GameCard } from '@/components/collections/GameCard';
import { EVENT_ILLUSTRATIONS } from '@/components/sportsShow/eventIllustrations';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TINTS } from '@/constants/theme';
import type { SportsShowId } from '@/core/activities/ids';

const GROUPS: { name: string; tint: string; eventIds: SportsShowId[] }[] = [
  { name: 'ball', tint: TINTS.orange, eventIds: ['basketball', 'penalty-kick'] },
  { name: 'ice', tint: TINTS.violet, eventIds: ['speed-skating', 'curling'] },
  { name: 'water', tint: TINTS.cyan, eventIds: ['swimming', 'kayak'] },
  { name: 'golf', tint: TINTS.green, eventIds: ['golf'] },
];

export function SportsShowScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('sportsShow.title')} subtitle={t('sportsShow.subtitle')}>
      <AvatarCard />
      {GROUPS.map(({ name, tint, eventIds }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`sportsShow.groups.${name}`)} />
          {eventIds.map((id) => (
            <GameCard
              key={id}
              activityId={id}
              tint={tint}
              illustration={EVENT_ILLUSTRATIONS[id]}
              testID={`sports-show-${id}`}
            />
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
