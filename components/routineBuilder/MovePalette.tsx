import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getCategoryOptions } from '@/components/fitness/categories';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { FitnessCategory, Move } from '@/core/schemas/move';
import { useContent } from '@/hooks/data/useContent';
import type { PaletteDragHandlers } from '@/hooks/fitness/usePaletteDrag';

import { PaletteCard } from './PaletteCard';

const NOMINAL_CARD_WIDTH = 78;
const GRID_CARD_WIDTH = 84;

interface MovePaletteProps {
  /** A grid to the right of the list, instead of a row below it. */
  isVertical: boolean;
  dragHandlers: PaletteDragHandlers;
  onAdd(move: Move): void;
}

export function MovePalette({ isVertical, dragHandlers, onAdd }: MovePaletteProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<FitnessCategory>('hiit');
  const [cardWidth, setCardWidth] = useState(NOMINAL_CARD_WIDTH);
  const catalogMoves = useContent('moves');
  const moves = [null, category].flatMap((value) => catalogMoves.filter((move) => move.category === value));

  /** Half of a card at the edge shows that the row scrolls. A browser gives a covered screen a width of 0. */
  function fitCards({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setCardWidth(layout.width / (Math.floor(layout.width / NOMINAL_CARD_WIDTH) + 0.5));
  }

  return (
    <Card style={[styles.palette, isVertical && styles.column]}>
      <SegmentedControl<FitnessCategory>
        label={t('fitness.categoryLabel')}
        options={getCategoryOptions()}
        value={category}
        onChange={setCategory}
      />
      <ScrollView
        key={category}
        horizontal={!isVertical}
        contentContainerStyle={isVertical && styles.grid}
        keyboardShouldPersistTaps="handled"
        onLayout={fitCards}
      >
        {moves.map((move) => (
          <PaletteCard
            key={move.id}
            move={move}
            width={isVertical ? GRID_CARD_WIDTH : cardWidth}
            dragDirection={isVertical ? 'left' : 'up'}
            dragHandlers={dragHandlers}
            onPress={() => onAdd(move)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  palette: { gap: SPACING.xs, padding: SPACING.sm },
  column: { width: 3 * GRID_CARD_WIDTH + 2 * SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
