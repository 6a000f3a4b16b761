import { randomUUID } from 'node:crypto';

import type { SessionRecord } from '@/core/schemas/session';
import { createSampleSession } from '@/dev/database/sampleRecords';
import type { UserContext } from '@/functions/context';
import { uploadChanges } from '@/functions/sync/uploadChanges';

/** Uploads one batch of sample sessions, which start at the server's time unless they say otherwise. */
export async function storeSampleSessions(
  context: UserContext,
  overrides: Partial<SessionRecord>[],
): Promise<SessionRecord[]> {
  const sentAt = new Date(context.getNowMs()).toISOString();
  const sessions = overrides.map((fields) => createSampleSession({ startedAt: sentAt, ...fields }));
  const changes = sessions.map((data) => ({ type: 'session', id: data.id, revision: 1, data }));
  const { results } = await uploadChanges(context, {
    ownerId: context.userId,
    deviceId: randomUUID(),
    sentAt,
    changes,
  });
  if (results.some(({ status }) => status !== 'applied')) {
    throw new Error(`uploadChanges returned ${JSON.stringify(results)}`);
  }
  return sessions;
}
