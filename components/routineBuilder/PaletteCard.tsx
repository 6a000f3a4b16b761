import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MoveThumbnail } from '@/components/fitness/MoveThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import type { Move } from '@/core/schemas/move';
import type { PaletteDragHandlers } from '@/hooks/fitness/usePaletteDrag';
import { useMembership } from '@/hooks/membership/useMembership';
import { localizeText } from '@/lib/content/localizeText';

export const PALETTE_THUMBNAIL_SIZE = 64;
const DRAG_OFFSET = -8;
const SCROLL_OFFSETS: [number, number] = [-16, 16];

interface PaletteCardProps {
  move: Move;
  width: number;
  /** A movement along the other axis scrolls the palette. */
  dragDirection: 'up' | 'left';
  dragHandlers: PaletteDragHandlers;
  onPress(): void;
}

export function PaletteCard({
  move,
  width,
  dragDirection,
  dragHandlers,
  onPress,
}: PaletteCardProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = !useMembership().isActive && move.premium;
  const name = localizeText(move.name);
  // A browser sends a click to the card at the end of a drag.
  const [wasDragged, setWasDragged] = useState(false);
  const pan =
    dragDirection === 'up'
      ? Gesture.Pan().activeOffsetY(DRAG_OFFSET).failOffsetX(SCROLL_OFFSETS)
      : Gesture.Pan().activeOffsetX(DRAG_OFFSET).failOffsetY(SCROLL_OFFSETS);
  const gesture = pan
    .runOnJS(true)
    .onStart((event) => {
      setWasDragged(true);
      dragHandlers.startDrag(move, event);
    })
    .onUpdate((event) => dragHandlers.updateDrag(event))
    .onEnd((event, isReleased) => dragHandlers.endDrag(move, isReleased ? event : null));

  return (
    <GestureDetector gesture={gesture} touchAction={dragDirection === 'up' ? 'pan-x' : 'pan-y'}>
      <View collapsable={false}>
        <Touchable
          aria-label={[t('fitness.builder.add', { name }), isLocked && t('membership.premium')]
            .filter(Boolean)
            .join(', ')}
          onPressIn={() => setWasDragged(false)}
          onPress={() => wasDragged || onPress()}
          style={[styles.card, { width }]}
        >
          <MoveThumbnail move={move} size={PALETTE_THUMBNAIL_SIZE} />
          <View style={[styles.badge, isLocked && styles.lockedBadge]}>
            <Icon
              name={isLocked ? 'lock-closed' : 'add'}
              size={isLocked ? 12 : 16}
              color={isLocked ? COLORS.textInverse : COLORS.text}
            />
          </View>
          <Text variant="labelSmall" align="center" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs, paddingTop: 6 },
  name: { fontSize: 11, lineHeight: 14 },
  badge: {
    alignItems: 'center',
    backgroundColor: COLORS.accentStrong,
    borderRadius: RADII.pill,
    height: 22,
    justifyContent: 'center',
    position: 'absolute',
    right: 1,
    top: 0,
    width: 22,
  },
  lockedBadge: { backgroundColor: COLORS.highlight },
});
