import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { type AccountMarker, getAccountMarkers } from './accountMarkers';
import { CLEANUP_STEPS } from './cleanupSteps';
import { ignoreMissingUser } from './ignoreMissingUser';

/** Outlasts a custom token (one hour) that is exchanged at its end for an ID token (one hour). */
export const MARKER_RETENTION_MS = 3 * millisecondsInHour;
export const PURGE_RETRY_DELAY_MS = millisecondsInMinute;
const PAGE_SIZE = 20;

/**
 * The first pass takes the user off shared pages promptly. The pass after `MARKER_RETENTION_MS`
 * removes what calls in flight wrote since, and then the marker.
 */
async function purgeAccount(
  context: ServerContext,
  marker: QueryDocumentSnapshot<AccountMarker>,
): Promise<void> {
  const hadAuthUser = (await ignoreMissingUser(context.auth.deleteUser(marker.id))) !== null;
  // An Auth user that outlived the request could refresh its tokens until now.
  const deletedAtMs = hadAuthUser ? context.getNowMs() : (marker.data().deletedAtMs ?? 0);
  if (hadAuthUser) await marker.ref.update({ deletedAtMs });

  for (const runStep of CLEANUP_STEPS) await runStep({ ...context, userId: marker.id });

  const finalPurgeAtMs = deletedAtMs + MARKER_RETENTION_MS;
  if (context.getNowMs() >= finalPurgeAtMs) await marker.ref.delete();
  else await marker.ref.update({ nextPurgeAtMs: finalPurgeAtMs });
}

/** Purges every account that is due. One that fails is postponed, so it never blocks the others. */
export async function purgeDeletedAccounts(context: ServerContext): Promise<void> {
  const dueMarkers = getAccountMarkers(context.firestore)
    .where('nextPurgeAtMs', '<=', context.getNowMs())
    .limit(PAGE_SIZE);
  const errors: unknown[] = [];

  for (let page = await dueMarkers.get(); !page.empty; page = await dueMarkers.get()) {
    for (const marker of page.docs) {
      try {
        await purgeAccount(context, marker);
      } catch (error) {
        errors.push(error);
        await marker.ref.update({ nextPurgeAtMs: context.getNowMs() + PURGE_RETRY_DELAY_MS });
      }
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Failed to purge ${errors.length} account(s); first: ${errors[0]}`);
  }
}
