import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RankedActivityPicker } from '@/components/compete/RankedActivityPicker';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LEADERBOARD_PERIODS, LEADERBOARD_SCOPES } from '@/core/competition/leaderboard';
import { useBoardFilter } from '@/hooks/compete/useBoardFilter';
import { useProfile } from '@/hooks/profile/useProfile';
import { useNowMs } from '@/hooks/time/useNowMs';
import { formatEventTime } from '@/lib/events/formatEventTime';

export function LeaderboardFilters({ endMs }: { endMs: number | null }): ReactElement {
  const { t } = useTranslation();
  const filter = useBoardFilter();
  const { isHidden } = useProfile();
  const nowMs = useNowMs();

  return (
    <>
      <ChipRow
        label={t('leaderboard.period')}
        leading={<RankedActivityPicker />}
        options={LEADERBOARD_PERIODS.map((value) => ({ value, label: t(`leaderboard.periods.${value}`) }))}
        value={filter.period}
        onChange={(period) => useBoardFilter.setState({ period })}
      />
      <Row>
        <ChipRow
          label={t('leaderboard.scope')}
          options={LEADERBOARD_SCOPES.map((value) => ({ value, label: t(`leaderboard.scopes.${value}`) }))}
          value={filter.scope}
          onChange={(scope) => useBoardFilter.setState({ scope })}
        />
        {endMs !== null && (
          <Text variant="caption" align="right" style={styles.timeLeft}>
            {formatEventTime({ startMs: 0, endMs }, nowMs)}
          </Text>
        )}
      </Row>
      {isHidden && filter.scope === 'everyone' && <Notice message={t('leaderboard.hidden')} />}
    </>
  );
}

const styles = StyleSheet.create({ timeLeft: { flex: 1 } });
