import { secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { getPlanProgress } from '@/core/fitness/planSchedule';
import type { WorkoutEstimate } from '@/core/fitness/workoutSteps';
import type { Plan } from '@/core/schemas/plan';
import { formatClock } from '@/core/session/formatClock';
import { formatNumber } from '@/lib/format';

export function formatMoveDuration(durationSec: number): string {
  return durationSec < 2 * secondsInMinute
    ? t('common.seconds', { value: durationSec })
    : formatClock(durationSec);
}

export function formatCalories(calories: number): string {
  return t('common.kilocalories', { value: formatNumber(calories, calories < 10 ? 1 : 0) });
}

export function formatRoundedDuration(durationSec: number): string {
  if (durationSec < 2 * secondsInMinute) return formatMoveDuration(durationSec);
  return t('common.minutes', { value: Math.round(durationSec / secondsInMinute) });
}

/** Returns a summary such as "10 min · 88 kcal". */
export function formatEstimate({ durationSec, calories }: WorkoutEstimate): string {
  return `${formatRoundedDuration(durationSec)} · ${formatCalories(calories)}`;
}

export function formatPlanLength(plan: Plan): string {
  const { workoutCount } = getPlanProgress(plan, []);
  return `${t('plans.dayCount', { count: plan.days })} · ${t('plans.workoutCount', { count: workoutCount })}`;
}
