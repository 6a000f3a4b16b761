import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { UnitSystem } from '@/core/units/units';

export const LANGUAGE_PREFERENCES = ['system', 'en', 'zh-CN'] as const;
export const AUDIO_OFFSET_RANGE_MS = { minimum: 0, maximum: 500 } as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

export interface Reminder {
  isEnabled: boolean;
  hour: number;
  minute: number;
}

/** Settings of this device. They are shared by its accounts and are not synced. */
export interface Preferences {
  units: UnitSystem;
  language: LanguagePreference;
  isVoiceEnabled: boolean;
  isSoundEnabled: boolean;
  /** The output latency of the speaker: sound is heard this long after it is played. */
  audioOffsetMs: number;
  reminder: Reminder;
}

const DEFAULT_PREFERENCES: Preferences = {
  units: 'metric',
  language: 'system',
  isVoiceEnabled: true,
  isSoundEnabled: true,
  audioOffsetMs: 0,
  reminder: { isEnabled: false, hour: 18, minute: 0 },
};

export const preferencesStore = createStore<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) }),
);

export function getPreferences(): Preferences {
  return preferencesStore.getState();
}

export function updatePreferences(changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
}
