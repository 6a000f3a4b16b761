import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { AXIS_LABEL_WIDTH, PLOT_HEIGHT } from './createAxisProps';

const TICK_LABEL_WIDTH = 72;
/** The space above the plot, and below it for the tick labels. */
const VERTICAL_MARGIN = 36;

interface ChartTick {
  label: string;
  /** Along the plot's width, in [0, 1]. */
  position: number;
  isEmphasized?: boolean;
}

interface ChartFrameProps {
  /** The chart's values as text, for screen readers. */
  description: string;
  ticks: ChartTick[];
  onPress?(position: number): void;
  testID: string;
  children(plotWidth: number): ReactNode;
}

/** Measures a chart's width, and labels its time axis: the chart's own labels are clipped to one bar. */
export function ChartFrame({ description, ticks, onPress, testID, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_LABEL_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={onPress && (() => true)}
      onResponderRelease={({ nativeEvent }) =>
        onPress?.((nativeEvent.locationX - AXIS_LABEL_WIDTH) / plotWidth)
      }
      style={styles.frame}
      testID={testID}
    >
      {plotWidth > 0 && (
        <View style={styles.content}>
          {children(plotWidth)}
          {ticks.map(({ label, position, isEmphasized }) => (
            <Text
              key={position}
              variant="labelSmall"
              color={isEmphasized ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.1}
              style={[styles.tick, { left: AXIS_LABEL_WIDTH + position * plotWidth - TICK_LABEL_WIDTH / 2 }]}
            >
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PLOT_HEIGHT + VERTICAL_MARGIN },
  content: { flex: 1, pointerEvents: 'none' },
  tick: { bottom: 0, fontSize: 11, position: 'absolute', width: TICK_LABEL_WIDTH },
});
