import { expect, it } from 'vitest';

import { sampleAnimation } from '@/core/animation/animation';
import { turnAnimation } from '@/core/animation/keyframeHelpers';
import { RUN_IN_PLACE_ANIMATION } from '@/core/animation/movements/runInPlace';
import { clamp, computeSum } from '@/core/math/scalar';
import type { PoseFrame } from '@/core/pose/types';
import { createAnimationFrames, runDetector } from '@/dev/testing/detectorRuns';
import { exchangeLegs } from '@/dev/testing/exchangeLegs';
import { createFrames, createPose } from '@/dev/testing/syntheticMotion';

const countSteps = (frames: PoseFrame[]) => runDetector('run-in-place', frames).repetitions.length;
const createRun = (yawDeg: number, poseRateHz = 30) =>
  createAnimationFrames(turnAnimation(RUN_IN_PLACE_ANIMATION, yawDeg), { loopCount: 50, poseRateHz });

it.each([10, 15, 30])(
  'counts 100 steps with exchanged legs in front view at %i poses per second',
  (poseRateHz) => {
    expect(countSteps(exchangeLegs(createRun(0, poseRateHz), 600, 1))).toBe(100);
  },
);

it('has a mean error of at most 4 in 100 steps with briefly exchanged legs in side view', () => {
  const errors = [1, 2, 3, 4].map((seed) =>
    Math.abs(countSteps(exchangeLegs(createRun(90), 130, seed)) - 100),
  );
  expect(computeSum(errors) / errors.length).toBeLessThanOrEqual(4);
});

it.each([10, 15, 30])('loses no step of a sudden sprint at %i poses per second', (poseRateHz) => {
  // 8 steps at 2 a second, 20 at 5 a second, and 8 at 2 a second.
  const getStepCount = (timeMs: number) => timeMs / 500 + (3 * clamp(timeMs - 4000, 0, 4000)) / 1000;
  const { durationMs } = RUN_IN_PLACE_ANIMATION;
  const frames = createFrames(
    11_900,
    (timeMs) => [
      createPose(sampleAnimation(RUN_IN_PLACE_ANIMATION, (getStepCount(timeMs) * durationMs) / 2)),
    ],
    { poseRateHz },
  );
  expect(countSteps(frames)).toBe(36);
});
