import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import { applyOpacity, COLORS, SPACING } from '@/constants/theme';
import { MIN_SHOWN_CONTROL_PROGRESS } from '@/core/session/controlGesture';
import type { SessionController } from '@/lib/session/sessionController';

import { ControlPoseRing } from './ControlPoseRing';

interface HeldPoseActionProps {
  controller: SessionController;
  action: Action;
}

/** Runs `action` when the control pose has been held, and covers Result with its progress meanwhile. */
export function HeldPoseAction({ controller, action }: HeldPoseActionProps): ReactElement | null {
  const progress = useStore(controller.snapshotStore, (snapshot) => snapshot.againProgress);
  const runAction = useEffectEvent(() => action.onPress());
  useEffect(() => {
    if (progress === 1) runAction();
  }, [progress]);

  if (progress < MIN_SHOWN_CONTROL_PROGRESS) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <ControlPoseRing size={240} progress={progress} />
      <Text variant="hero" align="center">
        {action.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    backgroundColor: applyOpacity(COLORS.background, 0.94),
    gap: SPACING.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
