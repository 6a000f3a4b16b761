import { useStore } from 'zustand';

import { preferencesStore, type Preferences } from '@/lib/preferences';

export function usePreferences(): Preferences {
  return useStore(preferencesStore);
}
