import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface GridProps {
  columnCount?: number;
  /** Widens the cells of an incomplete last row to fill it. */
  fillsLastRow?: boolean;
  children: ReactNode;
}

export function Grid({ columnCount = 2, fillsLastRow = false, children }: GridProps): ReactElement {
  const cells = Children.toArray(children).filter(isValidElement);
  // Three cells above a single one look better as two rows of two.
  const pairedCellCount = fillsLastRow && columnCount === 3 && cells.length % 3 === 1 ? 4 : 0;
  const getCellSize = (index: number): ViewStyle => ({
    flexGrow: fillsLastRow ? 1 : 0,
    width: `${99.99 / (index < cells.length - pairedCellCount ? columnCount : 2)}%`,
  });
  return (
    <View style={styles.grid}>
      {cells.map((cell, index) => (
        <View key={cell.key} style={[styles.cell, getCellSize(index)]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
