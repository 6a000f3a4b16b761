import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PlayerRow } from '@/components/compete/PlayerRow';
import { ServerRefreshControl } from '@/components/compete/ServerRefreshControl';
import { QueryState } from '@/components/ui/QueryState';
import { SPACING } from '@/constants/theme';
import type { LeaderboardRow } from '@/core/competition/leaderboard';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { useServerQuery } from '@/hooks/data/useServerQuery';

import { EmptyBoard } from './EmptyBoard';
import { LeaderboardFilters } from './LeaderboardFilters';
import { NoRecordCard } from './NoRecordCard';
import { RecordSheet } from './RecordSheet';

export function LeaderboardSegment(): ReactElement {
  const filter = useBoardFilter();
  const query = useServerQuery('getLeaderboard', filter);
  const [selectedRow, setSelectedRow] = useState<LeaderboardRow | null>(null);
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

  return (
    <>
      <FlatList
        data={board?.rows}
        keyExtractor={(row) => row.player.userId}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={<LeaderboardFilters endMs={board?.endMs ?? null} />}
        ListEmptyComponent={
          <QueryState query={query}>{() => <EmptyBoard scope={filter.scope} />}</QueryState>
        }
        refreshControl={<ServerRefreshControl />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
      {board &&
        (board.ownRow ? (
          renderRow(board.ownRow, 'own-rank-row')
        ) : (
          <NoRecordCard activity={filter.activity} />
        ))}
      {selectedRow && (
        <RecordSheet record={selectedRow} activity={filter.activity} onClose={() => setSelectedRow(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.sm } });
