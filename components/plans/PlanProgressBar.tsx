import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { getPlanProgress } from '@/core/fitness/planSchedule';
import type { EnrolledPlan } from '@/hooks/fitness/useCurrentPlan';
import { localizeText } from '@/lib/content/localizeText';

export function PlanProgressBar({
  enrolledPlan: { plan, enrollment },
}: {
  enrolledPlan: EnrolledPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { completedCount, workoutCount } = getPlanProgress(plan, enrollment.completedDays);
  const label = t('plans.progress', { completedCount, count: workoutCount });
  return (
    <>
      <ProgressBar label={label} progress={completedCount / workoutCount} color={COLORS.success} />
      <Text variant="caption">{`${localizeText(plan.name)} · ${label}`}</Text>
    </>
  );
}
