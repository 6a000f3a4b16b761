import type { Entitlement } from './entitlement';

/** The one check behind every premium feature. Devices and functions both call it. */
export function hasActiveMembership(entitlement: Entitlement | null, nowMs: number): boolean {
  return entitlement !== null && entitlement.active && Date.parse(entitlement.expiresAt) > nowMs;
}
