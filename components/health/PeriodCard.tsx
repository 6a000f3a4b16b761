import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { DateRange, PeriodUnit } from '@/core/health/chartPeriod';
import type { ChartMetric, PeriodSummary } from '@/core/health/summarizePeriod';
import type { MetricFormat } from '@/hooks/health/useMetricFormat';
import { useProfile } from '@/hooks/profile/useProfile';
import { formatDate } from '@/lib/format';

import { ActivityChart } from './ActivityChart';

interface PeriodCardProps extends MetricFormat {
  unit: PeriodUnit;
  metric: ChartMetric;
  summary: PeriodSummary;
  pager: ReactNode;
}

function formatRange(unit: PeriodUnit | 'day', { fromDate, toDate }: DateRange): string {
  if (unit === 'week') return `${formatDate(fromDate)} – ${formatDate(toDate)}`;
  if (unit === 'year') return fromDate.slice(0, 4);
  return formatDate(fromDate, unit === 'day' ? 'weekdayAndDate' : 'monthAndYear');
}

/** Shows the period's total, or that of the bar that was pressed. */
export function PeriodCard({
  unit,
  metric,
  summary,
  pager,
  formatValue,
  formatUnit,
}: PeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const { dailyGoalMin } = useProfile();
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const selected = summary.intervals.find(
    ({ fromDate, toDate }) => fromDate === selectedRange?.fromDate && toDate === selectedRange.toDate,
  );
  const { total } = selected ?? summary;
  const { dailyAverage } = selected && unit === 'year' ? selected : summary;
  const intervalUnit = unit === 'year' ? 'month' : 'day';
  const valueTexts = summary.intervals
    .filter((interval) => interval.total > 0)
    .map(
      (interval) =>
        `${formatRange(intervalUnit, interval)}: ${formatValue(interval.total)} ${formatUnit(interval.total)}`,
    );

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <View style={styles.text}>
          <Text variant="overline" testID="period-label">
            {selected ? formatRange(intervalUnit, selected) : formatRange(unit, summary)}
          </Text>
          <Text variant="hero" testID="period-total">
            {formatValue(total)}{' '}
            <Text variant="label" color="textSecondary" style={styles.unit}>
              {formatUnit(total)}
            </Text>
          </Text>
        </View>
        {pager}
      </Row>
      <ActivityChart
        unit={unit}
        metric={metric}
        intervals={summary.intervals}
        goal={metric === 'minutes' ? dailyGoalMin : undefined}
        description={[t(`health.metrics.${metric}`), ...valueTexts].join('; ')}
        selected={selected}
        onSelect={setSelectedRange}
      />
      <Row gap="xs">
        <Text variant="caption" style={styles.text}>
          {summary.sessionCount === 0
            ? t('health.emptyPeriod')
            : t('health.dailyAverage', {
                value: formatValue(dailyAverage),
                unit: formatUnit(dailyAverage),
              })}
        </Text>
        {metric === 'minutes' && (
          <>
            <View style={styles.goalDash} />
            <View style={styles.goalDash} />
            <Text variant="caption">{t('health.goal', { minutes: dailyGoalMin })}</Text>
          </>
        )}
      </Row>
      {unit === 'year' && <Text variant="caption">{t('health.averageBars')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  unit: { letterSpacing: 0 },
  goalDash: { backgroundColor: COLORS.text, height: 1.5, width: 5 },
});
