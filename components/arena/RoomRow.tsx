import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { COLORS } from '@/constants/theme';
import type { RoomSummary } from '@/core/arena/room';
import { useJoinRoom } from '@/hooks/arena/useJoinRoom';
import { describeRoom } from '@/lib/arena/describeRoom';
import { formatRoomTitle } from '@/lib/arena/formatRoomTitle';

export function RoomRow({ summary, isJoined }: { summary: RoomSummary; isJoined: boolean }): ReactElement {
  const { t } = useTranslation();
  const { joinRoom, isPending } = useJoinRoom();

  return (
    <ListRow
      testID={`room-${summary.code}`}
      leading={<ActivityArtwork activityId={summary.activity} size={40} />}
      title={formatRoomTitle(summary)}
      subtitle={describeRoom(summary)}
      trailing={
        isPending ? (
          <ActivityIndicator color={COLORS.text} aria-label={t('arena.joining')} />
        ) : (
          <Pill tone={isJoined ? 'success' : 'accent'} label={t(isJoined ? 'arena.return' : 'arena.join')} />
        )
      }
      onPress={() => joinRoom(summary.code)}
    />
  );
}
