import { Suspense, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, LAYOUT, RADII, SPACING } from '@/constants/theme';

import { DEV_PANELS } from './devPanels';

export function DevToolbar({ children }: { children: ReactNode }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [panelIndex, setPanelIndex] = useState(0);
  const { Panel } = DEV_PANELS[panelIndex];

  return (
    <View style={styles.root}>
      {children}
      <Touchable
        aria-label="Developer tools"
        testID="dev-toolbar-handle"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Touchable>
      <Sheet isVisible={isOpen} title="Developer tools" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Panel" style={styles.panels}>
          {DEV_PANELS.map(({ title }, index) => (
            <Chip
              key={title}
              label={title}
              isSelected={index === panelIndex}
              onPress={() => setPanelIndex(index)}
            />
          ))}
        </View>
        <Suspense fallback={<LoadingState />}>
          <Panel onClose={() => setIsOpen(false)} />
        </Suspense>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // The handle stays inside the gutter, where it covers no control.
  handle: {
    alignItems: 'center',
    height: 72,
    justifyContent: 'center',
    position: 'absolute',
    right: 0,
    top: '38%',
    width: LAYOUT.gutter,
  },
  grip: {
    backgroundColor: COLORS.secondPlayer,
    borderRadius: RADII.pill,
    height: 44,
    opacity: 0.6,
    width: 5,
  },
  panels: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
