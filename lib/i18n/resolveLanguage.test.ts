import { expect, it } from 'vitest';

import { resolveLanguage } from './resolveLanguage';

it.each([
  ['system', ['zh', 'en'], 'zh-CN'],
  ['system', ['en', 'zh'], 'en'],
  ['system', ['de', 'zh'], 'zh-CN'],
  ['system', ['de', null], 'en'],
  ['en', ['zh'], 'en'],
  ['zh-CN', ['en'], 'zh-CN'],
])('resolves the preference %s on a device with %j to %s', (preference, deviceCodes, expectedLanguage) => {
  expect(resolveLanguage(preference, deviceCodes)).toBe(expectedLanguage);
});
