import { useTranslation } from 'react-i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { ChartMetric } from '@/core/health/summarizePeriod';
import { formatNumber } from '@/lib/format';

/** A smaller value is shown with one decimal. */
const MIN_WHOLE_VALUE = 10;

export interface MetricFormat {
  unitLabel: string;
  formatValue(value: number): string;
}

export function useMetricFormat(metric: ChartMetric, activity: ActivityId | undefined): MetricFormat {
  const { t } = useTranslation();
  const definition = activity && ACTIVITY_DEFINITIONS[activity];
  const hasOwnUnit = metric === 'count' && definition?.rankingField === 'count';
  return {
    unitLabel: t(hasOwnUnit ? `${definition.textKey}.unit` : `health.metricUnits.${metric}`),
    formatValue(value) {
      const decimalCount = value < MIN_WHOLE_VALUE ? 1 : 0;
      const factor = 10 ** decimalCount;
      // Minutes round down, as on Home, so that a day short of the goal never displays the goal.
      return formatNumber(metric === 'minutes' ? Math.floor(value * factor) / factor : value, decimalCount);
    },
  };
}
