import { init } from 'i18next';
import { expect, test } from 'vitest';

import { createSampleSession } from '@/dev/database/sampleRecords';
import { ENGLISH } from '@/lib/i18n/english';

import { describeResult } from './describeResult';
import { formatMeasurement, formatUnrankedReason } from './formatSession';

await init({ lng: 'en', resources: { en: { translation: ENGLISH } } });

const NEW_RECORD = { isNewRecord: true, previousBest: {} };

test.each([
  [{}, NEW_RECORD, 'New record! 50 jumps.'],
  [{ count: 1 }, NEW_RECORD, 'New record! 1 jump.'],
  [{ activity: 'golf', score: 1200 }, NEW_RECORD, 'New record! 1200 points.'],
  [{}, { isNewRecord: true, previousBest: null }, '50 jumps. To continue, hold one arm up and point right.'],
  [{ mode: 'count', target: 50, durationSec: 24 }, NEW_RECORD, 'New record! 50 jumps in 24 seconds.'],
  [{ playerMode: 'competitive', playerResults: [{ count: 20 }, { count: 30 }] }, NEW_RECORD, 'Right wins!'],
])('the voice describes %o', (overrides, outcome, expectedText) => {
  expect(describeResult(createSampleSession(overrides), outcome)).toBe(expectedText);
});

test.each([
  [{}, null],
  [{ pauseCount: 1 }, 'Unranked: the session was paused.'],
  [{ target: 180 }, 'Leaderboards take “60 s” sessions only.'],
  [{ mode: 'free', target: 0, pauseCount: 1 }, 'Leaderboards take “60 s” sessions only.'],
])('Result says why %o is on no leaderboard', (overrides, expectedText) => {
  expect(formatUnrankedReason(createSampleSession(overrides))).toBe(expectedText);
});

test.each([
  ['metric', '1,000 m'],
  ['imperial', '1,094 yd'],
])('Result shows a distance in %s units', (unitSystem, expectedText) => {
  expect(formatMeasurement({ value: 1000, unit: 'meters' }, unitSystem)).toBe(expectedText);
});
