import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { TeamTask } from '@/core/teams/teamTask';
import { localizeText } from '@/lib/content/localizeText';

export function getActivityTitle(activity: ActivityId): string {
  return t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`);
}

/** Names what the activity counts, such as jumps or steps. */
export function getCountLabel(activity: ActivityId): string {
  const { textKey } = ACTIVITY_DEFINITIONS[activity];
  return t([`${textKey}.countLabel`, `${textKey}.unit`]).toLowerCase();
}

export function getTaskTitle({ name, activity }: TeamTask): string {
  return name ? localizeText(name) : getActivityTitle(activity);
}
