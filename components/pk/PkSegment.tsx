import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RankedActivityPicker } from '@/components/compete/RankedActivityPicker';
import { SegmentScrollView } from '@/components/compete/SegmentScrollView';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { hasKnownActivity } from '@/core/competition/hasKnownActivity';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { useServerQuery } from '@/hooks/data/useServerQuery';

import { ChallengeList } from './ChallengeList';
import { OpponentLists } from './OpponentLists';

const OVERVIEW_REFETCH_INTERVAL_MS = 20_000;

export function PkSegment(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activity = useBoardFilter((filter) => filter.activity);
  const overviewQuery = useServerQuery(
    'getPkOverview',
    {},
    { refetchIntervalMs: OVERVIEW_REFETCH_INTERVAL_MS },
  );
  const opponentsQuery = useServerQuery('getPkOpponents', { activity });

  return (
    <SegmentScrollView>
      <QueryState query={overviewQuery}>
        {({ challenges, totals, friendRequestCount }) => (
          <>
            <ListGroup>
              <ListRow
                icon="flash"
                tint={TINTS.amber}
                title={t('pk.history')}
                subtitle={t('pk.totals', totals)}
                onPress={() => navigation.navigate('PkHistory')}
              />
              <ListRow
                icon="people"
                tint={TINTS.cyan}
                title={t('friends.title')}
                trailing={
                  friendRequestCount > 0 ? (
                    <Pill tone="accent" label={t('friends.requestCount', { count: friendRequestCount })} />
                  ) : undefined
                }
                onPress={() => navigation.navigate('Friends')}
              />
            </ListGroup>
            <ChallengeList challenges={challenges.filter(hasKnownActivity)} />
            <Row justify="space-between" style={styles.recordsHeader}>
              <Text role="heading" variant="heading">
                {t('pk.records')}
              </Text>
              <RankedActivityPicker />
            </Row>
            <QueryState query={opponentsQuery}>
              {(opponents) => <OpponentLists activity={activity} {...opponents} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </SegmentScrollView>
  );
}

const styles = StyleSheet.create({ recordsHeader: { flexWrap: 'wrap', rowGap: 0 } });
