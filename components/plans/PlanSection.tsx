import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingCard } from '@/components/fitness/TrainingCard';
import { PremiumLock } from '@/components/membership/PremiumLock';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pill } from '@/components/ui/Pill';
import { getEnrollmentState } from '@/core/fitness/planSchedule';
import type { Plan } from '@/core/schemas/plan';
import { useContent } from '@/hooks/data/useContent';
import { useRecords } from '@/hooks/data/useRecords';
import { useCurrentPlan } from '@/hooks/fitness/useCurrentPlan';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import { localizeText } from '@/lib/content/localizeText';
import { formatPlanLength } from '@/lib/fitness/formatWorkout';

import { TodayWorkoutCard } from './TodayWorkoutCard';

export function PlanSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  const plans = useContent('plans');
  const catalogMoves = useContent('moves');
  const current = useCurrentPlan();
  const enrollments = useRecords('enrollment').data ?? [];
  const currentPlanId = current?.plan.id;

  function renderBadge(plan: Plan): ReactNode {
    if (plan.id === currentPlanId && current?.state === 'active')
      return <Pill size="small" tone="info" label={t('plans.states.active')} />;
    const isCompleted = enrollments.some(
      (enrollment) => enrollment.planId === plan.id && getEnrollmentState(plan, enrollment) === 'completed',
    );
    if (isCompleted)
      return <Pill size="small" tone="success" icon="checkmark" label={t('plans.states.completed')} />;
    return plan.premium && <PremiumLock />;
  }

  if (plans.length === 0)
    return <EmptyState icon="calendar" title={t('plans.emptyTitle')} message={t('plans.emptyMessage')} />;
  return (
    <>
      <TodayWorkoutCard />
      {plans.map((plan) => (
        <TrainingCard
          key={plan.id}
          testID={`plan-${plan.id}`}
          overline={`${t(`fitness.categories.${plan.category}`)} · ${t(`plans.levels.${plan.level}`)}`}
          title={localizeText(plan.name)}
          summary={formatPlanLength(plan)}
          category={plan.category}
          coverMove={catalogMoves.find(({ id }) => id === plan.coverMoveId)}
          badge={renderBadge(plan)}
          // A former member can still open their plan, to see its progress or quit it.
          onPress={() =>
            runGatedAction(
              () => navigation.navigate('Plan', { planId: plan.id }),
              plan.premium && plan.id !== currentPlanId,
            )
          }
        />
      ))}
    </>
  );
}
