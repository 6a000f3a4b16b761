import { onlineManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '@/core/api/errors';
import { PERIOD_MONTH_COUNTS } from '@/core/membership/entitlement';
import type { Product } from '@/core/membership/products';
import { getDatabase } from '@/lib/db/currentDatabase';
import type { Billing } from '@/lib/membership/billing';
import { purchaseMembership, type PurchaseOutcome } from '@/lib/membership/purchaseMembership';
import { requestMembershipSync } from '@/lib/membership/startMembership';
import { submitReceipts } from '@/lib/membership/submitReceipts';

type CheckoutOperation = 'purchase' | 'restore';
type CheckoutOutcome = PurchaseOutcome | 'offline' | `${CheckoutOperation}Failed`;

export interface Checkout {
  /** Shortest period first. */
  products: UseQueryResult<Product[]>;
  selectedProduct: Product | undefined;
  selectProduct(productId: string): void;
  startOperation(operation: CheckoutOperation): void;
  runningOperation: CheckoutOperation | undefined;
  /** Of the last operation. */
  outcome: CheckoutOutcome | undefined;
}

async function fetchProducts(billing: Billing): Promise<Product[]> {
  const products = await billing.getProducts();
  if (products.length === 0) throw new Error('Billing.getProducts returned no product');
  return [...products].sort(
    (left, right) => PERIOD_MONTH_COUNTS[left.period] - PERIOD_MONTH_COUNTS[right.period],
  );
}

export function useCheckout(billing: Billing): Checkout {
  const products = useQuery({ queryKey: ['billing', 'products'], queryFn: () => fetchProducts(billing) });
  const [selectedId, selectProduct] = useState<string>();
  const selectedProduct = products.data?.find(({ id }) => id === selectedId) ?? products.data?.at(-1);

  const mutation = useMutation({
    async mutationFn(operation: CheckoutOperation): Promise<CheckoutOutcome> {
      try {
        return operation === 'purchase' && selectedProduct
          ? await purchaseMembership(getDatabase(), billing, selectedProduct.id)
          : await submitReceipts(getDatabase(), await billing.restore());
      } catch (error) {
        // The reported network state can be wrong, as behind a VPN, so it only explains a failure.
        const isOffline = isApiError(error, 'needs-connection') || !onlineManager.isOnline();
        return isOffline ? 'offline' : `${operation}Failed`;
      }
    },
    onSuccess(outcome) {
      if (outcome === 'unconfirmed' || outcome === 'inactive') requestMembershipSync();
    },
  });

  return {
    products,
    selectedProduct,
    selectProduct,
    startOperation: mutation.mutate,
    runningOperation: mutation.isPending ? mutation.variables : undefined,
    outcome: mutation.data,
  };
}
