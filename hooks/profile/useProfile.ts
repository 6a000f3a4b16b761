import { createContext, useContext } from 'react';

import type { Profile } from '@/core/schemas/profile';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns the signed-in user's profile. Screens that follow Onboarding always have one. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (profile === null) throw new Error('useProfile requires an AccountGate whose status is "ready"');
  return profile;
}
