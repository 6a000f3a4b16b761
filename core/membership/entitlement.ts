import { z } from 'zod';

export const MEMBERSHIP_PERIODS = ['month', 'quarter', 'year'] as const;
export const PERIOD_MONTH_COUNTS = { month: 1, quarter: 3, year: 12 } as const;
/** The `source` of a membership that the operator granted. */
export const OPERATOR_SOURCE = 'operator';

export const entitlementSchema = z.object({
  /** False after a refund or a revocation. It stays true when `expiresAt` passes. */
  active: z.boolean(),
  period: z.enum(MEMBERSHIP_PERIODS),
  expiresAt: z.iso.datetime(),
  willRenew: z.boolean(),
  /** The store that sold the membership, or `OPERATOR_SOURCE`. */
  source: z.string().min(1),
});

export type MembershipPeriod = (typeof MEMBERSHIP_PERIODS)[number];
export type Entitlement = z.infer<typeof entitlementSchema>;
