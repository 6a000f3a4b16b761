import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getCategoryOptions } from '@/components/fitness/categories';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import type { FitnessCategory, Move } from '@/core/schemas/move';
import { useContent } from '@/hooks/data/useContent';
import type { PaletteDragHandlers } from '@/hooks/fitness/usePaletteDrag';

import { PaletteCard } from './PaletteCard';

interface MovePaletteProps {
  dragHandlers: PaletteDragHandlers;
  onAdd(move: Move): void;
}

export function MovePalette({ dragHandlers, onAdd }: MovePaletteProps): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<FitnessCategory>('hiit');
  const catalogMoves = useContent('moves');
  const moves = [null, category].flatMap((value) => catalogMoves.filter((move) => move.category === value));

  return (
    <Card style={styles.palette}>
      <SegmentedControl<FitnessCategory>
        label={t('fitness.categoryLabel')}
        options={getCategoryOptions()}
        value={category}
        onChange={setCategory}
      />
      <ScrollView key={category} horizontal keyboardShouldPersistTaps="handled">
        {moves.map((move) => (
          <PaletteCard key={move.id} move={move} dragHandlers={dragHandlers} onPress={() => onAdd(move)} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ palette: { gap: SPACING.xs, padding: SPACING.sm } });
