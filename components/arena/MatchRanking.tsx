import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { PlayerSection } from '@/components/compete/PlayerSection';
import type { Room } from '@/core/arena/room';
import { getDeletedPlayer } from '@/lib/competition/getDeletedPlayer';

/** The final ranks, or the live ones while the match goes on without this player. */
export function MatchRanking({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerSection title={t(room.state === 'finished' ? 'arena.finalRanks' : 'arena.liveRanking')}>
      {room.participants.map(({ player, rank, total }, index) => (
        <PlayerRow
          key={player?.userId ?? index}
          player={player ?? getDeletedPlayer()}
          rank={rank}
          value={total}
        />
      ))}
    </PlayerSection>
  );
}
