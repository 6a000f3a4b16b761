import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { Room } from '@/core/arena/room';
import { isRematchOffered } from '@/core/arena/selectors';
import { STANDINGS_POLL_INTERVAL_MS } from '@/core/arena/timing';
import { useRematch } from '@/hooks/arena/useRematch';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { formatRoomTitle } from '@/lib/arena/formatRoomTitle';

import { MatchHeadline } from './MatchHeadline';
import { MatchRanking } from './MatchRanking';

/** The screen of a match that the player cannot play in any more. */
export function RoomStandings({ room, userId }: { room: Room; userId: string }): ReactElement {
  const { label, isRequested, onPress } = useRematch(room);
  const isOffered = isRematchOffered(room);
  const isWaiting = room.state === 'running' || (isOffered && isRequested);
  const refetchIntervalMs = isWaiting ? STANDINGS_POLL_INTERVAL_MS : undefined;
  const query = useServerQuery('getArenaRoom', { code: room.code }, { refetchIntervalMs });

  return (
    <Screen title={formatRoomTitle(room)} footer={isOffered && <Button label={label} onPress={onPress} />}>
      <QueryState query={query}>
        {() => (
          <>
            <MatchHeadline room={room} userId={userId} />
            <MatchRanking room={room} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
