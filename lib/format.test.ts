import { init } from 'i18next';
import { expect, it } from 'vitest';

import { formatClock } from '@/core/session/formatClock';

import { formatNumber, formatRelativeDate } from './format';
import { ENGLISH } from './i18n/english';

await init({ lng: 'en', resources: { en: { translation: ENGLISH } } });

it('groups thousands and limits decimals', () => {
  expect([formatNumber(1240), formatNumber(11.94, 1), formatNumber(12, 1)]).toEqual(['1,240', '11.9', '12']);
});

it('shows hours only from one hour', () => {
  expect([0, 61, 3599, 3600].map(formatClock)).toEqual(['0:00', '1:01', '59:59', '1:00:00']);
});

it.each([
  ['2027-01-07', 'Today'],
  ['2027-01-06', 'Yesterday'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-01', 'Jan 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('names the local date %s as %s', (localDate, expectedText) => {
  expect(formatRelativeDate(localDate, new Date(2027, 0, 7, 0, 5))).toBe(expectedText);
});
