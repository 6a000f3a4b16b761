import { createSeededAvatar } from '@/core/avatar/createSeededAvatar';

/** Index 0 is the account holder. Any other index is a guest or rival, who follows from the session's seed. */
export function getAppearance({ appearance, session }, characterIndex) {
  if (characterIndex === 0) return appearance;
  return {
    avatar: createSeededAvatar(session.settings.seed + characterIndex, appearance.avatar),
    hasCrown: false,
  };
}
