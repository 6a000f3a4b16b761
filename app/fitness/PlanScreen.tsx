import type { ReactElement } from 'react';

import { MissingContentScreen } from '@/components/fitness/MissingContentScreen';
import { PlanDetails } from '@/components/plans/PlanDetails';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useContent } from '@/hooks/data/useContent';
import { useCurrentPlan } from '@/hooks/fitness/useCurrentPlan';
import type { ScreenProps } from '@/types/navigation';

export function PlanScreen({ route }: ScreenProps<{ planId: string }>): ReactElement {
  const plan = useContent('plans').find(({ id }) => id === route.params.planId);
  const current = useCurrentPlan();
  if (!plan) return <MissingContentScreen textKey="plans" />;
  if (current !== undefined)
    return <PlanDetails plan={plan} enrolledPlan={current?.plan.id === plan.id ? current : null} />;
  return (
    <Screen title="">
      <LoadingState />
    </Screen>
  );
}
