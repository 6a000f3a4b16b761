import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

import { clampProgress, getProgressProps } from './getProgressProps';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** In [0, 1]. */
  progress: number;
  color?: string;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  color = COLORS.accent,
  height = 8,
}: ProgressBarProps): ReactElement {
  return (
    <View {...getProgressProps(label, progress)} style={[styles.track, { height }]}>
      <View style={[styles.fill, { backgroundColor: color, width: `${clampProgress(progress) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    backgroundColor: COLORS.track,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  fill: { borderRadius: RADII.pill, height: '100%' },
});
