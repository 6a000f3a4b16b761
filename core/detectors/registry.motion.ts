import { describe, expect, it } from 'vitest';

import { computeSum } from '@/core/math/scalar';
import type { PoseFrame } from '@/core/pose/types';
import { runDetector } from '@/dev/testing/detectorRuns';
import { addNoise, limitPoseRate, readLabeledTraces } from '@/dev/testing/recordedMotion';

import { DETECTOR_NAMES, type DetectorName } from './registry';

const MAX_DELAY_MS = 100;
const EXERCISE_NAMES: DetectorName[] = [
  'jumping-jack',
  'squat',
  'sit-up',
  'push-up',
  'high-knees',
  'run-in-place',
  'lunge',
  'toe-touch',
  'knee-to-elbow',
];
const GESTURE_NAMES: DetectorName[] = [
  'kick',
  'golf-swing',
  'golf-putt',
  'basketball-shot',
  'swim-freestyle',
];

/** By detector, the other exercise that contains its whole movement. */
const CONTAINING_EXERCISES: Partial<Record<DetectorName, DetectorName>> = {
  'high-knees': 'knee-to-elbow',
  'run-in-place': 'high-knees',
};

const traces = readLabeledTraces(/./);
const getTraces = (...movements: string[]) => traces.filter(({ movement }) => movements.includes(movement));
const countRepetitions = (name: DetectorName, frames: PoseFrame[]) =>
  runDetector(name, frames).repetitions.length;

describe.each<DetectorName>([...EXERCISE_NAMES, ...GESTURE_NAMES, 'long-jump'])('%s', (name) => {
  it.each(getTraces(name))(
    'counts $id as recorded, at 15 and 10 poses per second, and with noise',
    ({ frames, expectedCounts }) => {
      const variants = [
        frames,
        limitPoseRate(frames, 15, 1),
        limitPoseRate(frames, 10, 1),
        addNoise(frames, 0.003, 1),
      ];
      expect(variants.map((variant) => countRepetitions(name, variant))).toEqual(
        Array(4).fill(expectedCounts[0]),
      );
    },
  );
});

it.each(EXERCISE_NAMES)('%s counts no other exercise, walking or waving', (name) => {
  const otherTraces = [
    ...getTraces(...EXERCISE_NAMES.filter((other) => other !== name && other !== CONTAINING_EXERCISES[name])),
    ...traces.filter(({ id }) => /^(walk|wave|idle|heel-raise)/.test(id)),
  ];
  expect(otherTraces.filter(({ frames }) => countRepetitions(name, frames) > 0).map(({ id }) => id)).toEqual(
    [],
  );
});

// An idle person shifts their feet, which is a side step.
it.each(traces.filter(({ id }) => /^(idle|negative-01)/.test(id)))(
  'no detector but side-step fires in $id',
  ({ frames }) => {
    expect(
      DETECTOR_NAMES.filter((name) => name !== 'side-step' && countRepetitions(name, frames) > 0),
    ).toEqual([]);
  },
);

describe.each<[DetectorName, string]>([
  ...GESTURE_NAMES.map((name): [DetectorName, string] => [name, name]),
  ['punch', 'punch'],
  ['racket-swing', 'sword-swing'],
  ['racket-swing', 'bat-swing'],
])('%s on recorded %s', (name, movement) => {
  it.each(getTraces(movement))(
    'fires at most 100 ms after each decisive moment of $id',
    ({ frames, eventTimesMs }) => {
      const delaysMs = runDetector(name, frames).repetitions.map(
        ({ timestampMs }) =>
          eventTimesMs
            .map((timeMs) => timestampMs - timeMs)
            .sort((first, second) => Math.abs(first) - Math.abs(second))[0],
      );
      expect(delaysMs).not.toEqual([]);
      expect(Math.max(...delaysMs)).toBeLessThanOrEqual(MAX_DELAY_MS);
    },
  );

  it('finds at least 80% of the movements and no extra one', () => {
    const count = computeSum(getTraces(movement).map(({ frames }) => countRepetitions(name, frames)));
    const expectedCount = computeSum(getTraces(movement).map(({ expectedCounts }) => expectedCounts[0]));
    expect(count).toBeGreaterThanOrEqual(0.8 * expectedCount);
    expect(count).toBeLessThanOrEqual(expectedCount);
  });
});

describe.each([10, 15])('at %i poses per second', (poseRateHz) => {
  const VARIANT_COUNT = 20;
  const createVariants = (frames: PoseFrame[]) =>
    Array.from({ length: VARIANT_COUNT }, (_, index) => limitPoseRate(frames, poseRateHz, index + 1));

  it('racket-swing finds 85% of the swings, and 70% within 100 ms', () => {
    const errorsMs = getTraces('sword-swing', 'bat-swing', 'throw').flatMap(({ frames, eventTimesMs }) =>
      createVariants(frames).flatMap((variant) => {
        const { repetitions } = runDetector('racket-swing', variant);
        return eventTimesMs.map((timeMs) =>
          Math.min(...repetitions.map(({ timestampMs }) => Math.abs(timestampMs - timeMs))),
        );
      }),
    );
    const getShareWithin = (maxErrorMs: number) =>
      errorsMs.filter((errorMs) => errorMs <= maxErrorMs).length / errorsMs.length;
    expect(getShareWithin(300)).toBeGreaterThanOrEqual(0.85);
    expect(getShareWithin(MAX_DELAY_MS)).toBeGreaterThanOrEqual(0.7);
  });

  it('jump finds 95% of the jumps', () => {
    const jumpTraces = getTraces('jump-in-place');
    const counts = jumpTraces.flatMap(({ frames }) =>
      createVariants(frames).map((variant) => countRepetitions('jump', variant)),
    );
    const expectedCount =
      VARIANT_COUNT * computeSum(jumpTraces.map(({ expectedCounts }) => expectedCounts[0]));
    expect(computeSum(counts)).toBeGreaterThanOrEqual(0.95 * expectedCount);
    expect(computeSum(counts)).toBeLessThanOrEqual(expectedCount);
  });
});

it.each(getTraces('throw'))(
  'racket-swing follows the throwing arm of $id, and fires last within 100 ms of the release',
  ({ frames, eventTimesMs }) => {
    const { repetitions } = runDetector('racket-swing', frames);
    expect(repetitions.filter(({ side }) => side === 'left')).toEqual([]);
    expect(Math.abs(repetitions.at(-1)!.timestampMs - eventTimesMs[0])).toBeLessThanOrEqual(MAX_DELAY_MS);
  },
);

it.each(traces.filter(({ id }) => id.startsWith('kick-10')))(
  'reports the kicking foot of $id, not the supporting one',
  ({ frames }) => {
    for (const variant of [
      frames,
      ...[1, 2, 3, 4].flatMap((seed) =>
        [10, 15].map((poseRateHz) => limitPoseRate(frames, poseRateHz, seed)),
      ),
    ]) {
      expect(runDetector('kick', variant).repetitions).toMatchObject([{ side: 'right' }]);
    }
  },
);
