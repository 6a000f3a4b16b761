import i18next from 'i18next';

export function formatPrice(amount: number, currencyCode: string): string {
  return amount.toLocaleString(i18next.language, { style: 'currency', currency: currencyCode });
}
