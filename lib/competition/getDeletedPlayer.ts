import { t } from 'i18next';

import { DEFAULT_AVATAR } from '@/core/schemas/profile';

/** Represents a deleted account in other players' results. */
export function getDeletedPlayer() {
  return { userId: '', nickname: t('pk.deletedPlayer'), avatar: DEFAULT_AVATAR, level: 1 };
}
