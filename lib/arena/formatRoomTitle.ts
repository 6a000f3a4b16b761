import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';

/** Returns, for example, "Rope · 60 s". */
export function formatRoomTitle({ activity, durationSec }) {
  return `${t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`)} · ${t('common.seconds', {
    value: durationSec,
  })}`;
}
