import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkoutFlow } from '@/components/fitness/WorkoutFlow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { isWorkoutFinished } from '@/core/fitness/workoutResult';
import type { Plan } from '@/core/schemas/plan';
import { useCurrentPlan } from '@/hooks/fitness/useCurrentPlan';
import { localizeText } from '@/lib/content/localizeText';
import type { DisplayedRoutine } from '@/lib/fitness/displayedRoutine';
import { completePlanDay } from '@/lib/fitness/enrollmentStore';

import { PlanProgressBar } from './PlanProgressBar';

interface PlanDayWorkoutProps {
  plan: Plan;
  dayNumber: number;
  routine: DisplayedRoutine;
}

/** A workout whose finish completes a day of `plan`. */
export function PlanDayWorkout({ plan, dayNumber, routine }: PlanDayWorkoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = useCurrentPlan();
  const enrolledPlan = current?.plan.id === plan.id ? current : null;
  const isDayCompleted = enrolledPlan?.enrollment.completedDays.includes(dayNumber);

  function renderDayResult(): ReactNode {
    if (!enrolledPlan) return null;
    if (!isDayCompleted) return <Notice tone="warning" message={t('plans.dayOpen', { number: dayNumber })} />;
    const isPlanCompleted = enrolledPlan.state === 'completed';
    return (
      <Card tint={isPlanCompleted ? TINTS.yellow : TINTS.green}>
        <Text variant="heading">
          {isPlanCompleted
            ? t('plans.completed', { name: localizeText(plan.name) })
            : t('plans.dayCompleted', { number: dayNumber })}
        </Text>
        <PlanProgressBar enrolledPlan={enrolledPlan} />
      </Card>
    );
  }

  return (
    <WorkoutFlow
      title={routine.name}
      sequence={routine}
      variant={routine.id}
      isPremium={plan.premium}
      onFinish={async (record) => {
        if (isWorkoutFinished(record)) await completePlanDay(plan, dayNumber, routine.id);
      }}
      primaryAction={
        isDayCompleted ? { label: t('common.done'), onPress: () => navigation.goBack() } : undefined
      }
      renderResultSection={renderDayResult}
    />
  );
}
