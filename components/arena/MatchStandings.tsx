import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { PlayerSection } from '@/components/compete/PlayerSection';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Room } from '@/core/arena/room';
import { findParticipant } from '@/core/arena/selectors';
import { formatClock } from '@/core/session/formatClock';
import { getDeletedPlayer } from '@/lib/competition/getDeletedPlayer';
import { formatNumber } from '@/lib/format';

import { FinalRank } from './FinalRank';

interface MatchStandingsProps {
  room: Room;
  userId: string;
  isOffline?: boolean;
  /** The total that this device counted, when it has just played the match. */
  deviceTotal?: number;
}

/** The final ranks, or the live ones while the match goes on without this player. */
export function MatchStandings({ room, userId, isOffline, deviceTotal }: MatchStandingsProps): ReactElement {
  const { t } = useTranslation();
  const isFinished = room.state === 'finished';
  const ownResult = isFinished ? findParticipant(room, userId) : undefined;
  const remainingSec = Math.ceil(room.durationSec - Math.max(0, room.matchTimeMs ?? 0) / 1000);
  const hasPlayed = deviceTotal !== undefined;

  return (
    <>
      {ownResult ? (
        <FinalRank room={room} participant={ownResult} isSpoken={hasPlayed} />
      ) : (
        <Text variant="hero" align="center">
          {remainingSec > 1 && !isOffline
            ? t('arena.result.timeLeft', { time: formatClock(remainingSec) })
            : t('arena.result.counting')}
        </Text>
      )}
      {isOffline && !isFinished && <Notice tone="warning" message={t('arena.needsConnection')} />}
      {ownResult && hasPlayed && ownResult.total !== deviceTotal && (
        <Notice
          tone="warning"
          message={t('arena.result.notAccepted', { value: formatNumber(deviceTotal) })}
        />
      )}
      <PlayerSection title={t(isFinished ? 'arena.finalRanks' : 'arena.liveRanking')}>
        {room.participants.map(({ player, rank, total }, index) => (
          <PlayerRow
            key={player?.userId ?? index}
            player={player ?? getDeletedPlayer()}
            rank={rank}
            value={total}
          />
        ))}
      </PlayerSection>
    </>
  );
}
