import { randomUUID } from 'node:crypto';

import type { CallableFunction } from 'firebase-functions/https';
import { expect, test, vi } from 'vitest';

import { ENDPOINT_NAMES } from '@/core/api/endpoints';
import { handleFakeStoreRequest } from '@/dev/billing/fakeStore';
import { DEV_PROJECT_ID } from '@/dev/firebaseSettings';
import { getAdminFirestore } from '@/dev/getAdminFirestore';

import { functions } from '../index';
import { SCHEDULED_JOBS } from '../scheduledJobs';
import { readEntitlement } from './readEntitlement';

test('the production entry deploys only endpoints and scheduled jobs', () => {
  expect(Object.keys(functions)).toEqual([...ENDPOINT_NAMES, ...Object.keys(SCHEDULED_JOBS)]);
});

test('the production entry refuses a receipt of the fake store', async () => {
  vi.stubEnv('GCLOUD_PROJECT', DEV_PROJECT_ID);
  vi.stubEnv('OPERATOR_TIME_ZONE', 'UTC');
  const firestore = getAdminFirestore();
  const userId = randomUUID();
  const subscription = await handleFakeStoreRequest(
    firestore,
    { action: 'purchase', period: 'year', storeAccountId: userId },
    Date.now(),
  );
  const request = {
    data: { ownerId: userId, receipt: subscription!.receipt },
    auth: { uid: userId, token: {} },
    rawRequest: { get: () => undefined },
  };

  const submitReceipt = functions.submitReceipt as CallableFunction<unknown, Promise<unknown>>;
  await expect(submitReceipt.run(request as never)).rejects.toMatchObject({
    details: { code: 'billing-unavailable' },
  });
  expect(await readEntitlement({ firestore, userId })).toBeNull();
});
