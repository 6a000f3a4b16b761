import { z } from 'zod';

import { contentIdSchema } from '@/core/content/contentId';

import { MAX_PLAN_DAY_COUNT } from './plan';

/** In ascending order of precedence in a merge. */
const ENROLLMENT_STATES = ['active', 'quit', 'completed'] as const;

export const enrollmentSchema = z.object({
  id: z.uuid(),
  planId: contentIdSchema,
  /** The local date of day 1. */
  startDate: z.iso.date(),
  /** Day numbers, from 1. */
  completedDays: z.array(z.int().min(1).max(MAX_PLAN_DAY_COUNT)).max(MAX_PLAN_DAY_COUNT),
  state: z.enum(ENROLLMENT_STATES),
  createdAt: z.iso.datetime(),
});

export type Enrollment = z.infer<typeof enrollmentSchema>;

/** Days merge by union. The plan and its dates never change, and an enrollment that has ended stays ended. */
export function mergeEnrollments(stored: Enrollment, incoming: Enrollment): Enrollment {
  const days = new Set([...stored.completedDays, ...incoming.completedDays]);
  const stateIndex = Math.max(
    ENROLLMENT_STATES.indexOf(stored.state),
    ENROLLMENT_STATES.indexOf(incoming.state),
  );
  return {
    ...stored,
    completedDays: [...days].sort((first, second) => first - second),
    state: ENROLLMENT_STATES[stateIndex],
  };
}
