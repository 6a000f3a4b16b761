import { t } from 'i18next';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { hasComparableResult, type SessionSummary } from '@/core/history/sessionSummary';
import { formatNumber } from '@/lib/format';
import { formatRankingUnit } from '@/lib/session/formatUnit';

/** Returns a session's count or score, or its calories when neither describes it. */
export function formatMainFigure(
  session: Pick<SessionSummary, 'activity' | 'count' | 'score' | 'calories'>,
): { value: string; unit: string } {
  if (!hasComparableResult(session))
    return { value: formatNumber(session.calories, 1), unit: t('health.metricUnits.calories') };
  const value = session[ACTIVITY_DEFINITIONS[session.activity].rankingField];
  return { value: formatNumber(value), unit: formatRankingUnit(session.activity, value) };
}
