import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';

import { applyOpacity, COLORS, TINTS } from '@/constants/theme';
import { createChartAxis } from '@/core/health/chartAxis';
import type { PeriodUnit } from '@/core/health/chartPeriod';
import type { ChartMetric, RangeSummary } from '@/core/health/summarizePeriod';
import { useToday } from '@/hooks/time/useToday';
import { formatDate } from '@/lib/format';

import { ChartFrame } from './ChartFrame';
import { AXIS_LABEL_WIDTH, createAxisProps } from './createAxisProps';

const BAR_WIDTH_FRACTION = 0.66;
const MAX_BAR_RADIUS = 7;
/** As a fraction of the axis step. It keeps a short session visible. */
const MIN_BAR_FRACTION = 0.08;
const UNSELECTED_OPACITY = 0.3;
const METRIC_COLORS = { minutes: COLORS.accent, calories: TINTS.orange, count: TINTS.cyan };
const TICK_STYLES = {
  week: { stride: 1, dateStyle: 'weekday' },
  month: { stride: daysInWeek, dateStyle: 'short' },
  year: { stride: 2, dateStyle: 'month' },
} as const;

interface ActivityChartProps {
  unit: PeriodUnit;
  metric: ChartMetric;
  intervals: RangeSummary[];
  /** In the metric's unit. */
  goal: number | undefined;
  description: string;
  selected: RangeSummary | undefined;
  onSelect(interval: RangeSummary | undefined): void;
}

export function ActivityChart({
  unit,
  metric,
  intervals,
  goal,
  description,
  selected,
  onSelect,
}: ActivityChartProps): ReactElement {
  const today = useToday();
  const axis = createChartAxis(0, Math.max(goal ?? 0, ...intervals.map(({ dailyAverage }) => dailyAverage)));
  const bars = intervals.map((interval) => {
    const { dailyAverage } = interval;
    const color = goal !== undefined && dailyAverage >= goal ? COLORS.success : METRIC_COLORS[metric];
    return {
      value: dailyAverage > 0 ? Math.max(dailyAverage, axis.step * MIN_BAR_FRACTION) : 0,
      frontColor: selected && selected !== interval ? applyOpacity(color, UNSELECTED_OPACITY) : color,
    };
  });
  const { stride, dateStyle } = TICK_STYLES[unit];
  const ticks = intervals
    .filter((_, index) => index % stride === 0)
    .map(({ fromDate, toDate }, tickIndex) => ({
      label: formatDate(fromDate, dateStyle),
      position: (tickIndex * stride + 0.5) / intervals.length,
      isEmphasized: fromDate <= today && today <= toDate,
    }));

  function selectPosition(position: number): void {
    const interval = intervals[Math.floor(position * intervals.length)];
    onSelect(interval === selected ? undefined : interval);
  }

  return (
    <ChartFrame description={description} ticks={ticks} onPress={selectPosition} testID="activity-chart">
      {(plotWidth) => {
        const barWidth = (plotWidth / bars.length) * BAR_WIDTH_FRACTION;
        const spacing = plotWidth / bars.length - barWidth;
        const radius = Math.min(MAX_BAR_RADIUS, barWidth / 2);
        return (
          <BarChart
            {...createAxisProps(axis, plotWidth - spacing / 2)}
            data={bars}
            barWidth={barWidth}
            spacing={spacing}
            // A browser applies initialSpacing twice, so the axis labels supply the first gap.
            initialSpacing={0}
            yAxisLabelWidth={AXIS_LABEL_WIDTH + spacing / 2}
            barBorderTopLeftRadius={radius}
            barBorderTopRightRadius={radius}
            disablePress
            showReferenceLine1={goal !== undefined}
            referenceLine1Position={goal}
            referenceLine1Config={{
              color: COLORS.text,
              type: 'dashed',
              dashWidth: 5,
              dashGap: 4,
              thickness: 1.5,
              width: plotWidth - spacing / 2,
            }}
          />
        );
      }}
    </ChartFrame>
  );
}
