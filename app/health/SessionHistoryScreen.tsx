import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ROPE_TILE_ART } from '@/assets/art/homeTiles';
import { ActivityFilter } from '@/components/health/ActivityFilter';
import { SessionRow } from '@/components/history/SessionRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/theme';
import type { ActivityId } from '@/core/activities/ids';
import { useSessionPages } from '@/hooks/health/useSessionPages';
import type { SessionListItem } from '@/lib/db/sessionQueries';
import { formatDate } from '@/lib/format';

function getMonth(session: SessionListItem | undefined): string | undefined {
  return session?.localDate.slice(0, 'YYYY-MM'.length);
}

export function SessionHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [activity, setActivity] = useState<ActivityId>();
  const query = useSessionPages(activity);

  return (
    <Screen
      title={t('history.title')}
      headerRight={<ActivityFilter value={activity} onChange={setActivity} />}
      isScrollable={false}
    >
      <QueryState query={query}>
        {(sessions) => (
          <FlatList
            key={activity}
            data={sessions}
            renderItem={({ item: session, index }) => (
              <View style={styles.item}>
                {getMonth(session) !== getMonth(sessions[index - 1]) && (
                  <SectionHeader title={formatDate(session.localDate, 'monthAndYear')} />
                )}
                <Card style={styles.card}>
                  <SessionRow session={session} />
                </Card>
              </View>
            )}
            onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
            ListEmptyComponent={
              <EmptyState
                art={ROPE_TILE_ART}
                title={t('history.empty')}
                action={{
                  label: t('common.start'),
                  onPress: () => navigation.navigate('Activity', { activityId: 'rope' }),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md, paddingBottom: SPACING.sm },
  card: { paddingVertical: 0 },
});
