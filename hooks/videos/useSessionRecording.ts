import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAppearance } from '@/hooks/activity/useAppearance';
import { recordSession } from '@/lib/recording/recordSession';
import type { LoadedActivity } from '@/lib/session/loadActivity';
import type { SessionController } from '@/lib/session/sessionController';
import { setupOptionsStore } from '@/lib/session/setupOptions';
import { translateMessage } from '@/lib/session/translateMessage';

/** Records `controller`'s session if Setup's toggle is on. */
export function useSessionRecording(
  { poseSource, overlay }: LoadedActivity,
  controller: SessionController,
): void {
  const appearance = useAppearance();
  const isEnabled = useStore(setupOptionsStore, (options) => options.isRecordingEnabled);
  const getScene = useEffectEvent(() => ({
    session: controller.session,
    overlay,
    appearance,
    translate: translateMessage,
  }));

  useEffect(() => {
    if (isEnabled) return recordSession(controller, poseSource.startRecording, () => getScene());
  }, [controller, poseSource, isEnabled]);
}
