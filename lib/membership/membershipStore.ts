import { createStore } from 'zustand/vanilla';

import type { Entitlement } from '@/core/membership/entitlement';

export interface StoredMembership {
  /** The server's last answer. */
  entitlement: Entitlement | null;
  /** True from the start of a purchase until the store or the server has decided it. */
  isPurchasePending: boolean;
}

export interface Membership extends StoredMembership {
  isActive: boolean;
}

export const NO_MEMBERSHIP: Membership = { entitlement: null, isPurchasePending: false, isActive: false };

/** The open account's membership. `startMembership` keeps it current. */
export const membershipStore = createStore<Membership>(() => NO_MEMBERSHIP);
