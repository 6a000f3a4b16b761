import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { COLORS, FONTS } from '@/constants/theme';
import { AXIS_SECTION_COUNT, type ChartAxis } from '@/core/health/chartAxis';
import { formatNumber } from '@/lib/format';

export const AXIS_LABEL_WIDTH = 38;
export const PLOT_HEIGHT = 150;

/** Returns the props that both charts share. Plotted values must be relative to `start`. */
export function createAxisProps(
  { start, step }: ChartAxis,
  plotWidth: number,
): BarChartPropsType & LineChartPropsType {
  return {
    width: plotWidth,
    height: PLOT_HEIGHT,
    maxValue: step * AXIS_SECTION_COUNT,
    noOfSections: AXIS_SECTION_COUNT,
    yAxisLabelTexts: Array.from({ length: AXIS_SECTION_COUNT + 1 }, (_, index) =>
      formatNumber(start + index * step),
    ),
    yAxisLabelWidth: AXIS_LABEL_WIDTH,
    yAxisTextStyle: { color: COLORS.textSecondary, fontFamily: FONTS[500], fontSize: 10 },
    yAxisThickness: 0,
    xAxisColor: COLORS.borderStrong,
    xAxisLength: plotWidth,
    rulesType: 'solid',
    rulesColor: COLORS.border,
    rulesLength: plotWidth,
    endSpacing: 0,
    disableScroll: true,
  };
}
