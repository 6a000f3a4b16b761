import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { clamp } from '@/core/math/scalar';

import type { Entitlement } from './entitlement';
import { hasActiveMembership } from './hasActiveMembership';

const MIN_CHECK_INTERVAL_MS = millisecondsInMinute;
/** Bounds how long a refunded membership stays usable. */
const MAX_CHECK_INTERVAL_MS = millisecondsInDay;
/** The stores retry a failed renewal payment for up to this long. */
const BILLING_RETRY_DURATION_MS = 60 * millisecondsInDay;

/** Returns when a membership is next checked for a renewal or a refund, or null once it cannot change. */
export function getNextCheckMs(entitlement: Entitlement, nowMs: number): number | null {
  const expiresAtMs = Date.parse(entitlement.expiresAt);
  if (hasActiveMembership(entitlement, nowMs)) return Math.min(expiresAtMs, nowMs + MAX_CHECK_INTERVAL_MS);

  const overdueMs = nowMs - expiresAtMs;
  if (!entitlement.willRenew || overdueMs > BILLING_RETRY_DURATION_MS) return null;
  return nowMs + clamp(Math.abs(overdueMs), MIN_CHECK_INTERVAL_MS, MAX_CHECK_INTERVAL_MS);
}
