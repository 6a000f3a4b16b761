import { useTranslation } from 'react-i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { isVariantOfMove } from '@/core/fitness/moveVariant';
import type { ResultCategory } from '@/core/history/sessionSummary';
import { useContent } from '@/hooks/data/useContent';
import { useRecord } from '@/hooks/data/useRecords';
import { localizeText } from '@/lib/content/localizeText';

/** Names a workout after its routine or move while that exists, and any other session after its activity. */
export function useSessionTitle(session: ResultCategory | null | undefined): string {
  const { t } = useTranslation();
  const publishedRoutines = useContent('routines');
  const moves = useContent('moves');
  const ownRoutine = useRecord('routine', (session?.activity === 'workout' && session.variant) || '');
  if (!session) return t('history.detailTitle');
  const { activity, variant } = session;
  const activityTitle = t(`${ACTIVITY_DEFINITIONS[activity].textKey}.title`);
  if (activity !== 'workout') return activityTitle;
  const content =
    publishedRoutines.find(({ id }) => id === variant) ??
    moves.find(({ id }) => isVariantOfMove(variant, id));
  if (content) return localizeText(content.name);
  return ownRoutine.data?.name ?? activityTitle;
}
