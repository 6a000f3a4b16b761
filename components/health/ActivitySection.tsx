import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatCard } from '@/components/ui/StatCard';
import type { ActivityId } from '@/core/activities/ids';
import { getChartPeriod, PERIOD_UNITS, type PeriodUnit } from '@/core/health/chartPeriod';
import { CHART_METRICS, summarizePeriod, type ChartMetric } from '@/core/health/summarizePeriod';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useMetricFormat } from '@/hooks/health/useMetricFormat';
import { useToday } from '@/hooks/time/useToday';
import { readDailyTotals } from '@/lib/db/totalQueries';
import { formatNumber } from '@/lib/format';

import { Pager } from './Pager';
import { PeriodCard } from './PeriodCard';

export function ActivitySection({ activity }: { activity: ActivityId | undefined }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [{ unit, offset }, setSelection] = useState({ unit: 'week' as PeriodUnit, offset: 0 });
  const [metric, setMetric] = useState<ChartMetric>('minutes');
  const format = useMetricFormat(metric, activity);
  const query = useLocalQuery(
    ['periodTotals', unit, today, offset, activity],
    async (executor) => {
      const period = getChartPeriod(unit, today, offset);
      return { period, days: await readDailyTotals(executor, { ...period, activity }) };
    },
    { keepsPreviousData: true },
  );

  return (
    <>
      <SegmentedControl
        label={t('health.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`health.periods.${value}`) }))}
        value={unit}
        onChange={(nextUnit) => setSelection({ unit: nextUnit, offset: 0 })}
      />
      <ChipRow<ChartMetric>
        label={t('health.metric')}
        options={CHART_METRICS.map((value) => ({ value, label: t(`health.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <QueryState query={query}>
        {({ period, days }) => {
          const summary = summarizePeriod(period, days, metric, today);
          return (
            <>
              <PeriodCard
                {...format}
                unit={period.unit}
                metric={metric}
                summary={summary}
                pager={
                  <Pager
                    unit={unit}
                    hasNext={offset < 0}
                    onMove={(step) => setSelection({ unit, offset: offset + step })}
                  />
                }
              />
              <Row gap="sm">
                <StatCard label={t('account.sessions')} value={formatNumber(summary.sessionCount)} />
                <StatCard
                  label={t('health.activeDays')}
                  value={formatNumber(summary.activeDayCount)}
                  unit={t('progress.days', { count: summary.activeDayCount })}
                />
                <StatCard label={t('health.bestDay')} value={format.formatValue(summary.bestDayValue)} />
              </Row>
            </>
          );
        }}
      </QueryState>
    </>
  );
}
