import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { computeWeightTrend, getDailyWeights, type WeightPoint } from '@/core/health/weightTrend';
import { shiftLocalDate } from '@/core/time/dayIndex';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useWeightChangeFormat } from '@/hooks/health/useWeightChangeFormat';
import { useToday } from '@/hooks/time/useToday';
import { readRecords } from '@/lib/db/recordQueries';
import { formatRelativeDate } from '@/lib/format';

import { WeightChart } from './WeightChart';

const RANGES_DAYS = { month: 30, quarter: 91, year: 365 };

function WeightChange({ points }: { points: WeightPoint[] }): ReactElement {
  const { t } = useTranslation();
  const formatChange = useWeightChangeFormat();
  if (points.length < 2) {
    return (
      <EmptyState
        icon="analytics"
        title={t('health.weight.noTrendTitle')}
        message={t('health.weight.noTrendMessage')}
      />
    );
  }
  const trend = computeWeightTrend(points);
  return (
    <>
      <View accessible testID="weight-change">
        <Text variant="overline">
          {t('health.weight.since', { date: formatRelativeDate(points[0].date) })}
        </Text>
        <Text variant="title">{formatChange(points[points.length - 1].weightKg - points[0].weightKg)}</Text>
        {trend && (
          <Text variant="caption">
            {t('health.weight.trend', { change: formatChange(trend.changeKgPerWeek) })}
          </Text>
        )}
      </View>
      <WeightChart points={points} trend={trend} />
    </>
  );
}

export function WeightTrendCard(): ReactElement {
  const { t } = useTranslation();
  const [rangeDays, setRangeDays] = useState(RANGES_DAYS.quarter);
  const fromDate = shiftLocalDate(useToday(), -rangeDays);
  const query = useLocalQuery(
    ['dailyWeights', fromDate],
    async (executor) => getDailyWeights(await readRecords(executor, 'weight', { fromDate })),
    { keepsPreviousData: true },
  );
  return (
    <Card>
      <ChipRow<number>
        label={t('health.period')}
        options={Object.entries(RANGES_DAYS).map(([name, value]) => ({
          value,
          label: t(`health.weight.ranges.${name}`),
        }))}
        value={rangeDays}
        onChange={setRangeDays}
      />
      <QueryState query={query}>{(points) => <WeightChange points={points} />}</QueryState>
    </Card>
  );
}
