import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFakeReceiptVerifier, handleFakeStoreRequest } from '@/dev/billing/fakeStore';
import type { FakeStoreCommand } from '@/dev/billing/fakeStoreProtocol';
import type { TestServer, TestUser } from '@/dev/testing/createInProcessServer';
import { createTestServer } from '@/dev/testing/createTestServer';
import { grantMembership } from '@/dev/testing/grantMembership';
import { purgeAccounts } from '@/dev/testing/purgeAccounts';

import { recheckSubscriptions } from './recheckSubscriptions';
import { requireMembership } from './requireMembership';

const receiptVerifier = createFakeReceiptVerifier(() => server.context.firestore);
const server: TestServer = createTestServer({ receiptVerifier });
let user: TestUser;
let storeAccountId: string;

const callStore = async (command: FakeStoreCommand) =>
  (await handleFakeStoreRequest(
    server.context.firestore,
    { ...command, storeAccountId },
    server.clock.nowMs,
  ))!;
const submitReceipt = (receipt: string, caller = user) =>
  caller.call('submitReceipt', { ownerId: caller.userId, receipt });
const isMember = ({ userId } = user) =>
  requireMembership({ ...server.context, userId }).then(
    () => true,
    () => false,
  );

async function purchaseMonth() {
  const { receipt, entitlement } = await callStore({ action: 'purchase', period: 'month' });
  await submitReceipt(receipt);
  return { receipt, expiresAtMs: Date.parse(entitlement.expiresAt) };
}

beforeEach(async () => {
  user = await server.createUser();
  storeAccountId = randomUUID();
});
afterEach(() => void vi.restoreAllMocks());

test.each(['month', 'quarter', 'year'] as const)(
  'a receipt grants one %s, however often it is submitted',
  async (period) => {
    const { receipt, entitlement } = await callStore({ action: 'purchase', period });
    expect(await isMember()).toBe(false);
    await submitReceipt(receipt);
    expect(await submitReceipt(receipt)).toEqual({ entitlement });
    server.clock.nowMs = Date.parse(entitlement.expiresAt) - 1;
    expect(await isMember()).toBe(true);
    server.clock.nowMs += 1;
    expect(await isMember()).toBe(false);
  },
);

test('a forged receipt grants nothing', async () => {
  await expect(submitReceipt(`fake-receipt-${randomUUID()}`)).rejects.toMatchObject({
    code: 'receipt-invalid',
  });
  expect(await isMember()).toBe(false);
});

test('a receipt belongs to one account until that is deleted', async () => {
  const { receipt } = await purchaseMonth();
  const other = await server.createUser();
  await expect(submitReceipt(receipt, other)).rejects.toMatchObject({ code: 'receipt-in-use' });
  await expect(other.call('submitReceipt', { ownerId: user.userId, receipt })).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await isMember(other)).toBe(false);

  await purgeAccounts(server.context, [user]);
  await submitReceipt(receipt, other);
  expect(await isMember(other)).toBe(true);
});

test('two accounts that submit one receipt at once get one membership', async () => {
  const { receipt } = await callStore({ action: 'purchase', period: 'month' });
  const users = [user, await server.createUser()];
  await Promise.allSettled(users.map((caller) => submitReceipt(receipt, caller)));
  expect((await Promise.all(users.map((caller) => isMember(caller)))).sort()).toEqual([false, true]);
});

test.each([
  ['the scheduled job', () => recheckSubscriptions(server.context)],
  ['getEntitlement', () => user.call('getEntitlement', { ownerId: user.userId })],
])('%s picks up a renewal', async (_name, checkRenewal) => {
  server.clock.nowMs = (await purchaseMonth()).expiresAtMs;
  await callStore({ action: 'renew' });
  expect(await isMember()).toBe(false);
  await checkRenewal();
  expect(await isMember()).toBe(true);
});

test('a refund ends the subscription within a day, but not a grant', async () => {
  await purchaseMonth();
  await callStore({ action: 'refund' });
  await grantMembership(server.context.firestore, user.userId, server.clock.nowMs + 2 * millisecondsInDay);
  server.clock.nowMs += millisecondsInDay;
  await recheckSubscriptions(server.context);
  expect(await isMember()).toBe(true);
  server.clock.nowMs += millisecondsInDay;
  expect(await isMember()).toBe(false);
});

test('a store outage keeps the membership, and does not call the receipt invalid', async () => {
  const { receipt } = await purchaseMonth();
  vi.spyOn(receiptVerifier, 'verifyReceipt').mockRejectedValue(new Error('Store outage'));
  await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: 'billing-unavailable' });
  server.clock.nowMs += millisecondsInDay;
  await recheckSubscriptions(server.context);
  expect(await isMember()).toBe(true);
});
