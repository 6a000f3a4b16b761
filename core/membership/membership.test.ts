import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { addPeriod } from './addPeriod';
import type { Entitlement } from './entitlement';
import { getNextCheckMs } from './getNextCheckMs';
import { hasActiveMembership } from './hasActiveMembership';
import { getMonthlyPrice, getSavingPercent, type Product } from './products';
import { selectEntitlement } from './selectEntitlement';

const ENTITLEMENT: Entitlement = {
  active: true,
  period: 'month',
  expiresAt: '2027-02-01T00:00:00.000Z',
  willRenew: true,
  source: 'store',
};
const EXPIRY_MS = Date.parse(ENTITLEMENT.expiresAt);

test('a membership needs active and a future expiresAt', () => {
  expect(hasActiveMembership(ENTITLEMENT, EXPIRY_MS - 1)).toBe(true);
  expect(hasActiveMembership(ENTITLEMENT, EXPIRY_MS)).toBe(false);
  expect(hasActiveMembership({ ...ENTITLEMENT, active: false }, EXPIRY_MS - 1)).toBe(false);
  expect(hasActiveMembership(null, 0)).toBe(false);
});

test.each([
  [-10 * millisecondsInDay, -9 * millisecondsInDay],
  [-millisecondsInHour, 0],
  [0, millisecondsInMinute],
  [millisecondsInHour, 2 * millisecondsInHour],
  [10 * millisecondsInDay, 11 * millisecondsInDay],
])('at %i ms from the expiry, the next check is at %i ms', (offsetMs, expectedOffsetMs) => {
  expect(getNextCheckMs(ENTITLEMENT, EXPIRY_MS + offsetMs)).toBe(EXPIRY_MS + expectedOffsetMs);
});

test('checks end once a subscription cannot renew', () => {
  expect(getNextCheckMs({ ...ENTITLEMENT, willRenew: false }, EXPIRY_MS)).toBeNull();
  expect(getNextCheckMs(ENTITLEMENT, EXPIRY_MS + 61 * millisecondsInDay)).toBeNull();
});

test('neither a refunded nor an older subscription replaces the current one', () => {
  const refunded = { ...ENTITLEMENT, active: false, expiresAt: '2028-01-01T00:00:00.000Z' };
  const older = { ...ENTITLEMENT, expiresAt: '2026-01-01T00:00:00.000Z' };
  expect(selectEntitlement([refunded, ENTITLEMENT, older])).toBe(ENTITLEMENT);
});

test('a period that starts on the 31st ends on the last day of a shorter month', () => {
  expect(addPeriod(new Date(2027, 0, 31, 12).getTime(), 'month')).toBe(
    new Date(2027, 1, 28, 12).toISOString(),
  );
});

test('savings compare monthly prices and round down', () => {
  const products: Product[] = [
    { id: 'month', period: 'month', price: 10, currencyCode: 'USD' },
    { id: 'quarter', period: 'quarter', price: 27, currencyCode: 'USD' },
    { id: 'year', period: 'year', price: 60.12, currencyCode: 'USD' },
  ];
  expect(getMonthlyPrice(products[1])).toBe(9);
  expect(products.map((product) => getSavingPercent(product, products))).toEqual([0, 10, 49]);
});
