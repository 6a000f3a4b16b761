import { fireEvent, render, screen } from '@testing-library/react-native';

import { WeightChart } from '@/components/weight/WeightChart';
import { getChartPeriod } from '@/core/health/chartPeriod';
import { summarizePeriod } from '@/core/health/summarizePeriod';
import { computeWeightTrend } from '@/core/health/weightTrend';
import { initializeI18n } from '@/lib/i18n/initializeI18n';

import { ActivityChart } from './ActivityChart';

function layOutChart(testId) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { width: 318 } } });
}

beforeAll(() => initializeI18n());
beforeEach(() => jest.useFakeTimers());

test('the activity chart scales to the goal and selects the pressed day', () => {
  const days = [{ localDate: '2027-01-05', sessionCount: 1, durationSec: 600, calories: 90, count: 800 }];
  const { intervals } = summarizePeriod(
    getChartPeriod('week', '2027-01-07', 0),
    days,
    'minutes',
    '2027-01-07',
  );
  const onSelect = jest.fn();
  render(
    <ActivityChart
      unit="week"
      metric="minutes"
      intervals={intervals}
      goal={40}
      description="Minutes"
      onSelect={onSelect}
    />,
  );
  layOutChart('activity-chart');
  expect(screen.getByText('40')).toBeTruthy();
  fireEvent(screen.getByTestId('activity-chart'), 'responderRelease', { nativeEvent: { locationX: 100 } });
  expect(onSelect).toHaveBeenCalledWith(intervals[1]);
});

test('the axis of the weight chart starts just below the lowest weight', () => {
  const points = [
    { date: '2027-01-01', weightKg: 70 },
    { date: '2027-01-21', weightKg: 68 },
  ];
  render(<WeightChart points={points} trend={computeWeightTrend(points)} />);
  layOutChart('weight-chart');
  expect(screen.getAllByText(/^\d+$/).map(({ props }) => props.children)).toEqual([
    '71',
    '70',
    '69',
    '68',
    '67',
  ]);
});
