import { createInstance } from 'i18next';
import { expect, test } from 'vitest';

import profile from '@/assets/locales/en/profile.json';

import { createNumberField } from './fieldSchemas';

const translate = await createInstance().init({ lng: 'en', resources: { en: { translation: { profile } } } });

test.each([
  [10, 1_000_000, 'Enter a number from 10 to 1,000,000.'],
  [1907, 2025, 'Enter a number from 1907 to 2025.'],
  [33.1, 551.2, 'Enter a number from 33.1 to 551.2.'],
])('the range %d to %d is worded as "%s"', (minimum, maximum, expected) => {
  const { error } = createNumberField({ minimum, maximum }, translate).safeParse('1');
  expect(error?.issues[0].message).toBe(expected);
});
