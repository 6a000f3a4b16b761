import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MIN_PLAYER_COUNT, type Room } from '@/core/arena/room';
import { findParticipant } from '@/core/arena/selectors';
import { MATCH_COUNTDOWN_MS } from '@/core/arena/timing';
import { useServerMutation } from '@/hooks/data/useServerMutation';

/** The host's Start button, or what the other players are waiting for. */
export function StartControl({ room, isHost }: { room: Room; isHost: boolean }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess } = useServerMutation('startArenaMatch', { feature: 'arena' });
  const canStart = room.participants.length >= MIN_PLAYER_COUNT;
  if (isHost) {
    return (
      <Button
        label={
          canStart
            ? t('arena.lobby.start', { seconds: MATCH_COUNTDOWN_MS / 1000 })
            : t('arena.lobby.needsPlayer')
        }
        disabled={!canStart}
        isLoading={isPending || isSuccess}
        onPress={() => mutate({ code: room.code })}
      />
    );
  }
  const host = findParticipant(room, room.hostId);
  return host?.isConnected ? (
    <Notice message={t('arena.lobby.waitingForHost', { nickname: host.player?.nickname })} />
  ) : (
    <Notice tone="warning" message={t('arena.lobby.hostOffline')} />
  );
}
