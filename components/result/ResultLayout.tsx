import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { LAYOUT, SPACING } from '@/constants/theme';
import { useScreenSize } from '@/hooks/ui/useScreenSize';

interface ResultLayoutProps {
  summary: ReactNode;
  figures: ReactNode;
  actions: ReactNode;
}

/** One column above fixed actions in portrait; in landscape, the figures go beside the summary. */
export function ResultLayout({ summary, figures, actions }: ResultLayoutProps): ReactElement {
  const { width, height } = useScreenSize();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const columnHeight = Math.min(height - insets.top - insets.bottom - SPACING.xl, LAYOUT.maxContentWidth);

  return (
    <Screen footer={!isLandscape && actions} contentStyle={isLandscape && styles.columns}>
      <View style={[styles.section, isLandscape && [styles.summaryColumn, { height: columnHeight }]]}>
        <ScrollView
          scrollEnabled={isLandscape}
          nestedScrollEnabled
          contentContainerStyle={[styles.section, isLandscape && styles.summary]}
        >
          {summary}
        </ScrollView>
        {isLandscape && <View style={styles.actions}>{actions}</View>}
      </View>
      {figures && <View style={[styles.section, isLandscape && styles.figuresColumn]}>{figures}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  columns: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACING.lg,
    maxWidth: 1.7 * LAYOUT.maxContentWidth,
  },
  summaryColumn: { flex: 1, gap: SPACING.xs },
  summary: { gap: SPACING.sm },
  figuresColumn: { flex: 1, paddingTop: SPACING.sm },
  actions: { gap: SPACING.sm },
});
