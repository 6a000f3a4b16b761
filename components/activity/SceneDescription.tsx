import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatClock } from '@/core/session/formatClock';
import { formatRankingUnit } from '@/lib/session/formatUnit';
import type { SessionController } from '@/lib/session/sessionController';

interface SceneDescriptionProps {
  controller: SessionController;
  children: ReactNode;
}

/** Gives the drawn scene an accessible name with its hint, total and timer. */
export function SceneDescription({ controller, children }: SceneDescriptionProps): ReactElement {
  const { phase, statusText, total, timerSec } = useStore(controller.snapshotStore);
  const unit = formatRankingUnit(controller.session.settings.activityId, total);
  const parts = phase === 'setup' ? [statusText] : [`${total} ${unit}`, formatClock(timerSec), statusText];
  return (
    <View
      accessible
      role="img"
      aria-label={parts.filter(Boolean).join(', ')}
      testID="scene"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
