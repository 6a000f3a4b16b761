import { ApiError } from '@/core/api/errors';
import { getEventPhase } from '@/core/events/scheduledEvent';

import type { Handler } from '../context';
import { requireMembership } from '../membership/requireMembership';
import { runRecordTransaction } from '../sync/recordTransaction';
import { prepareEventUpdate } from './prepareEventUpdate';
import { readScheduledEvents } from './readScheduledEvents';

/** Applies what changed without a new session: a purchase, or an event that was published late or edited. */
export const refreshEventProgress: Handler<'refreshEventProgress'> = async (context, { eventId }) => {
  const event = (await readScheduledEvents(context)).find(({ id }) => id === eventId);
  if (!event) throw new ApiError('not-found', `No event has the id ${eventId}.`);
  if (event.premium) await requireMembership(context);
  if (getEventPhase(event, context.getNowMs()) !== 'current') return { hasChanges: false };

  return runRecordTransaction(context, async (recordContext) => {
    const writes = await prepareEventUpdate(recordContext, event, { addedSessions: [], deletedSessions: [] });
    writes.forEach((applyWrite) => applyWrite());
    return { hasChanges: writes.length > 0 };
  });
};
