import type { Entitlement } from './entitlement';

/** The gate of premium moves, plans, events and arena creation, in the app and on the server. */
export function hasActiveMembership(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement !== null && entitlement.active && Date.parse(entitlement.expiresAt) > nowMs;
}
