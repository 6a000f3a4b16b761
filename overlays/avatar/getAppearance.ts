import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';

import type { Appearance, Scene } from '../types';

/** Index 0 is the account holder. Any other index is a guest or rival, who follows from the session's seed. */
export function getAppearance({ appearance, session }: Scene, characterIndex: number): Appearance {
  if (characterIndex === 0) return appearance;
  return {
    avatar: createSeededAvatar(session.settings.seed + characterIndex, appearance.avatar),
    hasCrown: false,
  };
}
