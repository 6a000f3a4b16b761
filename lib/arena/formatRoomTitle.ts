import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { Room } from '@/core/arena/room';

/** Returns, for example, "Rope · 60 s". */
export function formatRoomTitle({ activity, durationSec }: Pick<Room, 'activity' | 'durationSec'>): string {
  return `${t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`)} · ${t('common.seconds', {
    value: durationSec,
  })}`;
}
