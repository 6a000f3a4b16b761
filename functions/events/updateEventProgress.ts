import { getAdmittedCount } from '@/core/competition/getAdmittedCount';

import type { SessionEffect } from '../sync/sessionEffects';
import { prepareEventUpdate } from './prepareEventUpdate';
import { readScheduledEvents } from './readScheduledEvents';

/** Keeps each event's total and awards its medals. A deleted session lowers the total, never the medal. */
export const updateEventProgress: SessionEffect = async (context, changes) => {
  const sessions = [...changes.addedSessions, ...changes.deletedSessions];
  const affectedEvents = (await readScheduledEvents(context)).filter((event) =>
    sessions.some((session) => getAdmittedCount(session, event) > 0),
  );
  const writes = await Promise.all(
    affectedEvents.map((event) => prepareEventUpdate(context, event, changes)),
  );
  return () => writes.flat().forEach((applyWrite) => applyWrite());
};
