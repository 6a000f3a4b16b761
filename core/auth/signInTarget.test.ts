import { expect, test } from 'vitest';

import { signInCodeSchema } from './signInCode';
import { createTargetSchema, formatTarget } from './signInTarget';

test.each([
  [' User@Example.COM ', '', 'user@example.com'],
  ['ｕｓｅｒ＠ｅｘａｍｐｌｅ。ｃｏｍ', '', 'user@example.com'],
  ['+1 202 555 0123', '', '+12025550123'],
  ['+1 (202) 555-0123', 'CN', '+12025550123'],
  ['\u202a(+86) 138 0013 8000\u202c', '', '+8613800138000'],
  ['138 0013 8000', 'CN', '+8613800138000'],
])('"%s" in region "%s" is %s', (text, region, expected) => {
  expect(createTargetSchema(region).parse(text)).toBe(expected);
  expect(createTargetSchema().parse(formatTarget(expected))).toBe(expected);
});

test.each([
  [' ', 'targetMissing'],
  ['user@', 'emailInvalid'],
  ['a@example.com\r\nBcc: b@example.com', 'emailInvalid'],
  ['a@example.com,b@example.com', 'emailInvalid'],
  ['202 555 0123', 'phoneInvalid'],
  ['+1 202', 'phoneInvalid'],
])('%j is refused as %s', (text, cause) => {
  expect(createTargetSchema().safeParse(text).error?.issues[0].message).toBe(`auth.input.${cause}`);
});

test.each(['012345', ' 012 345 ', '０１２３４５', 'Your code is 012345. It expires in 10 minutes.'])(
  '"%s" is the code 012345',
  (text) => {
    expect(signInCodeSchema.parse(text)).toBe('012345');
  },
);

test.each(['', '12345', '1234567'])('"%s" is not a code', (text) => {
  expect(signInCodeSchema.safeParse(text).success).toBe(false);
});
