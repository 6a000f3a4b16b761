import { useTranslation } from 'react-i18next';

import type { ActivityId } from '@/core/activities/ids';
import type { ChartMetric } from '@/core/health/summarizePeriod';
import { formatNumber } from '@/lib/format';
import { formatCountUnit } from '@/lib/session/formatUnit';

/** A smaller value is shown with one decimal. */
const MIN_WHOLE_VALUE = 10;

export interface MetricFormat {
  formatValue(value: number): string;
  formatUnit(value: number): string;
}

function roundValue(metric: ChartMetric, value: number): number {
  const factor = value < MIN_WHOLE_VALUE ? 10 : 1;
  // Minutes round down, as on Home, so that a day short of the goal never displays the goal.
  return (metric === 'minutes' ? Math.floor : Math.round)(value * factor) / factor;
}

export function useMetricFormat(metric: ChartMetric, activity: ActivityId | undefined): MetricFormat {
  const { t } = useTranslation();
  return {
    formatValue: (value) => formatNumber(roundValue(metric, value), 1),
    formatUnit(value) {
      const count = roundValue(metric, value);
      return metric === 'count' && activity
        ? formatCountUnit(activity, count)
        : t(`health.metricUnits.${metric}`, { count });
    },
  };
}
