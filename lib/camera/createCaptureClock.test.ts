import { expect, it } from 'vitest';

import { createCaptureClock } from './createCaptureClock';

function convertTimestamps(samples) {
  const toCaptureTimeMs = createCaptureClock();
  return samples.map(([sensorTimestampMs, arrivalMs]) => toCaptureTimeMs(sensorTimestampMs, arrivalMs));
}

it("keeps the sensor's spacing when frames arrive late and in a burst", () => {
  const samples = [1000, 1200, 1201, 1202].map((arrivalMs, index) => [9e9 + index * 33, arrivalMs]);
  expect(convertTimestamps(samples)).toEqual([1000, 1033, 1066, 1099]);
});

it('increases strictly while a late first frame is corrected', () => {
  const samples = [1100, 1101, 1102, 1103, 1132].map((arrivalMs, index) => [index * 33, arrivalMs]);
  expect(convertTimestamps(samples)).toEqual([1100, 1101, 1102, 1103, 1132]);
  expect(convertTimestamps([samples[0], samples[0]])).toEqual([1100, 1101]);
});

it.each([
  ['restarts', [0, 1500]],
  ['stood still during a suspension', [5033, 61_000]],
  ['ran alone during a suspension', [65_000, 1033]],
])('follows a sensor clock that %s', (_, sample) => {
  expect(convertTimestamps([[5000, 1000], sample])).toEqual([1000, sample[1]]);
});

it('follows a sensor clock that drifts', () => {
  const samples = Array.from({ length: 10_000 }, (_, index) => [index * 33, index * 33.01]);
  expect(samples.at(-1)[1] - convertTimestamps(samples).at(-1)).toBeLessThan(1);
});
