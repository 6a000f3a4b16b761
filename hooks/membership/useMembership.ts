import { useStore } from 'zustand';

import { type Membership, membershipStore } from '@/lib/membership/membershipStore';

/** The server's entitlement, cached for offline use. `isActive` turns false by itself at the expiry. */
export function useMembership(): Membership {
  return useStore(membershipStore);
}
