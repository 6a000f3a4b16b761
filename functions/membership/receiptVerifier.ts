import type { Entitlement } from '@/core/membership/entitlement';

export interface VerifiedSubscription {
  /** Unique within `entitlement.source` and constant across renewals, such as the original transaction id. */
  subscriptionId: string;
  entitlement: Entitlement;
}

/** The server's side of the operator's store adapter. */
export interface ReceiptVerifier {
  /**
   * Asks the store for the present state of the subscription that `receipt` belongs to, however old the
   * receipt is. Returns null when the store did not issue it for this app, and rejects when it cannot tell.
   */
  verifyReceipt(receipt: string): Promise<VerifiedSubscription | null>;
}
