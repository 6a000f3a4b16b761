import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import type { TeamTask } from '@/core/teams/teamTask';
import { localizeText } from '@/lib/content/localizeText';

export function getActivityTitle(activity: ActivityId): string {
  return t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`);
}

export function getTaskTitle({ name, activity }: TeamTask): string {
  return name ? localizeText(name) : getActivityTitle(activity);
}
