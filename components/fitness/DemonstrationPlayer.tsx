import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PainterView } from '@/components/drawing/PainterView';
import { RADII } from '@/constants/theme';
import type { Demonstration } from '@/core/animation/demonstration';
import { useProfile } from '@/hooks/profile/useProfile';
import { DEMONSTRATION_BACKGROUND, drawDemonstration } from '@/overlays/demonstration/drawDemonstration';

const SIZE = { width: 320, height: 232 };
const FIGURE_RECT = { x: 20, y: 14, width: 280, height: 208 };

interface DemonstrationPlayerProps {
  demonstration: Demonstration;
  /** The accessible name. */
  label: string;
}

export function DemonstrationPlayer({ demonstration, label }: DemonstrationPlayerProps): ReactElement {
  const { avatar } = useProfile();
  // The screen stays mounted under a workout, which needs the whole frame budget.
  const isFocused = useIsFocused();
  return (
    <View accessible role="img" aria-label={label} style={styles.stage}>
      {isFocused && (
        <PainterView
          size={SIZE}
          draw={(painter) =>
            drawDemonstration(painter, demonstration, FIGURE_RECT, avatar, performance.now())
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    backgroundColor: DEMONSTRATION_BACKGROUND,
    borderRadius: RADII.card,
    height: SIZE.height,
    overflow: 'hidden',
  },
});
