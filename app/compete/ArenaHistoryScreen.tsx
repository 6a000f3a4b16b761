import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { PastMatch } from '@/core/arena/room';
import { hasKnownActivity } from '@/core/competition/hasKnownActivity';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { formatRoomTitle } from '@/lib/arena/formatRoomTitle';
import { formatRankingValue } from '@/lib/competition/formatRankingValue';
import { formatRelativeDate } from '@/lib/format';

function PastMatchRow({ match }: { match: PastMatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, activity, total, rank, playerCount, startAtMs } = match;

  return (
    <ListRow
      testID="past-match"
      leading={<ActivityArtwork activityId={activity} size={40} />}
      title={formatRoomTitle(match)}
      subtitle={`${formatRankingValue(activity, total)} · ${formatRelativeDate(startAtMs)}`}
      trailing={
        <Pill tone={rank === 1 ? 'gold' : 'neutral'} label={t('arena.history.rank', { rank, playerCount })} />
      }
      onPress={() => navigation.navigate('ArenaRoom', { code })}
    />
  );
}

export function ArenaHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery('getArenaHistory', {});

  return (
    <Screen title={t('arena.history.title')}>
      <QueryState query={query}>
        {({ matches }) =>
          matches.length === 0 ? (
            <EmptyState
              icon="podium"
              title={t('arena.history.emptyTitle')}
              message={t('arena.history.emptyMessage')}
            />
          ) : (
            <ListGroup>
              {matches.filter(hasKnownActivity).map((match) => (
                <PastMatchRow key={match.code} match={match} />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </Screen>
  );
}
