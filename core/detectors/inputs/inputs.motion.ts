import { describe, expect, it } from 'vitest';

import { getHipCenter } from '@/core/pose/measurements';
import { runDetector } from '@/dev/testing/detectorRuns';
import { addNoise, limitPoseRate, readLabeledTraces } from '@/dev/testing/recordedMotion';

import type { DetectorName } from '../registry';

const NO_JUMP_PATTERN = /^(idle|wave|walk|heel-raise|squat|lunge|toe-touch|run-in-place|side-|kick|golf)/;

it.each(readLabeledTraces(/^jump-in-place$/))(
  'jump fires once before each apex of $id',
  ({ frames, eventTimesMs }) => {
    const leadsMs = runDetector('jump', frames).repetitions.map(
      ({ timestampMs }, index) => eventTimesMs[index] - timestampMs,
    );
    expect(leadsMs).toHaveLength(eventTimesMs.length);
    expect(Math.min(...leadsMs)).toBeGreaterThan(0);
    expect(Math.max(...leadsMs)).toBeLessThan(350);
  },
);

describe.each<[DetectorName, RegExp]>([
  ['duck', /^(squat|toe-touch)$/],
  ['side-step', /^side-step$/],
  ['lean', /^side-lean$/],
])('%s', (name, movementPattern) => {
  it.each(readLabeledTraces(movementPattern))(
    'counts $id as recorded, at 10 poses per second and with noise',
    ({ frames, expectedCounts }) => {
      for (const variant of [frames, limitPoseRate(frames, 10, 1), addNoise(frames, 0.003, 1)]) {
        expect(runDetector(name, variant).repetitions).toHaveLength(expectedCounts[0]);
      }
    },
  );
});

it.each(readLabeledTraces(/^side-step$/))(
  'side-step reports the direction of $id in time',
  ({ frames, eventTimesMs }) => {
    const [{ timestampMs, velocity }] = runDetector('side-step', frames).repetitions;
    const travel = getHipCenter(frames.at(-1)!.poses[0]).x - getHipCenter(frames[0].poses[0]).x;
    expect(Math.sign(velocity!.x)).toBe(Math.sign(travel));
    expect(timestampMs - eventTimesMs[0]).toBeLessThanOrEqual(100);
  },
);

it.each<[DetectorName, RegExp]>([
  ['jump', NO_JUMP_PATTERN],
  ['duck', /^(idle|wave|walk|heel-raise|rope|jumping-jack|run-in-place|side-|kick)/],
  ['side-step', /^(heel-raise|squat|toe-touch|run-in-place|jump-in-place|side-lean|side-twist)/],
  ['lean', /^(idle|wave|heel-raise|rope|jumping-jack|run-in-place|side-step|side-twist)/],
])('%s never fires in the traces %s', (name, idPattern) => {
  const traces = readLabeledTraces(/./).filter(({ id }) => idPattern.test(id));
  expect(traces.length).toBeGreaterThan(0);
  expect(
    traces.filter(({ frames }) => runDetector(name, frames).repetitions.length > 0).map(({ id }) => id),
  ).toEqual([]);
});

it.each([10, 15])('jump never fires without a jump at %i poses per second', (poseRateHz) => {
  for (const { id, frames } of readLabeledTraces(/./).filter(({ id }) => NO_JUMP_PATTERN.test(id)))
    expect(runDetector('jump', limitPoseRate(frames, poseRateHz, 1)).repetitions, id).toEqual([]);
});
