import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { ServerRefreshControl } from '@/components/compete/ServerRefreshControl';
import { QueryState } from '@/components/ui/QueryState';
import { SPACING } from '@/constants/theme';
import type { LeaderboardRow } from '@/core/competition/leaderboard';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import { useIsShortScreen } from '@/hooks/ui/useIsShortScreen';

import { EmptyBoard } from './EmptyBoard';
import { LeaderboardFilters } from './LeaderboardFilters';
import { NoRecordCard } from './NoRecordCard';
import { RecordSheet } from './RecordSheet';

export function LeaderboardSegment(): ReactElement {
  const filter = useBoardFilter();
  const query = useServerQuery('getLeaderboard', filter);
  const [selectedRow, setSelectedRow] = useState<LeaderboardRow | null>(null);
  const isShortScreen = useIsShortScreen();
  const board = query.error?.code === 'needs-connection' ? undefined : query.data;

  const renderRow = (row: LeaderboardRow, testID?: string): ReactElement => (
    <PlayerRow
      player={row.player}
      rank={row.rank}
      value={row.value}
      onPress={() => setSelectedRow(row)}
      testID={testID}
    />
  );

  const ownResult =
    board &&
    (board.ownRow ? renderRow(board.ownRow, 'own-rank-row') : <NoRecordCard activity={filter.activity} />);

  return (
    <>
      <FlatList
        data={board?.rows}
        keyExtractor={(row) => row.player.userId}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <>
            <View>
              <LeaderboardFilters endMs={board?.endMs ?? null} />
            </View>
            {isShortScreen && ownResult}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <QueryState query={query}>{() => <EmptyBoard scope={filter.scope} />}</QueryState>
        }
        refreshControl={<ServerRefreshControl />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
      {!isShortScreen && ownResult}
      {selectedRow && (
        <RecordSheet record={selectedRow} activity={filter.activity} onClose={() => setSelectedRow(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.sm }, header: { gap: SPACING.sm } });
