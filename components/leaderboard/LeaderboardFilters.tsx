import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RankedActivityPicker } from '@/components/compete/RankedActivityPicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LEADERBOARD_PERIODS } from '@/core/competition/leaderboard';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { useProfile } from '@/hooks/profile/useProfile';
import { useNowMs } from '@/hooks/time/useNowMs';
import { formatEventTime } from '@/lib/events/formatEventTime';

export function LeaderboardFilters({ endMs }: { endMs: number | null }): ReactElement {
  const { t } = useTranslation();
  const filter = useBoardFilter();
  const { isHidden } = useProfile();
  const nowMs = useNowMs();
  const isFriendsOnly = filter.scope === 'friends';

  return (
    <>
      <Row justify="space-between" style={styles.pickers}>
        <RankedActivityPicker />
        <Chip
          role="checkbox"
          label={t('friends.title')}
          trailingIcon={isFriendsOnly ? 'checkmark' : 'people'}
          isSelected={isFriendsOnly}
          onPress={() => useBoardFilter.setState({ scope: isFriendsOnly ? 'everyone' : 'friends' })}
        />
      </Row>
      <Row>
        <ChipRow
          label={t('leaderboard.period')}
          options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`leaderboard.periods.${value}`) }))}
          value={filter.period}
          onChange={(period) => useBoardFilter.setState({ period })}
        />
        {endMs !== null && (
          <Text variant="caption" align="right" style={styles.timeLeft}>
            {formatEventTime({ startMs: 0, endMs }, nowMs)}
          </Text>
        )}
      </Row>
      {isHidden && !isFriendsOnly && <Notice message={t('leaderboard.hidden')} />}
    </>
  );
}

const styles = StyleSheet.create({ pickers: { flexWrap: 'wrap', rowGap: 0 }, timeLeft: { flex: 1 } });
