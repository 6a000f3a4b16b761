import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Checkout } from '@/hooks/membership/useCheckout';
import { formatPrice } from '@/lib/membership/formatPrice';

const OUTCOME_TONES = {
  cancelled: 'info',
  pending: 'info',
  inactive: 'info',
  unconfirmed: 'warning',
  offline: 'error',
  purchaseFailed: 'error',
  restoreFailed: 'error',
  receiptInvalid: 'error',
  receiptInUse: 'error',
} as const;

export function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { selectedProduct: product, runningOperation, outcome, startOperation } = checkout;
  const price =
    product &&
    t(`membership.prices.${product.period}`, { price: formatPrice(product.price, product.currencyCode) });
  const isBusy = runningOperation !== undefined;

  return (
    <>
      {outcome && outcome !== 'active' && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`membership.outcomes.${outcome}`)} />
      )}
      {price !== undefined && (
        <Button
          label={t('membership.subscribe', { price })}
          isLoading={runningOperation === 'purchase'}
          disabled={isBusy || outcome === 'unconfirmed'}
          onPress={() => startOperation('purchase')}
        />
      )}
      <Button
        label={t('membership.restore')}
        variant="plain"
        size="small"
        isLoading={runningOperation === 'restore'}
        disabled={isBusy}
        onPress={() => startOperation('restore')}
      />
    </>
  );
}
