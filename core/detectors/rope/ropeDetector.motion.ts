import { describe, expect, it } from 'vitest';

import { computeSum } from '@/core/math/scalar';
import type { PoseFrame } from '@/core/pose/types';
import { addNoise, limitPoseRate, readLabeledTraces, type LabeledTrace } from '@/dev/testing/recordedMotion';

import { replayDetector } from '../replayDetector';
import { createRopeDetector } from './ropeDetector';

const SEEDS = [1, 2, 3, 4];
const MAX_ERROR_PERCENT = 3;

const skippingTraces = readLabeledTraces(/^(rope|jump-in-place|hop-in-place)$/);
const otherTraces = readLabeledTraces(
  /^(none|squat|lunge|toe-touch|side-.*|golf-.*|sit-up|push-up|punch|swim-.*|sword-swing)$/,
);

describe.each<[string, (frames: PoseFrame[], seed: number) => PoseFrame[]]>([
  ['as recorded', (frames) => frames],
  ['at 15 poses per second', (frames, seed) => limitPoseRate(frames, 15, seed)],
  ['at 10 poses per second', (frames, seed) => limitPoseRate(frames, 10, seed)],
  ['with noise of 0.5% of the body height', (frames, seed) => addNoise(frames, 0.005, seed)],
])('rope %s', (_description, changeFrames) => {
  /** Returns the count of each player, from left to right, for each seed. */
  const countJumps = ({ frames, expectedCounts }: LabeledTrace) =>
    SEEDS.map((seed) =>
      replayDetector(createRopeDetector, changeFrames(frames, seed), expectedCounts.length === 2 ? 2 : 1)
        .map(({ length }) => length)
        .reverse(),
    );

  it(`has at most ${MAX_ERROR_PERCENT}% error`, () => {
    const errors = skippingTraces.flatMap((trace) =>
      countJumps(trace).flatMap((counts) =>
        counts.map((count, index) => Math.abs(count - trace.expectedCounts[index])),
      ),
    );
    const expectedTotal =
      SEEDS.length * computeSum(skippingTraces.flatMap(({ expectedCounts }) => expectedCounts));
    expect((100 * computeSum(errors)) / expectedTotal).toBeLessThanOrEqual(MAX_ERROR_PERCENT);
  });

  it('counts nothing in other movement', () => {
    expect(
      otherTraces.filter((trace) => computeSum(countJumps(trace).flat()) > 0).map(({ id }) => id),
    ).toEqual([]);
  });
});
