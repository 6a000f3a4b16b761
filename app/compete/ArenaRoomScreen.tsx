import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArenaFlow } from '@/components/arena/ArenaFlow';
import { RoomInvitation } from '@/components/arena/RoomInvitation';
import { RoomRefusal } from '@/components/arena/RoomRefusal';
import { RoomStandings } from '@/components/arena/RoomStandings';
import { LoadingState } from '@/components/ui/LoadingState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import type { EndpointOutput } from '@/core/api/endpoints';
import { ApiError, type ApiErrorCode } from '@/core/api/errors';
import { getEntryRefusal, getRulesRefusal } from '@/core/arena/getEntryRefusal';
import { ARENA_RULES_VERSION, ROOM_CODE_FORMAT, type Room } from '@/core/arena/room';
import { canPlayInRoom } from '@/core/arena/selectors';
import { hasKnownActivity } from '@/core/competition/hasKnownActivity';
import { parseShortCode } from '@/core/competition/shortCode';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { useServerQuery, type ServerQuery } from '@/hooks/data/useServerQuery';
import type { ScreenProps } from '@/types/navigation';

const REFUSAL_CODES: ApiErrorCode[] = ['not-found', 'team-room', 'rate-limited'];

function getRefusal({ data, error }: ServerQuery<EndpointOutput<'getArenaRoom'>>): ApiError | null {
  if (error) return REFUSAL_CODES.includes(error.code) ? error : null;
  if (!data) return null;
  const isAdmitted = data.room !== null && data.room.state !== 'expired';
  return (isAdmitted ? getRulesRefusal : getEntryRefusal)(data.summary, ARENA_RULES_VERSION);
}

function RoomContent({ code, userId }: { code: string | null; userId: string }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // Once the flow is open it has its own connection, and no query result can interrupt it.
  const [playedRoom, setPlayedRoom] = useState<Room | null>(null);
  const query = useServerQuery(
    'getArenaRoom',
    { code: code ?? '' },
    { isEnabled: code !== null && !playedRoom },
  );
  if (playedRoom)
    return <ArenaFlow initialRoom={playedRoom} userId={userId} onClose={() => setPlayedRoom(null)} />;
  const room = query.data?.room;
  if (room && hasKnownActivity(room) && room.state !== 'expired' && !canPlayInRoom(room, userId)) {
    return <RoomStandings room={room} userId={userId} />;
  }
  const refusal =
    code === null ? new ApiError('not-found', 'The route has no room code.') : getRefusal(query);
  // A cached room may have ended since, so the camera waits for a fresh one. Only a focused screen fetches it.
  const isFresh = isFocused && !query.error && query.fetchStatus === 'idle';
  if (room && !refusal && isFresh) setPlayedRoom(room);

  return (
    <Screen title={t('compete.segments.arena')}>
      {refusal ? (
        <RoomRefusal error={refusal} />
      ) : (
        <QueryState query={query}>
          {({ summary }) => (room ? <LoadingState /> : <RoomInvitation summary={summary} />)}
        </QueryState>
      )}
    </Screen>
  );
}

/** Also the destination of a room's link. Opening it does not join the room. */
export function ArenaRoomScreen({ route }: ScreenProps<{ code: string }>): ReactElement {
  const code = parseShortCode(route.params.code, ROOM_CODE_FORMAT);
  return <RoomContent key={code} code={code} userId={useAuthUser()?.uid ?? ''} />;
}
