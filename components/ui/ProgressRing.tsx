import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { clampProgress, getProgressProps } from './getProgressProps';

interface ProgressRingProps {
  /** The accessible name. */
  label: string;
  /** In [0, 1]. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: string;
  /** Centred in the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  progress,
  size = 108,
  strokeWidth = 12,
  color = COLORS.accent,
  children,
}: ProgressRingProps): ReactElement {
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View {...getProgressProps(label, progress)} style={[styles.ring, { height: size, width: size }]}>
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={COLORS.track} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampProgress(progress), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
