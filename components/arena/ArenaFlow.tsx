import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { SetupHint } from '@/components/activity/SetupHint';
import type { Room } from '@/core/arena/room';
import { getRankingValue } from '@/core/session/ranking';
import { useLobbyExit } from '@/hooks/arena/useLobbyExit';
import { useRematch } from '@/hooks/arena/useRematch';
import type { RoomConnectionState } from '@/lib/arena/roomConnection';

import { Lobby } from './Lobby';
import { MatchHeadline } from './MatchHeadline';
import { MatchLayer } from './MatchLayer';
import { MatchRanking } from './MatchRanking';

interface ArenaFlowProps {
  initialRoom: Room;
  userId: string;
  /** Called when there is neither a match to play nor a session to show. */
  onClose(): void;
}

/** Lobby, match and Result of one room. */
export function ArenaFlow({ initialRoom, userId, onClose }: ArenaFlowProps): ReactElement {
  const [store] = useState(() =>
    createStore<RoomConnectionState>(() => ({ room: initialRoom, status: 'online', earlierTotal: 0 })),
  );
  const { room, status, earlierTotal } = useStore(store);
  const rematchAction = useRematch(room);
  const roomProps = { room, userId, isOffline: status === 'offline' };
  useLobbyExit(room, room.hostId === userId);
  const closeFlow = useEffectEvent(onClose);
  useEffect(() => {
    if (status === 'closed') closeFlow();
  }, [status]);

  return (
    <ActivityFlow
      activityId={room.activity}
      fixedSettings={{
        mode: 'timed',
        target: room.durationSec,
        variant: '',
        playerMode: 'solo',
        seed: room.seed,
        arenaRoomId: room.code,
      }}
      primaryAction={rematchAction}
      renderSetupContent={(controller) => (
        <>
          <Lobby {...roomProps} />
          <SetupHint controller={controller} />
        </>
      )}
      renderSessionLayer={(controller) => (
        <MatchLayer userId={userId} controller={controller} store={store} />
      )}
      renderResultSection={() => <MatchRanking room={room} />}
      renderResultHeadline={(record) => (
        <MatchHeadline {...roomProps} deviceTotal={earlierTotal + getRankingValue(record)} />
      )}
    />
  );
}
