import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

interface GridProps {
  columnCount?: number;
  /** Widens the cells of an incomplete last row to fill it. */
  fillsLastRow?: boolean;
  children: ReactNode;
}

export function Grid({ columnCount = 2, fillsLastRow = false, children }: GridProps): ReactElement {
  const cellSize = { flexGrow: fillsLastRow ? 1 : 0, width: `${99.99 / columnCount}%` } as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, cellSize]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
