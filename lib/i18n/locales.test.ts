import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { createTranslator } from '@/dev/rendering/createTranslator';

import { ENGLISH } from './english';
import { SIMPLIFIED_CHINESE } from './simplifiedChinese';

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'lib', 'overlays', 'core'];

function listTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

/** Maps each key to the sorted placeholders of all its plural forms. */
function getPlaceholders(tree) {
  const placeholders = {};
  for (const [fullKey, text] of listTexts(tree)) {
    const key = fullKey.replace(PLURAL_SUFFIX, '');
    placeholders[key] = [...new Set([...(placeholders[key] ?? []), ...(text.match(/{{\w+/g) ?? [])])].sort();
  }
  return placeholders;
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholders(SIMPLIFIED_CHINESE)).toEqual(getPlaceholders(ENGLISH));
});

it('has a singular and a plural unit for every activity', () => {
  const expectedKeys = Object.values(ACTIVITY_DEFINITIONS).flatMap(({ textKey }) =>
    ['unit_one', 'unit_other', 'countLabel'].map((name) => `${textKey}.${name}`),
  );
  const texts = Object.fromEntries(listTexts(ENGLISH));
  expect(expectedKeys.filter((key) => !(key in texts))).toEqual([]);
});

it.each([
  ['en', 1, '1 sit-up. Grade D. Take a rest.'],
  ['en', 2, '2 sit-ups. Grade D. Take a rest.'],
  ['zh-CN', 1, '1 个，等级 D。休息一下。'],
])('selects the plural form of a nested unit in %s for %i', (language, count, expectedText) => {
  const values = { count, unit: 'sit-up', grade: 'D' };
  expect(createTranslator(language)({ key: 'fitnessTest.speech.result', values })).toBe(expectedText);
});

it('defines every literal key that the source uses', () => {
  const definedKeys = getPlaceholders(ENGLISH);
  const usedKeys = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
  )
    .filter((path) => /\.tsx?$/.test(path) && !path.includes('.test.'))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/\b(?:t\(|key: )'(\w+\.[\w.-]+)'/g)])
    .map((match) => match[1]);
  expect(usedKeys.length).toBeGreaterThan(500);
  expect(usedKeys.filter((key) => !(key in definedKeys))).toEqual([]);
});
