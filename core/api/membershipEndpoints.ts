import { z } from 'zod';

import { entitlementSchema } from '@/core/membership/entitlement';

import { documentIdSchema, type EndpointTable } from './endpointDefinition';

const MAX_RECEIPT_INPUT_BYTES = 65_536;

/** `ownerId` is the account that the device stores the reply for; it must be the caller. */
export const MEMBERSHIP_ENDPOINTS = {
  getEntitlement: {
    input: z.object({ ownerId: documentIdSchema }),
    output: z.object({ entitlement: entitlementSchema.nullable() }),
  },
  submitReceipt: {
    input: z.object({ ownerId: documentIdSchema, receipt: z.string().min(1) }),
    output: z.object({ entitlement: entitlementSchema }),
    maxInputBytes: MAX_RECEIPT_INPUT_BYTES,
  },
} satisfies EndpointTable;
