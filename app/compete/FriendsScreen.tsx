import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentScrollView } from '@/components/compete/SegmentScrollView';
import { ShortCodeCard } from '@/components/compete/ShortCodeCard';
import { AddFriendForm } from '@/components/friends/AddFriendForm';
import { FriendGroups } from '@/components/friends/FriendGroups';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { FRIEND_CODE_FORMAT } from '@/core/competition/friends';
import { formatShortCode } from '@/core/competition/shortCode';
import { useServerQuery } from '@/hooks/data/useServerQuery';

/** Two people who swap codes both wait on this screen. */
const REFETCH_INTERVAL_MS = 10_000;

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery('getFriends', {}, { refetchIntervalMs: REFETCH_INTERVAL_MS });

  return (
    <Screen title={t('friends.title')} isScrollable={false}>
      <SegmentScrollView>
        <AddFriendForm />
        <QueryState query={query}>
          {({ code, players }) => (
            <>
              <ShortCodeCard
                label={t('friends.ownCode')}
                code={code}
                format={FRIEND_CODE_FORMAT}
                invitation={t('friends.invitation', { code: formatShortCode(code) })}
              />
              <FriendGroups players={players} />
            </>
          )}
        </QueryState>
      </SegmentScrollView>
    </Screen>
  );
}
