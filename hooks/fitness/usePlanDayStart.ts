import { useNavigation } from '@react-navigation/native';

import type { PlanDay } from '@/core/fitness/planSchedule';
import type { Plan } from '@/core/schemas/plan';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';

export function usePlanDayStart(plan: Plan): (day: PlanDay) => void {
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  return ({ routineId, dayNumber }) => {
    if (routineId === null) return;
    runGatedAction(
      () => navigation.navigate('Workout', { routineId, planId: plan.id, day: String(dayNumber) }),
      plan.premium,
    );
  };
}
