import { afterEach, expect, test, vi } from 'vitest';

import { computeBodyMassIndex } from './bodyMassIndex';
import { createChartAxis } from './chartAxis';
import { getChartPeriod } from './chartPeriod';
import { summarizePeriod } from './summarizePeriod';
import { computeWeightTrend, getDailyWeights } from './weightTrend';

afterEach(() => vi.unstubAllEnvs());

// Santiago's clocks skip midnight on 2026-09-06.
test.each(['Asia/Kolkata', 'America/Los_Angeles', 'America/Santiago'])(
  'periods are whole local days in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const describePeriod = (...parameters) => {
      const { fromDate, toDate, intervals } = getChartPeriod(...parameters);
      return [fromDate, toDate, intervals.length];
    };
    expect(describePeriod('week', '2027-01-03', 0)).toEqual(['2026-12-28', '2027-01-03', 7]);
    expect(describePeriod('week', '2026-09-07', -1)).toEqual(['2026-08-31', '2026-09-06', 7]);
    expect(describePeriod('month', '2028-03-31', -1)).toEqual(['2028-02-01', '2028-02-29', 29]);
    expect(describePeriod('month', '2026-09-06', 0)).toEqual(['2026-09-01', '2026-09-30', 30]);
    expect(describePeriod('year', '2027-01-01', -1)).toEqual(['2026-01-01', '2026-12-31', 12]);
  },
);

test('an average includes rest days, and excludes days that have not begun', () => {
  const days = [
    { localDate: '2027-01-31', sessionCount: 2, durationSec: 62 * 60, calories: 300, count: 40 },
    { localDate: '2027-02-01', sessionCount: 1, durationSec: 20 * 60, calories: 110, count: 5 },
  ];
  const period = getChartPeriod('year', '2027-02-10', 0);
  const summary = summarizePeriod(period, days, 'minutes', '2027-02-10');
  expect(summary).toMatchObject({
    total: 82,
    dailyAverage: 2,
    sessionCount: 3,
    activeDayCount: 2,
    bestDayValue: 62,
  });
  expect(summary.intervals.slice(0, 3).map(({ dailyAverage }) => dailyAverage)).toEqual([2, 2, 0]);
  expect(summarizePeriod(period, days, 'calories', '2027-02-10').dailyAverage).toBe(10);
});

test.each([
  [0, 0, { start: 0, step: 1 }],
  [0, 20, { start: 0, step: 5 }],
  [0, 21, { start: 0, step: 6 }],
  [0, 930, { start: 0, step: 250 }],
  [64.7, 69.1, { start: 64, step: 2 }],
])('the axis from %d to %d has round steps', (minimum, maximum, expected) => {
  expect(createChartAxis(minimum, maximum)).toEqual(expected);
});

test.each([
  [53, 1990, 18.3, 'underweight'],
  [53.4, 1990, 18.5, 'healthy'],
  [72.2, 1990, 25, 'overweight'],
  [90, 2008, 31.1, 'obese'],
  [90, 2009, 31.1, undefined],
])('%d kg at 170 cm, born in %d, is BMI %d: %s', (weightKg, birthYear, value, category) => {
  expect(computeBodyMassIndex({ weightKg, heightCm: 170, birthYear }, 2027)).toEqual({ value, category });
});

test("the trend uses each day's last weight and the actual gaps, and needs a week", () => {
  const points = getDailyWeights([
    { date: '2027-01-01', weightKg: 70 },
    { date: '2027-01-02', weightKg: 96.9 },
    { date: '2027-01-02', weightKg: 69.9 },
    { date: '2027-01-21', weightKg: 68 },
  ]);
  expect(computeWeightTrend(points).changeKgPerWeek).toBeCloseTo(-0.7);
  expect(computeWeightTrend(points.slice(0, 2))).toBeNull();
  expect(computeWeightTrend([])).toBeNull();
});
