import { expect, test } from 'vitest';

import { createSampleSession } from '@/dev/database/sampleRecords';

import { summarizeSession } from './sessionSummary';

test.each([
  ['workout', 40, 40],
  ['workout', 0, null],
  ['fitness-test', 150, null],
])('a %s with a count of %d has the record value %s', (activity, count, expectedValue) => {
  expect(summarizeSession(createSampleSession({ activity, count })).recordValue).toBe(expectedValue);
});
