import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { RecordOf, RecordType } from '@/core/sync/recordTypes';
import { callOverHttp } from '@/dev/testing/httpClient';

import type { TestAccount } from './accounts';

/** Uploads at most 100 records as another device of `account` would. */
export async function uploadRecords<Type extends RecordType>(
  account: TestAccount,
  type: Type,
  records: RecordOf<Type>[],
): Promise<void> {
  const { stsTokenManager } = JSON.parse(account.serializedUser) as {
    stsTokenManager: { accessToken: string };
  };
  const input = {
    ownerId: account.uid,
    deviceId: randomUUID(),
    sentAt: new Date().toISOString(),
    changes: records.map((data) => ({ type, id: data.id, revision: 1, data })),
  };
  expect(await callOverHttp('uploadChanges', input, stsTokenManager.accessToken)).toMatchObject({
    results: records.map(() => ({ status: 'applied' })),
  });
}
