import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MoveThumbnail } from '@/components/fitness/MoveThumbnail';
import { COLORS, RADII } from '@/constants/theme';
import type { PaletteDrag } from '@/hooks/fitness/usePaletteDrag';

import { PALETTE_THUMBNAIL_SIZE } from './PaletteCard';

/** The move under the finger, and a line where it would be inserted. */
export function DragFeedback({
  draggedMove,
  pointer,
  indicatorY,
}: Pick<PaletteDrag, 'draggedMove' | 'pointer' | 'indicatorY'>): ReactElement | null {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  if (!draggedMove) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {indicatorY !== null && (
        <View testID="drop-indicator" style={[styles.indicator, { top: indicatorY }]} />
      )}
      <Animated.View style={[styles.thumbnail, position]}>
        <MoveThumbnail move={draggedMove} size={PALETTE_THUMBNAIL_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  indicator: {
    backgroundColor: COLORS.accent,
    borderRadius: RADII.pill,
    height: 4,
    left: 0,
    marginTop: -6,
    position: 'absolute',
    right: 0,
  },
  // Above the finger, which would otherwise cover it.
  thumbnail: { left: -PALETTE_THUMBNAIL_SIZE / 2, position: 'absolute', top: -PALETTE_THUMBNAIL_SIZE },
});
