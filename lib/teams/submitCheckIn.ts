import { getCalendars } from 'expo-localization';

import { ApiError, isApiError } from '@/core/api/errors';
import { callEndpoint } from '@/lib/api/callEndpoint';
import { limitRequestDuration } from '@/lib/api/limitRequestDuration';
import { flushUploads } from '@/lib/sync/flushUploads';

/** Syncs first, because the session that the server requires may exist only on this device. */
export async function submitCheckIn(teamId: string): Promise<void> {
  const isSynced = await limitRequestDuration(flushUploads());
  try {
    await callEndpoint('checkInToTeam', { teamId, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
  } catch (error) {
    if (isSynced || !isApiError(error, 'session-required')) throw error;
    throw new ApiError('needs-connection', 'The upload before the check-in failed.', { cause: error });
  }
}
