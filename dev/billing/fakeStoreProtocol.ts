import type { Entitlement, MembershipPeriod } from '@/core/membership/entitlement';

type FakeSubscriptionAction = 'renew' | 'cancelRenewal' | 'expire' | 'refund';

export type FakeStoreCommand =
  { action: 'purchase'; period: MembershipPeriod } | { action: 'read' | FakeSubscriptionAction };

export type FakeStoreRequest = FakeStoreCommand & { storeAccountId: string };

export interface FakeSubscription {
  receipt: string;
  entitlement: Entitlement;
}
