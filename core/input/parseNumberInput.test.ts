import { expect, test } from 'vitest';

import { WEIGHT_RANGE_KG } from '@/core/schemas/profile';

import { parseNumberInput } from './parseNumberInput';

const INTEGER_RULE = { minimum: 0, maximum: 5000, isInteger: true };

test.each(['65,5', '65.5', ' 65.5 ', '６５．５', '65。5', '٦٥٫٥'])('the weight "%s" is 65.5', (text) => {
  expect(parseNumberInput(text, WEIGHT_RANGE_KG)).toEqual({ value: 65.5 });
});

test.each([
  ['65,5,1', 'multipleSeparators'],
  ['65abc', 'notNumber'],
  ['935', 'outOfRange'],
  ['', 'empty'],
  ['-65', 'outOfRange'],
  ['1e2', 'notNumber'],
  ['0x41', 'notNumber'],
])('the weight "%s" is refused as %s', (text, error) => {
  expect(parseNumberInput(text, WEIGHT_RANGE_KG)).toEqual({ error });
});

test.each(['1,200', '1.200', '1 200', '1’200', '１，２００', '1200'])(
  'the whole number "%s" is 1200',
  (text) => {
    expect(parseNumberInput(text, INTEGER_RULE)).toEqual({ value: 1200 });
  },
);

test.each(['1,2', '1,20', '0,500'])('"%s" is not a whole number', (text) => {
  expect(parseNumberInput(text, INTEGER_RULE)).toEqual({ error: 'notInteger' });
});
