import { ApiError } from '@/core/api/errors';
import { hasPremiumMove } from '@/core/fitness/routineProperties';

import { readContent } from '../content/readContent';
import { requireMembership } from '../membership/requireMembership';
import type { RecordGuard } from './recordGuards';

/** Only a member adds a premium move. A former member keeps, and can rearrange, those already stored. */
export const checkRoutineAccess: RecordGuard<'routine'> = async (context, incoming, stored) => {
  if (hasPremiumMove(incoming, await readContent(context, 'moves'), stored)) await requireMembership(context);
};

/** Only a member joins or advances a premium plan. Anyone can quit one. */
export const checkEnrollmentAccess: RecordGuard<'enrollment'> = async (context, incoming, stored) => {
  // A merge keeps the stored plan, so that is the one to check.
  const { planId } = stored ?? incoming;
  const plan = (await readContent(context, 'plans')).find(({ id }) => id === planId);
  if (!plan && !stored) throw new ApiError('not-found', `No plan has the id ${planId}.`);
  const hasNewDay = incoming.completedDays.some((dayNumber) => !stored?.completedDays.includes(dayNumber));
  const hasNewState = incoming.state !== 'quit' && incoming.state !== stored?.state;
  if (plan?.premium && (hasNewDay || hasNewState)) await requireMembership(context);
};
