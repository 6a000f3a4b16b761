import { expect, test } from 'vitest';

import { fitnessTestSchema, TEST_ITEMS } from '@/core/schemas/fitnessTest';
import { GENDERS } from '@/core/schemas/profile';
import { createSampleSession } from '@/dev/database/sampleRecords';

import { compareTests } from './compareTests';
import { createFitnessTest } from './createFitnessTest';
import { findNorm } from './findNorm';
import { gradeRopeSession } from './gradeRopeSession';
import { computeOverallGrade, getNextGrade, getTestSubject, gradeItem } from './grading';

const BOY = { gender: 'male', ageYears: 8 };
const createTest = (statistics, subject = BOY) =>
  createFitnessTest(createSampleSession({ statistics }), subject);

test.each([
  ['rope', 'male', 6, [99, 87, 17], false],
  ['rope', 'female', 11, [152, 136, 66], false],
  ['rope', 'female', 40, [152, 136, 66], true],
  ['rope', 'other', 8, [121, 107, 37], true],
  ['sit-up', 'male', 6, [42, 36, 16], true],
  ['sit-up', 'female', 15, [49, 43, 23], false],
  ['sit-up', 'male', 70, [29, 22, 15], false],
  ['long-jump', 'male', 14, [240, 225, 185], false],
  ['long-jump', 'female', 42, [177, 164, 133], true],
  ['sit-and-reach', 'male', 11, [14, 9, -4], false],
  ['sit-and-reach', 'female', 37, [18.6, 12.7, 7.3], true],
])('%s, %s, age %d has the thresholds %j', (item, gender, ageYears, thresholds, isEstimate) => {
  expect(findNorm(item, { gender, ageYears })).toMatchObject({ thresholds, isEstimate });
});

test('every age and gender has a valid test with descending thresholds', () => {
  for (const gender of GENDERS) {
    for (let ageYears = 2; ageYears <= 120; ageYears++) {
      const { items } = fitnessTestSchema.parse(
        createTest(Object.fromEntries(TEST_ITEMS.map((item) => [item, 20])), { gender, ageYears }),
      );
      for (const { norm } of items)
        expect(norm.thresholds).toEqual(
          [...new Set(norm.thresholds)].sort((first, second) => second - first),
        );
    }
  }
});

test('a threshold belongs to the better grade, and the gap reaches the next one', () => {
  expect([116, 115, 104, 103, 34, 33].map((value) => gradeItem('rope', value, BOY).grade).join('')).toBe(
    'ABBCCD',
  );
  expect(getNextGrade(gradeItem('sit-and-reach', -3.1, BOY))).toEqual({ grade: 'C', gap: 2.3 });
  expect(getNextGrade(gradeItem('rope', 116, BOY))).toBeNull();
});

test('item grades average to the overall grade', () => {
  expect(['AB', 'AAD', 'CDD', 'D'].map((grades) => computeOverallGrade([...grades]))).toEqual([
    'A',
    'B',
    'D',
    'D',
  ]);
  expect(createTest({ rope: 120 })).toMatchObject({ overallGrade: 'A', items: [{ item: 'rope' }] });
  expect(createTest({})).toBeNull();
});

test("a school grade selects a minor's row, and not an adult's", () => {
  const getSubject = (birthYear) =>
    getTestSubject({ gender: 'male', birthYear, schoolGrade: 1 }, '2027-01-01');
  expect(findNorm('rope', getSubject(2018)).thresholds).toEqual([99, 87, 17]);
  expect(getSubject(2000)).toEqual({ gender: 'male', ageYears: 27 });
});

test("only a minor's unbroken minute of rope is graded", () => {
  const gradeSession = (overrides, birthYear = 2018) =>
    gradeRopeSession(createSampleSession({ count: 110, ...overrides }), { gender: 'male', birthYear });
  expect(gradeSession({})).toEqual(gradeItem('rope', 110, BOY));
  expect([gradeSession({ pauseCount: 1 }), gradeSession({ mode: 'free' }), gradeSession({}, 1990)]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a change refers to the latest earlier test that measured the item', () => {
  const tests = [{ rope: 100, 'sit-and-reach': 5.3 }, { rope: 90 }, { rope: 95, 'sit-and-reach': 6.1 }].map(
    (values) => createTest(values),
  );
  expect(compareTests(tests).map(({ changes }) => changes)).toEqual([
    { rope: 5, 'sit-and-reach': 0.8 },
    { rope: -10 },
    {},
  ]);
});
