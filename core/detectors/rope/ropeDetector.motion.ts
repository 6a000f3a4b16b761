import { describe, expect, it } from 'vitest';

import { computeSum } from '@/core/math/scalar';
import type { PoseFrame } from '@/core/pose/types';
import {
  addNoise,
  addStalls,
  limitPoseRate,
  readLabeledTraces,
  type LabeledTrace,
} from '@/dev/testing/recordedMotion';

import { replayDetector } from '../replayDetector';
import { createRopeDetector } from './ropeDetector';

const SEEDS = [1, 2, 3, 4];
const MAX_ERROR_PERCENT = 3;
const MAX_LOOP_ERROR_PERCENT = 1;
const LOOP_DURATION_MS = 40_000;

const skippingTraces = readLabeledTraces(/^(rope|jump-in-place|hop-in-place)$/);
const otherTraces = readLabeledTraces(
  /^(none|squat|lunge|toe-touch|side-.*|golf-.*|sit-up|push-up|punch|swim-.*|sword-swing)$/,
);

/** Plays the inner jumps of a trace forwards and backwards in turn, so that none is cut off by the trace's ends. */
function createLoop({ frames }: LabeledTrace) {
  const timesMs = replayDetector(createRopeDetector, frames)[0].map(({ timestampMs }) => timestampMs);
  const [startMs, endMs] = [timesMs.slice(0, 2), timesMs.slice(-2)].map((pair) => computeSum(pair) / 2);
  const segment = frames.filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs);
  const passCount = Math.ceil(LOOP_DURATION_MS / (endMs - startMs));
  const passes = Array.from({ length: passCount }, (_, index) =>
    index % 2 === 0 ? segment : [...segment].reverse(),
  ).flat();
  const intervalMs = (endMs - startMs) / segment.length;
  return {
    frames: [...Array(30).fill(passes[0]), ...passes, ...Array(60).fill(passes.at(-1))].map(
      (frame, index) => ({ ...frame, timestampMs: index * intervalMs }),
    ),
    expectedCount: passCount * (timesMs.length - 2),
  };
}

const loops = skippingTraces.filter(({ id }) => id.startsWith('rope')).map(createLoop);

describe.each<[string, (frames: PoseFrame[], seed: number) => PoseFrame[]]>([
  ['as recorded', (frames) => frames],
  ['at 15 poses per second', (frames, seed) => limitPoseRate(frames, 15, seed)],
  ['at 10 poses per second', (frames, seed) => limitPoseRate(frames, 10, seed)],
  ['with noise of 0.5% of the body height', (frames, seed) => addNoise(frames, 0.005, seed)],
  ['with stalls', addStalls],
])('rope %s', (_description, changeFrames) => {
  /** Returns the count of each player, from left to right, for each seed. */
  const countJumps = ({ frames, expectedCounts }: LabeledTrace) =>
    SEEDS.map((seed) =>
      replayDetector(createRopeDetector, changeFrames(frames, seed), expectedCounts.length === 2 ? 2 : 1)
        .map(({ length }) => length)
        .reverse(),
    );

  it.each([
    { name: 'all skipping', traces: skippingTraces },
    { name: 'speed skipping', traces: skippingTraces.filter(({ id }) => id === 'rope-12') },
  ])(`has at most ${MAX_ERROR_PERCENT}% error in $name`, ({ traces }) => {
    const errors = traces.flatMap((trace) =>
      countJumps(trace).flatMap((counts) =>
        counts.map((count, index) => Math.abs(count - trace.expectedCounts[index])),
      ),
    );
    const expectedTotal = SEEDS.length * computeSum(traces.flatMap(({ expectedCounts }) => expectedCounts));
    expect((100 * computeSum(errors)) / expectedTotal).toBeLessThanOrEqual(MAX_ERROR_PERCENT);
  });

  it(`has at most ${MAX_LOOP_ERROR_PERCENT}% error in long series`, () => {
    const errors = loops.map(({ frames, expectedCount }, seed) =>
      Math.abs(replayDetector(createRopeDetector, changeFrames(frames, seed))[0].length - expectedCount),
    );
    const expectedTotal = computeSum(loops.map(({ expectedCount }) => expectedCount));
    expect((100 * computeSum(errors)) / expectedTotal).toBeLessThanOrEqual(MAX_LOOP_ERROR_PERCENT);
  });

  it('counts nothing in other movement', () => {
    expect(
      otherTraces.filter((trace) => computeSum(countJumps(trace).flat()) > 0).map(({ id }) => id),
    ).toEqual([]);
  });
});
