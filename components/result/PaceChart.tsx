import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { hasComparableResult } from '@/core/history/sessionSummary';
import { computeMedian } from '@/core/math/scalar';
import type { SessionRecord } from '@/core/schemas/session';
import { computePace } from '@/core/session/pace';
import { formatNumber } from '@/lib/format';

const MAX_BAR_COUNT = 20;
const CHART_HEIGHT = 60;
const MIN_BAR_HEIGHT = 5;
/** Fewer repetitions show no pace, only single events. */
const MIN_COUNT = 10;
const SLOW_RATE_RATIO = 0.5;

export function PaceChart({ record }: { record: SessionRecord }): ReactElement | null {
  const { t } = useTranslation();
  if (record.count < MIN_COUNT || !hasComparableResult(record)) return null;
  const intervals = computePace(record.countTimeline, MAX_BAR_COUNT);
  const rates = intervals.map((interval) => interval.ratePerMin).filter((rate) => rate > 0);
  const peakRate = Math.max(...rates);
  const slowRate = computeMedian(rates) * SLOW_RATE_RATIO;

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="overline">{t('activity.result.pace')}</Text>
        <Text variant="caption">{t('activity.result.peakRate', { rate: formatNumber(peakRate) })}</Text>
      </Row>
      <View aria-hidden style={styles.bars}>
        {intervals.map(({ startSec, ratePerMin }) => (
          <View
            key={startSec}
            style={[
              styles.bar,
              ratePerMin < slowRate && styles.slowBar,
              { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * ratePerMin) / peakRate) },
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.xs, height: CHART_HEIGHT },
  bar: { backgroundColor: COLORS.accent, borderRadius: 4, flex: 1 },
  slowBar: { backgroundColor: COLORS.warning },
});
