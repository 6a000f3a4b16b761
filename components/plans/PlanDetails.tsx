import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_TINTS } from '@/components/fitness/categories';
import { LockedScreen } from '@/components/fitness/LockedScreen';
import { MoveThumbnail } from '@/components/fitness/MoveThumbnail';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { createPreviewSchedule, findPendingDay } from '@/core/fitness/planSchedule';
import type { Plan } from '@/core/schemas/plan';
import { useContent } from '@/hooks/data/useContent';
import { useEnrollmentActions } from '@/hooks/fitness/useEnrollmentActions';
import type { EnrolledPlan } from '@/hooks/fitness/useCurrentPlan';
import { usePlanDayStart } from '@/hooks/fitness/usePlanDayStart';
import { useMembership } from '@/hooks/membership/useMembership';
import { useToday } from '@/hooks/time/useToday';
import { localizeText } from '@/lib/content/localizeText';
import { formatPlanLength } from '@/lib/fitness/formatWorkout';

import { PlanProgressBar } from './PlanProgressBar';
import { PlanSchedule } from './PlanSchedule';

interface PlanDetailsProps {
  plan: Plan;
  /** The user's active or completed enrollment in `plan`. */
  enrolledPlan: EnrolledPlan | null;
}

export function PlanDetails({ plan, enrolledPlan }: PlanDetailsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const startDay = usePlanDayStart(plan);
  const { isSaving, requestJoin, requestQuit } = useEnrollmentActions(plan);
  const coverMove = useContent('moves').find(({ id }) => id === plan.coverMoveId);
  const isLocked = !useMembership().isActive && plan.premium;
  const isActive = enrolledPlan?.state === 'active';
  const name = localizeText(plan.name);
  if (isLocked && !enrolledPlan) return <LockedScreen title={name} />;

  function renderMainAction(): ReactNode {
    if (!isActive)
      return (
        <Button
          label={t(enrolledPlan ? 'plans.joinAgain' : 'plans.join')}
          isLoading={isSaving}
          onPress={requestJoin}
        />
      );
    const day = findPendingDay(enrolledPlan.schedule);
    return (
      day && (
        <Button
          icon={isLocked ? 'lock-closed' : 'play'}
          label={t(`plans.start.${day.status}`, { number: day.dayNumber })}
          onPress={() => startDay(day)}
        />
      )
    );
  }

  return (
    <Screen title={name} subtitle={t(`plans.levels.${plan.level}`)} footer={renderMainAction()}>
      <Card tint={CATEGORY_TINTS[plan.category]}>
        <ListRow
          leading={<MoveThumbnail move={coverMove} size={84} />}
          title={formatPlanLength(plan)}
          subtitle={localizeText(plan.description)}
        />
        {enrolledPlan && <PlanProgressBar enrolledPlan={enrolledPlan} />}
      </Card>
      {isActive && isLocked && <Notice tone="warning" message={t('plans.expired')} />}
      {enrolledPlan?.state === 'completed' && (
        <Notice tone="success" message={t('plans.completed', { name })} />
      )}
      <PlanSchedule plan={plan} schedule={enrolledPlan?.schedule ?? createPreviewSchedule(plan, today)} />
      {isActive && (
        <Button variant="danger" label={t('plans.quit')} disabled={isSaving} onPress={requestQuit} />
      )}
    </Screen>
  );
}
