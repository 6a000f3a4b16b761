import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useScreenSize } from '@/hooks/ui/useScreenSize';
import type { CameraStatus } from '@/lib/camera/types';
import { NO_INSETS, type Insets } from '@/overlays/viewport';

import { BestResultLine } from './BestResultLine';
import { CameraLoadingCard } from './CameraLoadingCard';
import { SetupHeader } from './SetupHeader';
import { SetupHint } from './SetupHint';
import { SetupOptions, type SetupOptionsProps } from './SetupOptions';

/** Five mode segments fit in this width without wrapping. */
const SIDE_PANEL_WIDTH = 320;

interface SetupControlsProps extends SetupOptionsProps {
  title: string;
  cameraStatus: CameraStatus;
  /** Replaces the how-to text. */
  content: ReactNode;
  onPanelLayout(coveredInsets: Insets): void;
}

export function SetupControls({
  title,
  cameraStatus,
  content,
  onPanelLayout,
  ...optionProps
}: SetupControlsProps): ReactElement {
  const { controller } = optionProps;
  const frame = useScreenSize();
  const sidePanelStyle = { width: SIDE_PANEL_WIDTH + useSafeAreaInsets().right };
  const isLandscape = frame.width > frame.height;

  function handlePanelLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onPanelLayout(
      isLandscape ? { ...NO_INSETS, right: layout.width } : { ...NO_INSETS, bottom: layout.height },
    );
  }

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <SafeAreaView edges={isLandscape ? ['top', 'left'] : ['top', 'left', 'right']} style={styles.fill}>
        <SetupHeader title={title} controller={controller} />
        {cameraStatus.state === 'loading' && <CameraLoadingCard progress={cameraStatus.progress} />}
      </SafeAreaView>
      <View
        onLayout={handlePanelLayout}
        style={[styles.panel, isLandscape ? sidePanelStyle : styles.bottomPanel]}
      >
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <SafeAreaView
            edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
            style={styles.panelContent}
          >
            {content ?? <SetupHint controller={controller} />}
            {!content && <BestResultLine settings={controller.session.settings} />}
            <SetupOptions {...optionProps} />
          </SafeAreaView>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { backgroundColor: COLORS.card },
  bottomPanel: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, maxHeight: '48%' },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  panelContent: { gap: SPACING.sm, padding: SPACING.md },
});
