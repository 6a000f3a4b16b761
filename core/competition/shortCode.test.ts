import { expect, test } from 'vitest';

import { formatShortCode, parseShortCode } from './shortCode';

const FORMAT = { length: 8, linkPath: 'friends/add' };

test.each([
  'AB10CD23',
  ' ab10-cd23\n',
  'ablo cd23',
  'ABIO–CD23.',
  'ＡＢ１０－ＣＤ２３',
  '“AB10\u200bCD23”',
  'hopcade://friends/add/AB10CD23',
  'Add me on Hopcade!\nhttps://example.com/friends/add/ab10cd23?from=chat',
])('%j is parsed as the clean code', (text) => {
  expect(parseShortCode(text, FORMAT)).toBe('AB10CD23');
});

test.each(['', 'AB10CD2', 'AB10CD234', 'AB10CD2U', 'AB10/CD2', 'hopcade://teams/join/AB10CD23'])(
  '%j holds no code',
  (text) => {
    expect(parseShortCode(text, FORMAT)).toBeNull();
  },
);

test('a code is formatted in two groups', () => {
  expect(formatShortCode('AB10CD23')).toBe('AB10-CD23');
});
