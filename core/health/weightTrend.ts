import { daysInWeek } from 'date-fns/constants';

import { computeSum } from '@/core/math/scalar';
import type { WeightEntry } from '@/core/schemas/weight';
import { getDayIndex } from '@/core/time/dayIndex';

export type WeightPoint = Pick<WeightEntry, 'date' | 'weightKg'>;

export interface WeightTrend {
  changeKgPerWeek: number;
  /** The trend line's value at each point. */
  fittedWeightsKg: number[];
}

/** Keeps the last entry of each day. `entries` and the result are oldest first. */
export function getDailyWeights(entries: readonly WeightPoint[]): WeightPoint[] {
  return entries.filter(({ date }, index) => date !== entries[index + 1]?.date);
}

/** Fits a least-squares line over time. Returns null under a week, where daily fluctuation dominates. */
export function computeWeightTrend(points: readonly WeightPoint[]): WeightTrend | null {
  const dayIndices = points.map(({ date }) => getDayIndex(date));
  if (Math.max(...dayIndices) - Math.min(...dayIndices) < daysInWeek) return null;

  const meanDayIndex = computeSum(dayIndices) / points.length;
  const meanWeightKg = computeSum(points.map(({ weightKg }) => weightKg)) / points.length;
  const offsetsDays = dayIndices.map((dayIndex) => dayIndex - meanDayIndex);
  const slopeKgPerDay =
    computeSum(points.map(({ weightKg }, index) => offsetsDays[index] * (weightKg - meanWeightKg))) /
    computeSum(offsetsDays.map((offsetDays) => offsetDays ** 2));
  return {
    changeKgPerWeek: slopeKgPerDay * daysInWeek,
    fittedWeightsKg: offsetsDays.map((offsetDays) => meanWeightKg + slopeKgPerDay * offsetDays),
  };
}
