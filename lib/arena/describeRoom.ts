import { t } from 'i18next';

import type { RoomSummary } from '@/core/arena/room';

/** Returns, for example, "3/8 players · Team only · Host: Mia". */
export function describeRoom({
  state,
  playerCount,
  maxPlayers,
  visibility,
  hostNickname,
}: RoomSummary): string {
  return [
    state === 'running' ? t('arena.underWay') : t('arena.playerCount', { playerCount, maxPlayers }),
    visibility !== 'public' && t(`arena.visibilities.${visibility}`),
    hostNickname !== null && t('arena.hostedBy', { nickname: hostNickname }),
  ]
    .filter(Boolean)
    .join(' · ');
}
