import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { summarizeSession } from '@/core/history/sessionSummary';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { getWinnerIndex } from '@/core/session/winner';
import type { SessionOutcome } from '@/lib/db/sessionStore';
import { formatNumber } from '@/lib/format';

interface ResultHeadlineProps {
  record: SessionRecord;
  outcome: SessionOutcome;
}

function formatComparison({ record, outcome }: ResultHeadlineProps, t: TFunction): string | null {
  const value = summarizeSession(record).recordValue;
  const bestValue = outcome.previousBest?.recordValue ?? null;
  if (value === null || bestValue === null) return null;
  if (value === bestValue) return t('activity.comparison.equal');
  const [betterKey, worseKey] = record.mode === 'count' ? ['faster', 'slower'] : ['more', 'fewer'];
  const difference = formatNumber(Math.abs(value - bestValue), 2);
  return t(`activity.comparison.${value > bestValue ? betterKey : worseKey}`, { difference });
}

export function ResultHeadline(props: ResultHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { record, outcome } = props;
  if (record.playerMode === 'competitive') {
    const winnerIndex = getWinnerIndex(record);
    const winner = winnerIndex === null ? 'draw' : winnerIndex === 0 ? 'left' : 'right';
    return (
      <Text variant="hero" align="center">
        {t(`activity.winner.${winner}`)}
      </Text>
    );
  }

  const valueText = formatNumber(getRankingValue(record));
  const unit = t(`${ACTIVITY_DEFINITIONS[record.activity].textKey}.unit`);
  return (
    <View style={styles.headline}>
      {outcome.isNewRecord && <Pill tone="gold" label={t('activity.result.newRecord')} />}
      <Text
        variant={valueText.length > 6 ? 'hero' : 'display'}
        numberOfLines={1}
        adjustsFontSizeToFit
        testID="result-value"
        style={valueText.length === 6 && styles.longValue}
      >
        {valueText}
      </Text>
      <Text variant="labelSmall" color="textSecondary" align="center">
        {[unit, formatComparison(props, t)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  longValue: { fontSize: 84 },
});
