import type { DocumentReference } from 'firebase-admin/firestore';

import { ApiError } from '@/core/api/errors';

import type { ServerContext } from './context';

/** At most `maxCount` requests within any `durationSec`. */
export interface RateWindow {
  maxCount: number;
  durationSec: number;
}

export interface RateLimit {
  /** A document id. It outlives account deletion by up to the longest window, so it must hold no personal data. */
  key: string;
  windows: RateWindow[];
}

interface RequestLog {
  /** Newest first. */
  requestTimesMs: number[];
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

function getWaitMs(requestTimesMs: number[], windows: RateWindow[], nowMs: number): number {
  return Math.max(
    ...windows.map(
      ({ maxCount, durationSec }) => (requestTimesMs[maxCount - 1] ?? -Infinity) + durationSec * 1000 - nowMs,
    ),
  );
}

/**
 * Counts one request against all of `limits`, or throws `rate-limited` and counts nothing.
 * Returns the function that releases the reservation.
 */
export async function reserveRequest(
  { firestore, getNowMs }: ServerContext,
  limits: RateLimit[],
): Promise<() => Promise<void>> {
  const nowMs = getNowMs();
  const references = limits.map(
    ({ key }) => firestore.collection('rateLimits').doc(key) as DocumentReference<RequestLog>,
  );

  const updateLogs = (updateTimes: (requestTimesMs: number[][]) => number[][]): Promise<void> =>
    firestore.runTransaction(async (transaction) => {
      const logs = await transaction.getAll(...references);
      updateTimes(logs.map((log) => log.data()?.requestTimesMs ?? [])).forEach((timesMs, index) => {
        const retentionMs = Math.max(...limits[index].windows.map(({ durationSec }) => durationSec)) * 1000;
        const requestTimesMs = timesMs.filter((timeMs) => timeMs + retentionMs > nowMs);
        if (requestTimesMs.length === 0) transaction.delete(references[index]);
        else
          transaction.set(references[index], {
            requestTimesMs,
            deleteAt: new Date(requestTimesMs[0] + retentionMs),
          });
      });
    });

  await updateLogs((logs) => {
    const waitMs = Math.max(
      ...logs.map((timesMs, index) => getWaitMs(timesMs, limits[index].windows, nowMs)),
    );
    const retryAfterSec = Math.ceil(waitMs / 1000);
    if (waitMs > 0) throw new ApiError('rate-limited', `Retry after ${retryAfterSec} s.`, { retryAfterSec });
    return logs.map((timesMs) => [nowMs, ...timesMs]);
  });
  return () =>
    updateLogs((logs) =>
      logs.map((timesMs) => timesMs.filter((_, index) => index !== timesMs.indexOf(nowMs))),
    );
}
