import { createSchedule, getEnrollmentState, type PlanDay } from '@/core/fitness/planSchedule';
import type { Enrollment } from '@/core/schemas/enrollment';
import type { Plan } from '@/core/schemas/plan';
import { useContent } from '@/hooks/data/useContent';
import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useToday } from '@/hooks/time/useToday';
import { readLatestEnrollment } from '@/lib/fitness/enrollmentStore';

export interface EnrolledPlan {
  plan: Plan;
  enrollment: Enrollment;
  state: Enrollment['state'];
  schedule: PlanDay[];
}

/** Returns the plan that was joined last; null when there is none or it was quit, and undefined while loading. */
export function useCurrentPlan(): EnrolledPlan | null | undefined {
  const today = useToday();
  const { data: enrollment, isPending } = useLocalQuery(['latestEnrollment'], readLatestEnrollment);
  const plan = useContent('plans').find(({ id }) => id === enrollment?.planId);
  if (isPending) return undefined;
  if (!enrollment || !plan || enrollment.state === 'quit') return null;
  return {
    plan,
    enrollment,
    state: getEnrollmentState(plan, enrollment),
    schedule: createSchedule(plan, enrollment, today),
  };
}
