import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { SessionRecord } from '@/core/schemas/session';
import { createSettings } from '@/core/session/createSettings';
import type { Session, SessionSettings } from '@/core/session/types';
import { useProfile } from '@/hooks/profile/useProfile';
import { getPreferences } from '@/lib/preferences';
import type { LoadedActivity } from '@/lib/session/loadActivity';
import {
  createSessionController,
  getConnectedController,
  type SessionController,
} from '@/lib/session/sessionController';
import { getSetupChoices, updateSetupChoices, type SetupChoices } from '@/lib/session/setupOptions';

/** Time to walk back from the phone after touching an option. */
export const START_HOLD_DURATION_MS = 3000;

export interface SessionOptions {
  /** Settings that the user cannot change; Setup hides their options. */
  fixedSettings?: Partial<SessionSettings>;
  /** Stores the activity's own records before Result appears. It can be retried, so it is idempotent. */
  onFinish?(record: SessionRecord, session: Session): Promise<void>;
}

interface ControlledSession {
  controller: SessionController;
  /** Returns to Setup with a new session. */
  restartSession(): void;
  changeChoices(changes: SetupChoices): void;
}

/** `options` are read whenever a new session is created, and never change a session in progress. */
export function useSessionController(activity: LoadedActivity, options: SessionOptions): ControlledSession {
  const { heightCm, weightKg } = useProfile();
  const isFocused = useIsFocused();
  const { activityId, rules, poseSource } = activity;

  function createController(): SessionController {
    const settings = createSettings(activityId, {
      ...getSetupChoices(activityId),
      seed: Math.floor(Math.random() * 2 ** 31),
      heightCm,
      weightKg,
      audioOffsetMs: getPreferences().audioOffsetMs,
      unitSystem: getPreferences().units,
      ...options.fixedSettings,
    });
    const nextController = createSessionController(settings, rules, options.onFinish);
    nextController.session.cameraAspectRatio = getConnectedController()?.session.cameraAspectRatio ?? null;
    return nextController;
  }

  const [controller, setController] = useState(createController);
  useEffect(() => controller.connect(), [controller]);
  // A link or a notification can open another screen over this one, and screens of one activity share `poseSource`.
  useEffect(() => {
    if (isFocused) return poseSource.subscribeToFrames(controller.processFrame);
    controller.dispatchInput({ type: 'pause', reason: 'background' });
  }, [controller, poseSource, isFocused]);

  return {
    controller,
    restartSession: () => setController(createController()),
    changeChoices(changes) {
      updateSetupChoices(activityId, changes);
      const nextController = createController();
      nextController.dispatchInput({ type: 'holdStart', durationMs: START_HOLD_DURATION_MS });
      setController(nextController);
    },
  };
}
