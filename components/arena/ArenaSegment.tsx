import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentScrollView } from '@/components/compete/SegmentScrollView';
import { ShortCodeForm } from '@/components/compete/ShortCodeForm';
import { PremiumLock } from '@/components/membership/PremiumLock';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { ROOM_CODE_FORMAT } from '@/core/arena/room';
import { useJoinRoom } from '@/hooks/arena/useJoinRoom';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useMembership } from '@/hooks/membership/useMembership';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';

import { RoomList } from './RoomList';

const LIST_REFETCH_INTERVAL_MS = 10_000;

export function ArenaSegment(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  const isMember = useMembership().isActive;
  const { joinRoom, isPending, errorMessage } = useJoinRoom({ isErrorInline: true });
  const query = useServerQuery('listArenaRooms', {}, { refetchIntervalMs: LIST_REFETCH_INTERVAL_MS });

  return (
    <SegmentScrollView>
      <ShortCodeForm
        label={t('arena.roomCode')}
        submitLabel={t('arena.join')}
        format={ROOM_CODE_FORMAT}
        isPending={isPending}
        errorMessage={errorMessage}
        onSubmit={joinRoom}
      />
      <ListGroup>
        <ListRow
          icon="add"
          tint={TINTS.red}
          title={t('arena.create.title')}
          subtitle={t('arena.create.summary')}
          trailing={isMember ? undefined : <PremiumLock />}
          onPress={() => runGatedAction(() => navigation.navigate('CreateRoom'))}
        />
        <ListRow
          icon="podium"
          tint={TINTS.amber}
          title={t('arena.history.title')}
          onPress={() => navigation.navigate('ArenaHistory')}
        />
      </ListGroup>
      <QueryState query={query}>
        {({ ownRooms, openRooms }) => (
          <>
            <RoomList title={t('arena.ownRooms')} rooms={ownRooms} isJoined />
            <RoomList
              title={t('arena.openRooms')}
              rooms={openRooms}
              emptyState={
                <EmptyState icon="people" title={t('arena.emptyTitle')} message={t('arena.emptyMessage')} />
              }
            />
            <Text variant="caption" align="center">
              {t('arena.privacy')}
            </Text>
          </>
        )}
      </QueryState>
    </SegmentScrollView>
  );
}
