import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useScreenSize } from '@/hooks/ui/useScreenSize';

interface ResultLayoutProps {
  summary: ReactNode;
  figures: ReactNode;
  actions: ReactNode;
}

/**
 * Two columns that scroll separately in landscape, and one above the actions in portrait or without `figures`.
 * The element tree is the same in both, so a rotation keeps an open sheet and a running export.
 */
export function ResultLayout({ summary, figures, actions }: ResultLayoutProps): ReactElement {
  const { width, height } = useScreenSize();
  const [actionsHeight, setActionsHeight] = useState(0);
  const hasColumns = width > height && Boolean(figures);
  const columnProps = {
    // `scrollEnabled: false` would also block a browser's touch scrolling of the outer view.
    alwaysBounceVertical: false,
    nestedScrollEnabled: true,
    tabIndex: hasColumns ? 0 : -1,
    contentContainerStyle: styles.content,
  } as const;

  return (
    <Screen isScrollable={false} contentStyle={hasColumns && styles.wideScreen}>
      <View style={styles.fill}>
        <ScrollView
          tabIndex={0}
          scrollEnabled={!hasColumns}
          contentContainerStyle={[styles.content, hasColumns && styles.columns]}
        >
          <ScrollView {...columnProps} style={hasColumns && [styles.fill, { marginBottom: actionsHeight }]}>
            {summary}
          </ScrollView>
          <ScrollView {...columnProps} style={hasColumns && styles.fill}>
            {figures}
          </ScrollView>
        </ScrollView>
        <View
          onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
          style={[styles.actions, hasColumns && styles.cornerActions]}
        >
          {actions}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideScreen: { maxHeight: 720, maxWidth: 960 },
  fill: { flex: 1 },
  content: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.lg, height: '100%' },
  actions: { gap: SPACING.sm, paddingTop: SPACING.sm },
  cornerActions: {
    bottom: 0,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.xs,
    position: 'absolute',
    width: '50%',
  },
});
