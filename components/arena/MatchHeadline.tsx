import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Room } from '@/core/arena/room';
import { findParticipant } from '@/core/arena/selectors';
import { formatClock } from '@/core/session/formatClock';
import { formatNumber } from '@/lib/format';

import { FinalRank } from './FinalRank';

interface MatchHeadlineProps {
  room: Room;
  userId: string;
  isOffline?: boolean;
  /** The total that this device counted, when it has just played the match. */
  deviceTotal?: number;
}

/** The player's final rank, or the time left while the match goes on without them. */
export function MatchHeadline({ room, userId, isOffline, deviceTotal }: MatchHeadlineProps): ReactElement {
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
    </>
  );
}
