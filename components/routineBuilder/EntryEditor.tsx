import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { type FlatList, GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyState } from '@/components/ui/EmptyState';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';
import { clamp } from '@/core/math/scalar';
import { usePaletteDrag } from '@/hooks/fitness/usePaletteDrag';
import type { RoutineEntries } from '@/hooks/fitness/useRoutineEntries';
import { useIsShortScreen } from '@/hooks/ui/useIsShortScreen';

import { DragFeedback } from './DragFeedback';
import { DRAG_SCROLLER_STYLE } from './dragStyles';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { MovePalette } from './MovePalette';

const ROW_PADDING = 28;
const ROW_TEXT_HEIGHT = 40;
const MAX_FONT_SCALE = 1.8;
/** Only the column of handles starts a drag, so the rest of the list scrolls. */
const DRAG_HIT_SLOP = { left: 0, width: LAYOUT.touchTarget };
/** Without a distance, a mouse scrolls or selects text instead of dragging. */
const ACTIVATION_DISTANCE = 5;

interface EntryEditorProps extends RoutineEntries {
  header: ReactElement;
  footer: ReactElement;
}

/** A routine's reorderable list, above or beside the palette from which moves are dragged into it. */
export function EntryEditor({
  entries,
  insertMove,
  reorderEntry,
  setSeconds,
  removeEntry,
  header,
  footer,
}: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const rowHeight = ROW_PADDING + ROW_TEXT_HEIGHT * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const { listFrameRef, setHeaderHeight, setScrollOffset, dragHandlers, ...feedback } = usePaletteDrag(
    rowHeight,
    entries.length,
    insertMove,
  );
  const listRef = useRef<FlatList>(null);
  const isAppendingRef = useRef(false);

  function revealAppendedRow(_width: number, height: number): void {
    if (isAppendingRef.current) listRef.current?.scrollToOffset({ offset: height });
    isAppendingRef.current = false;
  }

  return (
    <GestureHandlerRootView style={[styles.editor, isShortScreen && styles.columns]}>
      <View ref={listFrameRef} collapsable={false} style={styles.list}>
        <DraggableFlatList
          ref={listRef}
          data={entries}
          keyExtractor={({ key }) => key}
          activationDistance={ACTIVATION_DISTANCE}
          dragHitSlop={DRAG_HIT_SLOP}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.scroller}
          containerStyle={styles.list}
          onDragEnd={({ from, to }) => from !== to && reorderEntry(from, to)}
          onScrollOffsetChange={setScrollOffset}
          onContentSizeChange={revealAppendedRow}
          ListHeaderComponent={
            <View
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
              style={styles.header}
            >
              {header}
            </View>
          }
          ListEmptyComponent={
            <View style={styles.dropArea}>
              <EmptyState icon="hand-left" title={t('fitness.builder.empty')} />
            </View>
          }
          ListFooterComponent={footer}
          renderItem={({ item: entry, drag, isActive }) => (
            <EntryRow
              entry={entry}
              height={rowHeight}
              isLast={entry.index === entries.length - 1}
              isDragged={isActive}
              onDragStart={drag}
              onEdit={() => setEditedIndex(entry.index)}
              onReorder={(toIndex) => reorderEntry(entry.index, toIndex)}
            />
          )}
        />
      </View>
      <MovePalette
        isVertical={isShortScreen}
        dragHandlers={dragHandlers}
        onAdd={(move) => {
          isAppendingRef.current = true;
          insertMove(move, entries.length);
        }}
      />
      <DragFeedback {...feedback} />
      {editedIndex !== null && (
        <EntrySheet
          entry={entries[editedIndex]}
          onSecondsChange={(seconds) => setSeconds(editedIndex, seconds)}
          onRemove={() => {
            setEditedIndex(null);
            removeEntry(editedIndex);
          }}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  // With the keyboard open, the name field keeps this height and the palette slides under the keyboard.
  list: { flex: 1, minHeight: 112 },
  scroller: DRAG_SCROLLER_STYLE,
  header: { paddingBottom: SPACING.md },
  dropArea: {
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.card,
    borderStyle: 'dashed',
    borderWidth: 2,
    marginBottom: SPACING.sm,
  },
});
