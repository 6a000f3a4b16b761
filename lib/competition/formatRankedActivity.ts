import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { getDefaultMode } from '@/core/session/createSettings';
import { formatMode } from '@/lib/session/formatSession';

/** Returns the activity's name with its standard mode, such as "Rope · 60 s". */
export function formatRankedActivity(activity: ActivityId): string {
  const title = t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`);
  return [title, formatMode({ activity, ...getDefaultMode(activity) })].filter(Boolean).join(' · ');
}
