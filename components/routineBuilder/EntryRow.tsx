import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MoveThumbnail } from '@/components/fitness/MoveThumbnail';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import type { RoutineEntry } from '@/hooks/fitness/useRoutineEntries';
import { useMembership } from '@/hooks/membership/useMembership';
import { formatMoveDuration } from '@/lib/fitness/formatWorkout';

import { DRAG_HANDLE_STYLE } from './dragStyles';

interface EntryRowProps {
  entry: RoutineEntry;
  /** Includes the gap below the row. */
  height: number;
  isLast: boolean;
  isDragged: boolean;
  onDragStart(): void;
  onEdit(): void;
  onReorder(toIndex: number): void;
}

export function EntryRow({
  entry,
  height,
  isLast,
  isDragged,
  onDragStart,
  onEdit,
  onReorder,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { move, name, index } = entry;
  const isLocked = !useMembership().isActive && move?.premium;
  const duration = formatMoveDuration(entry.seconds);

  return (
    <View style={{ height }}>
      <View testID="routine-entry" style={[styles.row, isDragged && styles.dragged]}>
        {/* Screen readers and keyboards reorder with the two arrow buttons. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={[styles.handle, DRAG_HANDLE_STYLE]}
        >
          <Icon name="reorder-three" size={24} color={COLORS.textSecondary} />
        </Pressable>
        <Touchable
          aria-label={t('fitness.builder.edit', { name, duration })}
          onPress={onEdit}
          style={styles.summary}
        >
          <MoveThumbnail move={move} size={44} />
          <View style={styles.text}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Row gap="xs">
              <Text variant="labelSmall" color="secondPlayer">
                {duration}
              </Text>
              <Icon name="pencil" size={12} color={COLORS.secondPlayer} />
              {isLocked && <Icon name="lock-closed" size={12} color={COLORS.highlight} />}
            </Row>
          </View>
        </Touchable>
        <IconButton
          icon="chevron-up"
          variant="plain"
          label={t('fitness.builder.moveUp', { name })}
          disabled={index === 0}
          onPress={() => onReorder(index - 1)}
        />
        <IconButton
          icon="chevron-down"
          variant="plain"
          label={t('fitness.builder.moveDown', { name })}
          disabled={isLast}
          onPress={() => onReorder(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: COLORS.card,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    marginBottom: SPACING.sm,
  },
  dragged: { backgroundColor: COLORS.cardRaised, borderColor: COLORS.text },
  handle: { alignItems: 'center', alignSelf: 'stretch', justifyContent: 'center', width: LAYOUT.touchTarget },
  summary: { alignItems: 'center', alignSelf: 'stretch', flex: 1, flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
