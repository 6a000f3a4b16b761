import { type MembershipPeriod, PERIOD_MONTH_COUNTS } from './entitlement';

/** An auto-renewing subscription, as the user's store sells it. */
export interface Product {
  id: string;
  period: MembershipPeriod;
  /** Per period, in the currency's main unit. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

/** Absorbs the binary rounding error of a saving that is a whole percentage. */
const PERCENT_TOLERANCE = 1e-9;

export function getMonthlyPrice({ price, period }: Product): number {
  return price / PERIOD_MONTH_COUNTS[period];
}

/** Compares with the monthly product, and rounds down so that a saving is never overstated. */
export function getSavingPercent(product: Product, products: readonly Product[]): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (!monthlyProduct?.price) return 0;
  const savingPercent = 100 * (1 - getMonthlyPrice(product) / monthlyProduct.price);
  return Math.max(0, Math.floor(savingPercent + PERCENT_TOLERANCE));
}
