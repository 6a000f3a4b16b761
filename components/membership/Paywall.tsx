import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { getSavingPercent } from '@/core/membership/products';
import { useCheckout } from '@/hooks/membership/useCheckout';
import type { Billing } from '@/lib/membership/billing';
import { openStoreUrl } from '@/lib/membership/openStoreUrl';

import { CheckoutFooter } from './CheckoutFooter';
import { MembershipOffer } from './MembershipOffer';
import { ProductOption } from './ProductOption';

export function Paywall({ billing }: { billing: Billing }): ReactElement {
  const { t } = useTranslation();
  const checkout = useCheckout(billing);

  return (
    <Screen title={t('membership.title')} footer={<CheckoutFooter checkout={checkout} />}>
      <MembershipOffer>
        <QueryState query={checkout.products}>
          {(products) => (
            <View role="radiogroup" aria-label={t('membership.period')} style={styles.products}>
              {products.map((product) => (
                <ProductOption
                  key={product.id}
                  product={product}
                  savingPercent={getSavingPercent(product, products)}
                  isSelected={product.id === checkout.selectedProduct?.id}
                  onSelect={() => checkout.selectProduct(product.id)}
                />
              ))}
            </View>
          )}
        </QueryState>
      </MembershipOffer>
      <Text variant="caption">{t('membership.terms')}</Text>
      <Row gap="xs" justify="center" style={styles.links}>
        <Button
          label={t('membership.termsLink')}
          variant="plain"
          size="small"
          onPress={() => openStoreUrl(billing.termsUrl)}
        />
        <Button
          label={t('membership.privacyLink')}
          variant="plain"
          size="small"
          onPress={() => openStoreUrl(billing.privacyUrl)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  products: { gap: SPACING.sm },
  links: { flexWrap: 'wrap' },
});
