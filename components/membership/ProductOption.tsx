import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { getMonthlyPrice, type Product } from '@/core/membership/products';
import { formatPrice } from '@/lib/membership/formatPrice';

interface ProductOptionProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({
  product,
  savingPercent,
  isSelected,
  onSelect,
}: ProductOptionProps): ReactElement {
  const { t } = useTranslation();
  const { period, price, currencyCode } = product;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tint={isSelected ? COLORS.accent : undefined}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? COLORS.accent : COLORS.textPlaceholder}
      />
      <View style={styles.text}>
        <Row gap="sm" style={styles.name}>
          <Text variant="label">{t(`membership.periods.${period}`)}</Text>
          {savingPercent > 0 && (
            <Pill label={t('membership.saving', { percent: savingPercent })} tone="success" size="small" />
          )}
        </Row>
        <Text variant="caption">
          {t('membership.prices.month', { price: formatPrice(getMonthlyPrice(product), currencyCode) })}
        </Text>
      </View>
      <Text variant="heading">{formatPrice(price, currencyCode)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  selected: { borderColor: COLORS.accent },
  text: { flex: 1 },
  name: { flexWrap: 'wrap', rowGap: 0 },
});
