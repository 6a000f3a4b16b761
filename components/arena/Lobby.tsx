import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortCodeCard } from '@/components/compete/ShortCodeCard';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ROOM_CODE_FORMAT, type Room } from '@/core/arena/room';
import { formatRoomTitle } from '@/lib/arena/formatRoomTitle';

import { LobbyPlayer } from './LobbyPlayer';
import { StartControl } from './StartControl';

interface LobbyProps {
  room: Room;
  userId: string;
  isOffline: boolean;
}

export function Lobby({ room, userId, isOffline }: LobbyProps): ReactElement {
  const { t } = useTranslation();
  const { participants, maxPlayers } = room;

  return (
    <>
      {isOffline ? (
        <Notice tone="warning" message={t('arena.needsConnection')} />
      ) : (
        <StartControl room={room} isHost={room.hostId === userId} />
      )}
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('arena.playerCount', { playerCount: participants.length, maxPlayers })}
        </Text>
        <Pill
          size="small"
          label={`${t('common.seconds', {
            value: room.durationSec,
          })} · ${t(`arena.visibilities.${room.visibility}`)}`}
        />
      </Row>
      <Grid>
        {participants.map(
          ({ player, isConnected, isFramed }) =>
            player && (
              <LobbyPlayer
                key={player.userId}
                player={player}
                isOwn={player.userId === userId}
                isConnected={isConnected}
                isFramed={isFramed}
              />
            ),
        )}
      </Grid>
      <ShortCodeCard
        label={t('arena.roomCode')}
        code={room.code}
        format={ROOM_CODE_FORMAT}
        invitation={t('arena.lobby.invitation', { title: formatRoomTitle(room) })}
      />
    </>
  );
}
