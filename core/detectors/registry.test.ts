import { describe, expect, it } from 'vitest';

import { createAnimation, mirrorAnimation } from '@/core/animation/animation';
import { MOVEMENTS } from '@/core/animation/movements/registry';
import { COCO_KEYPOINT_COUNT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import {
  changePoses,
  createAnimationFrames,
  reflectPose,
  runAnimation,
  runDetector,
} from '@/dev/testing/detectorRuns';
import { setScores } from '@/dev/testing/syntheticMotion';

import { DETECTOR_NAMES } from './registry';

const LOOP_COUNT = 5;
/** In image heights: 0.5% of the default figure's height. */
const NOISE = 0.003;

const POSE_FAULTS: [string, (pose: Pose) => Pose][] = [
  ['NaN coordinates', (pose) => pose.map((keypoint) => ({ ...keypoint, y: NaN }))],
  [
    'one infinite coordinate',
    (pose) => pose.map((keypoint, index) => (index === 11 ? { ...keypoint, x: Infinity } : keypoint)),
  ],
  ['missing keypoints', (pose) => pose.slice(0, 9)],
  ['no keypoints', () => []],
  ['zero scores', (pose) => setScores(pose, 0, 0)],
  ['coincident keypoints', (pose) => pose.map(() => pose[0])],
];

describe.each(DETECTOR_NAMES)('%s', (name) => {
  const { animation, repetitionCount } = MOVEMENTS[name];
  const expectedCount = LOOP_COUNT * repetitionCount;
  const frames = createAnimationFrames(animation, { loopCount: LOOP_COUNT });

  describe.each([10, 15, 30, 60])('at %i poses per second', (poseRateHz) => {
    const options = { loopCount: LOOP_COUNT, poseRateHz };

    it('counts its animation and rejects nothing', () => {
      const { repetitions, rejectionReasons } = runAnimation(name, animation, options);
      expect(repetitions).toHaveLength(expectedCount);
      expect(rejectionReasons).toEqual([]);
    });

    it('counts the movement on the other side of the body', () => {
      expect(runAnimation(name, mirrorAnimation(animation), options).repetitions).toHaveLength(expectedCount);
    });

    it('counts with keypoint noise', () => {
      expect(runAnimation(name, animation, { ...options, noise: NOISE }).repetitions).toHaveLength(
        expectedCount,
      );
    });

    it('counts nothing for a player who stands still', () => {
      expect(
        runAnimation(name, createAnimation(3000, { 0: {} }), { ...options, noise: NOISE }).repetitions,
      ).toEqual([]);
    });
  });

  it('counts in a reflected image', () => {
    expect(runDetector(name, changePoses(frames, reflectPose)).repetitions).toHaveLength(expectedCount);
  });

  it.each([
    { x: 0.4, floorY: 0.7, bodyHeight: 0.3 },
    { x: 270, floorY: 900, bodyHeight: 700 },
  ])('counts a body of height $bodyHeight at x = $x', (placement) => {
    expect(runAnimation(name, animation, { loopCount: LOOP_COUNT, placement }).repetitions).toHaveLength(
      expectedCount,
    );
  });

  it('needs only the COCO keypoints', () => {
    const cocoFrames = changePoses(frames, (pose) => pose.slice(0, COCO_KEYPOINT_COUNT));
    expect(runDetector(name, cocoFrames).repetitions).toHaveLength(expectedCount);
  });

  it('reports increasing timestamps, finite values and an intensity in [0, 1]', () => {
    let previousTimestampMs = -Infinity;
    for (const event of runDetector(name, frames).repetitions) {
      const { timestampMs, position = {}, velocity = {}, intensity = 0, distanceCm = 0 } = event;
      expect(timestampMs).toBeGreaterThan(previousTimestampMs);
      expect(
        [distanceCm, ...Object.values(position), ...Object.values(velocity)].every(Number.isFinite),
      ).toBe(true);
      expect(intensity).toBeGreaterThanOrEqual(0);
      expect(intensity).toBeLessThanOrEqual(1);
      previousTimestampMs = timestampMs;
    }
  });

  it.each(POSE_FAULTS)('emits nothing for poses with %s', (_description, applyFault) => {
    expect(runDetector(name, changePoses(frames, applyFault))).toEqual({
      repetitions: [],
      rejectionReasons: [],
    });
  });

  it.each(POSE_FAULTS)('keeps its count when every seventh pose has %s', (_description, applyFault) => {
    const faultyFrames = changePoses(frames, (pose, index) => (index % 7 === 0 ? applyFault(pose) : pose));
    expect(runDetector(name, faultyFrames).repetitions).toHaveLength(expectedCount);
  });

  it('counts nothing for a 30 s gap and resumes after it', () => {
    const offsetMs = frames[frames.length - 1].timestampMs + 30_000;
    const laterFrames = frames.map((frame) => ({ ...frame, timestampMs: frame.timestampMs + offsetMs }));
    expect(runDetector(name, [...frames, ...laterFrames]).repetitions).toHaveLength(2 * expectedCount);
  });

  it('counts a frame that arrives twice only once', () => {
    expect(
      runDetector(
        name,
        frames.flatMap((frame) => [frame, frame]),
      ).repetitions,
    ).toHaveLength(expectedCount);
  });
});
