import type { Entitlement } from '@/core/membership/entitlement';
import type { Product } from '@/core/membership/products';

/** `pending`: the store waits for a parent's approval or a slow payment method. */
export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'pending' };

/** The app's side of the operator's store adapter. A method rejects when the store fails. */
export interface Billing {
  /** The store's page where a user changes or cancels the subscription. */
  managementUrl: string;

  /** The stores require both documents to be linked beside a subscription offer. */
  termsUrl: string;
  privacyUrl: string;
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;

  /** Returns the latest receipt of each subscription of the store account, lapsed ones included. No prompt. */
  restore(): Promise<string[]>;

  /** The store's view. It unlocks nothing: when it differs from the server's, the app submits the receipts. */
  getEntitlement(): Promise<Entitlement | null>;
}
