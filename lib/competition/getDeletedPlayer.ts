import { t } from 'i18next';

import type { PublicPlayer } from '@/core/competition/publicPlayer';
import { DEFAULT_AVATAR } from '@/core/schemas/profile';

/** Represents a deleted account in other players' results. */
export function getDeletedPlayer(): PublicPlayer {
  return { userId: '', nickname: t('pk.deletedPlayer'), avatar: DEFAULT_AVATAR, level: 1 };
}
