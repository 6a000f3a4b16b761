import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { formatRelativeDate, formatTime } from '@/lib/format';

import type { Video } from './types';

export function describeVideo({ activity, startedAt }: Video): { title: string; subtitle: string } {
  return {
    title: t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`),
    subtitle: `${formatRelativeDate(startedAt)} · ${formatTime(startedAt)}`,
  };
}
