import { expect, test } from 'vitest';

import { getBoard } from './getBoard';

test.each([
  ['daily', '2026-12-17T18:29Z', 'Asia/Kolkata', '2026-12-17', '2026-12-16T18:30Z', '2026-12-17T18:30Z'],
  ['daily', '2026-12-17T18:30Z', 'Asia/Kolkata', '2026-12-18', '2026-12-17T18:30Z', '2026-12-18T18:30Z'],
  ['daily', '2026-10-25T22:50Z', 'Europe/Berlin', '2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z'],
  ['weekly', '2027-01-03T23:59Z', 'UTC', '2026-12-28', '2026-12-28T00:00Z', '2027-01-04T00:00Z'],
  ['weekly', '2027-01-03T16:00Z', 'Asia/Shanghai', '2027-01-04', '2027-01-03T16:00Z', '2027-01-10T16:00Z'],
] as const)('the %s board at %s in %s starts on %s', (period, time, timeZone, date, start, end) => {
  expect(getBoard('rope', period, Date.parse(time), timeZone)).toEqual({
    id: `rope_${period}_${date}`,
    activity: 'rope',
    timeRange: { startMs: Date.parse(start), endMs: Date.parse(end) },
  });
});

test('the all-time board has no period', () => {
  expect(getBoard('golf', 'allTime', 0, 'UTC')).toEqual({
    id: 'golf_allTime',
    activity: 'golf',
    timeRange: null,
  });
});
