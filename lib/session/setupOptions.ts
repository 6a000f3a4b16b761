import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ActivityId } from '@/core/activities/ids';
import type { SessionSettings } from '@/core/session/types';
import type { CameraFacing } from '@/lib/camera/types';

export type SetupChoices = Partial<Pick<SessionSettings, 'mode' | 'target' | 'variant' | 'playerMode'>>;

interface SetupOptions {
  facing: CameraFacing;
  isRecordingEnabled: boolean;
  choices: Partial<Record<ActivityId, SetupChoices>>;
}

/** What the user last chose in Setup on this device. */
export const setupOptionsStore = createStore<SetupOptions>()(
  persist((): SetupOptions => ({ facing: 'front', isRecordingEnabled: false, choices: {} }), {
    name: 'setupOptions',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getSetupChoices(activityId: ActivityId): SetupChoices {
  return setupOptionsStore.getState().choices[activityId] ?? {};
}

export function updateSetupChoices(activityId: ActivityId, changes: SetupChoices): void {
  setupOptionsStore.setState(({ choices }) => ({
    choices: { ...choices, [activityId]: { ...choices[activityId], ...changes } },
  }));
}

export async function disableRecording(): Promise<void> {
  await setupOptionsStore.persist.rehydrate();
  setupOptionsStore.setState({ isRecordingEnabled: false });
}

export function toggleCameraFacing(): void {
  setupOptionsStore.setState(({ facing }) => ({ facing: facing === 'front' ? 'back' : 'front' }));
}
