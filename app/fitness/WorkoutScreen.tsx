import type { ReactElement } from 'react';

import { RoutineLoader } from '@/components/fitness/RoutineLoader';
import { WorkoutFlow } from '@/components/fitness/WorkoutFlow';
import { PlanDayWorkout } from '@/components/plans/PlanDayWorkout';
import { useContent } from '@/hooks/data/useContent';
import type { ScreenProps } from '@/types/navigation';

/** With `planId` and `day`, the workout counts for that day of the plan. */
export function WorkoutScreen({
  route,
}: ScreenProps<{ routineId: string; planId?: string; day?: string }>): ReactElement {
  const { routineId, planId, day } = route.params;
  const plan = useContent('plans').find(({ id }) => id === planId);
  return (
    <RoutineLoader key={routineId} routineId={routineId}>
      {(routine) =>
        plan ? (
          <PlanDayWorkout plan={plan} dayNumber={Number(day)} routine={routine} />
        ) : (
          <WorkoutFlow title={routine.name} sequence={routine} variant={routine.id} />
        )
      }
    </RoutineLoader>
  );
}
