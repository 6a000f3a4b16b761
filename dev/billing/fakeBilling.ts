import { httpsCallable } from 'firebase/functions';
import { createStore } from 'zustand/vanilla';

import type { MembershipPeriod } from '@/core/membership/entitlement';
import type { Product } from '@/core/membership/products';
import { getAuthUser } from '@/lib/auth/authUser';
import { getFirebaseFunctions } from '@/lib/firebase';
import type { Billing } from '@/lib/membership/billing';

import type { FakeStoreCommand, FakeStoreRequest, FakeSubscription } from './fakeStoreProtocol';

/**
 * `interrupt` charges and never answers, like an app that is killed while the store's sheet is open.
 * `unavailable` is a build without a store adapter.
 */
export type FakePurchaseBehavior = 'succeed' | 'fail' | 'cancel' | 'defer' | 'interrupt' | 'unavailable';

interface FakeBillingState {
  behavior: FakePurchaseBehavior;
  /** Stands for the phone's Apple or Google account. Empty selects one per Hopcade account. */
  storeAccountId: string;
  /** The period of the purchase that awaits approval. */
  deferredPeriod: MembershipPeriod | null;
}

const PRODUCTS: Product[] = [
  { id: 'membership.month', period: 'month', price: 4.99, currencyCode: 'USD' },
  { id: 'membership.quarter', period: 'quarter', price: 11.99, currencyCode: 'USD' },
  { id: 'membership.year', period: 'year', price: 35.99, currencyCode: 'USD' },
];

export const fakeBillingStore = createStore<FakeBillingState>(() => ({
  behavior: 'succeed',
  storeAccountId: '',
  deferredPeriod: null,
}));

export async function callFakeStore(command: FakeStoreCommand): Promise<FakeSubscription | null> {
  const storeAccountId = fakeBillingStore.getState().storeAccountId.trim() || (getAuthUser()?.uid ?? 'guest');
  const sendRequest = httpsCallable<FakeStoreRequest, FakeSubscription | null>(
    getFirebaseFunctions(),
    'fakeStore',
  );
  return (await sendRequest({ ...command, storeAccountId })).data;
}

const FAKE_BILLING: Billing = {
  managementUrl: 'https://store.hopcade.test/subscriptions',
  termsUrl: 'https://hopcade.test/terms',
  privacyUrl: 'https://hopcade.test/privacy',
  getProducts: () => Promise.resolve(PRODUCTS),
  async purchase(productId) {
    const { behavior } = fakeBillingStore.getState();
    const period = PRODUCTS.find(({ id }) => id === productId)?.period;
    if (!period || behavior === 'fail') throw new Error(`The fake store declined productId ${productId}`);
    if (behavior === 'cancel') return { status: 'cancelled' };
    if (behavior === 'defer') {
      fakeBillingStore.setState({ deferredPeriod: period });
      return { status: 'pending' };
    }
    const { receipt } = (await callFakeStore({ action: 'purchase', period })) as FakeSubscription;
    return behavior === 'interrupt' ? new Promise(() => undefined) : { status: 'purchased', receipt };
  },
  async restore() {
    const subscription = await callFakeStore({ action: 'read' });
    return subscription ? [subscription.receipt] : [];
  },
  getEntitlement: async () => (await callFakeStore({ action: 'read' }))?.entitlement ?? null,
};

export function getFakeBilling(): Billing | null {
  return fakeBillingStore.getState().behavior === 'unavailable' ? null : FAKE_BILLING;
}
