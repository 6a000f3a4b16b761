import type { Entitlement } from './entitlement';

function getAccessEndMs({ active, expiresAt }: Entitlement): number {
  return active ? Date.parse(expiresAt) : -Infinity;
}

/** Returns the one that gives access longest, so that a refund or an old receipt never ends another. */
export function selectEntitlement(entitlements: [Entitlement, ...Entitlement[]]): Entitlement {
  return entitlements.reduce((best, next) => (getAccessEndMs(next) > getAccessEndMs(best) ? next : best));
}
