import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { summarizeSession } from '@/core/history/sessionSummary';
import type { SessionRecord } from '@/core/schemas/session';
import { formatClock } from '@/core/session/formatClock';
import { getRankingValue } from '@/core/session/ranking';
import { useScreenSize } from '@/hooks/ui/useScreenSize';
import type { SessionOutcome } from '@/lib/db/sessionStore';
import { formatNumber } from '@/lib/format';
import { formatWinner, isTimeTrial } from '@/lib/session/describeResult';
import { formatRankingUnit } from '@/lib/session/formatUnit';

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
  const { width, height } = useScreenSize();
  const { record, outcome } = props;
  if (record.playerMode === 'competitive') {
    return (
      <Text variant="hero" align="center">
        {formatWinner(record)}
      </Text>
    );
  }

  const total = formatNumber(getRankingValue(record));
  const unit = formatRankingUnit(record.activity, getRankingValue(record));
  const [valueText, caption] = isTimeTrial(record)
    ? [formatClock(record.durationSec), `${total} ${unit}`]
    : [total, unit];
  const recordPill = outcome.isNewRecord && <Pill tone="gold" label={t('activity.result.newRecord')} />;
  // In landscape, a line of its own for the pill would push the caption under the buttons.
  const isLandscape = width > height;
  return (
    <View style={styles.headline}>
      {!isLandscape && recordPill}
      <FittedText variant="display" align="center" text={valueText} testID="result-value" />
      <Row gap="sm" style={styles.captionRow}>
        <Text variant="labelSmall" color="textSecondary" align="center" style={styles.caption}>
          {[caption, formatComparison(props, t)].filter(Boolean).join(' · ')}
        </Text>
        {isLandscape && recordPill}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  captionRow: { maxWidth: '100%' },
  caption: { flexShrink: 1 },
});
