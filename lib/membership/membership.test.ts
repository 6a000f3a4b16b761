import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ApiError } from '@/core/api/errors';
import type { Entitlement } from '@/core/membership/entitlement';
import { openMemoryDatabase } from '@/dev/database/openMemoryDatabase';
import type { AccountDatabase } from '@/lib/db/accountDatabase';
import { type Services, setServices } from '@/lib/services';

import type { Billing } from './billing';
import { membershipStore, NO_MEMBERSHIP } from './membershipStore';
import { purchaseMembership } from './purchaseMembership';
import { startMembership } from './startMembership';
import { readMembership, updateMembership } from './storedMembership';
import { syncMembership } from './syncMembership';

const ENTITLEMENT: Entitlement = {
  active: true,
  period: 'month',
  expiresAt: '2027-02-01T00:00:00.000Z',
  willRenew: true,
  source: 'store',
};
const MEMBER = { entitlement: ENTITLEMENT, isPurchasePending: false };
const NON_MEMBER = { entitlement: null, isPurchasePending: false };
const OFFLINE_ERROR = new ApiError('needs-connection', 'Offline');

const endpoints = { getEntitlement: vi.fn(), submitReceipt: vi.fn() };
const store = { purchase: vi.fn(), restore: vi.fn(), getEntitlement: vi.fn() };
const billing = store as unknown as Billing;
let database: AccountDatabase;

vi.mock('@/lib/api/callEndpoint', () => ({
  callEndpoint: (name: keyof typeof endpoints) => endpoints[name](),
}));

const purchaseMonth = () => purchaseMembership(database, billing, 'month');

beforeEach(async () => {
  database = await openMemoryDatabase();
  vi.useFakeTimers({ now: Date.parse(ENTITLEMENT.expiresAt) - 60_000 });
  vi.resetAllMocks();
  setServices({ loadBilling: async () => billing } as Services);
  endpoints.getEntitlement.mockResolvedValue({ entitlement: null });
  endpoints.submitReceipt.mockResolvedValue({ entitlement: ENTITLEMENT });
  store.purchase.mockResolvedValue({ status: 'purchased', receipt: 'receipt' });
  store.restore.mockResolvedValue(['receipt']);
  store.getEntitlement.mockResolvedValue(ENTITLEMENT);
});
afterEach(() => void vi.useRealTimers());

test('a purchase stores the entitlement of the server', async () => {
  expect(await purchaseMonth()).toBe('active');
  expect(await database.read(readMembership)).toEqual(MEMBER);
});

test.each([
  ['the server is unreachable', () => endpoints.submitReceipt.mockRejectedValueOnce(OFFLINE_ERROR)],
  ['the store fails after charging', () => store.purchase.mockRejectedValue(new Error('Store failure'))],
  ['the store defers it', () => store.purchase.mockResolvedValue({ status: 'pending' })],
  ['the app is terminated', () => store.purchase.mockReturnValue(new Promise(() => {}))],
])('the next sync completes a purchase during which %s', async (_name, injectFault) => {
  injectFault();
  void Promise.allSettled([purchaseMonth()]);
  await vi.advanceTimersByTimeAsync(0);
  expect(await database.read(readMembership)).toEqual({ entitlement: null, isPurchasePending: true });
  await syncMembership(database);
  expect(await database.read(readMembership)).toEqual(MEMBER);
});

test.each([
  ['receipt-invalid', 'receiptInvalid'],
  ['receipt-in-use', 'receiptInUse'],
] as const)('the refusal %s unlocks nothing', async (code, outcome) => {
  endpoints.submitReceipt.mockRejectedValue(new ApiError(code, 'Refused'));
  expect(await purchaseMonth()).toBe(outcome);
  expect(await database.read(readMembership)).toEqual(NON_MEMBER);
});

test("an account that cancelled its purchase does not claim the phone's subscription", async () => {
  store.purchase.mockResolvedValue({ status: 'cancelled' });
  expect(await purchaseMonth()).toBe('cancelled');
  await syncMembership(database);
  expect(endpoints.submitReceipt).not.toHaveBeenCalled();
  expect(await database.read(readMembership)).toEqual(NON_MEMBER);
});

test('a reply that a purchase has overtaken is ignored', async () => {
  endpoints.getEntitlement.mockImplementation(() => purchaseMonth().then(() => ({ entitlement: null })));
  await syncMembership(database);
  expect(await database.read(readMembership)).toEqual(MEMBER);
});

test('the cached membership works and expires offline, and ends with its account', async () => {
  await updateMembership(database, MEMBER);
  endpoints.getEntitlement.mockRejectedValue(OFFLINE_ERROR);
  const stopMembership = await startMembership(database);
  expect(membershipStore.getState().isActive).toBe(true);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(membershipStore.getState().isActive).toBe(false);
  stopMembership();
  expect(membershipStore.getState()).toEqual(NO_MEMBERSHIP);
});
