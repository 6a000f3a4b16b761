import { expect, test } from 'vitest';

import { getUnit, toDisplayValue } from '@/core/units/units';

import { createMealFormSchema, createWeightFormSchema } from './healthForms';

const KILOGRAM = getUnit('weight', 'metric');
const POUND = getUnit('weight', 'imperial');
const translateKey = (key) => key.split('.').at(-1);

function parseWeight(weight, unit = KILOGRAM, initialWeightKg = 70) {
  const { data, error } = createWeightFormSchema(unit, initialWeightKg, translateKey).safeParse({
    date: '2027-01-01',
    weight,
  });
  return data?.weightKg ?? error.issues[0].message;
}

test.each([
  ...['65,5', '65.5', ' 65.5 ', '６５．５'].map((text) => [text, 65.5]),
  ['65,5,1', 'multipleSeparators'],
  ['65abc', 'notNumber'],
  ['935', 'outOfRange'],
  ['', 'empty'],
])('the weight "%s" gives %s', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

test('every whole weight in pounds displays as entered, also after an unchanged save in kilograms', () => {
  for (let pounds = 34; pounds <= 551; pounds++) {
    const weightKg = parseWeight(String(pounds), POUND);
    expect(toDisplayValue(weightKg, POUND)).toBe(pounds);
    expect(parseWeight(String(toDisplayValue(weightKg, KILOGRAM)), KILOGRAM, weightKg)).toBe(weightKg);
  }
});

test.each([
  [' Egg  rice\n', '５００', { name: 'Egg rice', kcal: 500 }],
  ['Pizza', '1,200', { name: 'Pizza', kcal: 1200 }],
  ['Tea', '0', { name: 'Tea', kcal: 0 }],
  ['Tea', '1.5', 'notInteger'],
  ['Feast', '5001', 'outOfRange'],
  ['  ', '500', 'length'],
])('the meal %j of "%s" kcal gives %j', (name, kcal, expected) => {
  const { data, error } = createMealFormSchema(translateKey).safeParse({ name, kcal });
  expect(data ?? error.issues[0].message).toEqual(expected);
});
