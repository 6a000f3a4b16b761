import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Participant, Room } from '@/core/arena/room';
import { speakText } from '@/lib/audio/speech';
import { formatRankingValue } from '@/lib/competition/formatRankingValue';

interface FinalRankProps {
  room: Room;
  participant: Participant;
  isSpoken: boolean;
}

export function FinalRank({ room, participant: { rank, total }, isSpoken }: FinalRankProps): ReactElement {
  const { t } = useTranslation();
  const isShared = room.participants.filter((other) => other.rank === rank).length > 1;
  const verdict = isShared ? 'tied' : rank === 1 ? 'won' : 'placed';
  const summary = t(`arena.result.${verdict}`, {
    rank,
    playerCount: room.participants.length,
    value: formatRankingValue(room.activity, total),
  });
  useEffect(() => {
    if (isSpoken) void speakText(summary);
  }, [isSpoken, summary]);

  return (
    <View accessible>
      <Text variant="display" align="center" color={rank === 1 ? 'highlight' : 'text'} testID="final-rank">
        {t('arena.rank', { rank })}
      </Text>
      <Text variant="heading" align="center">
        {summary}
      </Text>
    </View>
  );
}
