import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { ChartFrame } from '@/components/health/ChartFrame';
import { createAxisProps } from '@/components/health/createAxisProps';
import { COLORS, RADII, TINTS } from '@/constants/theme';
import { createChartAxis } from '@/core/health/chartAxis';
import type { WeightPoint, WeightTrend } from '@/core/health/weightTrend';
import { getFraction, interpolate } from '@/core/math/scalar';
import { getDayIndex } from '@/core/time/dayIndex';
import { useUnit } from '@/hooks/settings/useUnit';
import { formatDate } from '@/lib/format';

/** The space before the first point and after the last, as a fraction of the plot's width. */
const EDGE_FRACTION = 0.08;
/** In the displayed unit. It keeps the points off the axis limits. */
const AXIS_MARGIN = 0.3;
const POINT_SIZE = 8;
const MAX_MARKED_POINT_COUNT = 31;

interface WeightChartProps {
  /** At least two, of different days, oldest first. */
  points: WeightPoint[];
  trend: WeightTrend | null;
}

export function WeightChart({ points, trend }: WeightChartProps): ReactElement {
  const { unit, formatValue } = useUnit('weight');
  const values = points.map(({ weightKg }) => weightKg / unit.factor);
  const trendValues = trend?.fittedWeightsKg.map((weightKg) => weightKg / unit.factor) ?? [];
  const allValues = [...values, ...trendValues];
  const axis = createChartAxis(Math.min(...allValues) - AXIS_MARGIN, Math.max(...allValues) + AXIS_MARGIN);
  const dayIndices = points.map(({ date }) => getDayIndex(date));
  const lastIndex = points.length - 1;
  const positions = dayIndices.map((dayIndex) =>
    interpolate(
      EDGE_FRACTION,
      1 - EDGE_FRACTION,
      getFraction(dayIndex, dayIndices[0], dayIndices[lastIndex]),
    ),
  );
  const createSeries = (seriesValues: number[], plotWidth: number): lineDataItem[] =>
    seriesValues.map((value, index) => ({
      value: value - axis.start,
      spacing: ((positions[index + 1] ?? 1) - positions[index]) * plotWidth,
    }));

  return (
    <ChartFrame
      description={points
        .map(({ date, weightKg }) => `${formatDate(date)}: ${formatValue(weightKg)}`)
        .join('; ')}
      ticks={[0, lastIndex].map((index) => ({
        label: formatDate(points[index].date),
        position: positions[index],
      }))}
      testID="weight-chart"
    >
      {(plotWidth) => (
        <LineChart
          {...createAxisProps(axis, plotWidth)}
          data={createSeries(values, plotWidth).map((item) => ({
            ...item,
            customDataPoint: () => <View style={styles.point} />,
          }))}
          data2={createSeries(trendValues, plotWidth)}
          initialSpacing={EDGE_FRACTION * plotWidth}
          color1={TINTS.blue}
          thickness1={3}
          hideDataPoints1={points.length > MAX_MARKED_POINT_COUNT}
          dataPointsWidth={POINT_SIZE}
          dataPointsHeight={POINT_SIZE}
          color2={COLORS.textSecondary}
          thickness2={1.5}
          strokeDashArray2={[5, 4]}
          hideDataPoints2
        />
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  point: { backgroundColor: COLORS.text, borderRadius: RADII.pill, height: POINT_SIZE, width: POINT_SIZE },
});
