import { describe, expect, it, vi } from 'vitest';

import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { KEYPOINT } from '@/core/pose/keypoints';
import { createFrames, createPose, setScores } from '@/dev/testing/syntheticMotion';

import { createSkeletonDetector } from './createSkeletonDetector';
import { createMotionHistory } from './motionHistory';
import { getHipHeight, getWristHeight, isStanding, mergeJoint } from './signals';
import { createSkeletonTracker, MAX_POSE_GAP_MS, type Skeleton } from './skeleton';

const STANDING_POSE = createPose();

describe('createSkeletonTracker', () => {
  it.each([0.3, 700])('expresses a body of height %f in body heights from the hips', (bodyHeight) => {
    const skeleton = createSkeletonTracker()(createPose(STANDING_POSTURE, { bodyHeight }), 0)!;
    expect(skeleton.bodyHeight / bodyHeight).toBeCloseTo(1);
    expect(skeleton.shoulderCenter).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-0.3) });
    expect(getHipHeight(skeleton)).toBeCloseTo(0.48);
    expect(isStanding(skeleton)).toBe(true);
  });

  it('takes the height from the torso while the legs are hidden', () => {
    const skeleton = createSkeletonTracker()(setScores(STANDING_POSE, KEYPOINT.leftKnee, 0.1), 0);
    expect(skeleton).toMatchObject({ hasVisibleLeg: false, bodyHeight: expect.closeTo(0.6) });
  });

  it('skips unusable input without changing its state', () => {
    const trackSkeleton = createSkeletonTracker();
    trackSkeleton(STANDING_POSE, 0);
    expect(trackSkeleton(STANDING_POSE, 0)).toBeNull();
    expect(trackSkeleton(STANDING_POSE, NaN)).toBeNull();
    expect(trackSkeleton(STANDING_POSE.slice(0, 12), 10)).toBeNull();
    expect(trackSkeleton(setScores(STANDING_POSE, 0, 0), 20)).toBeNull();
    expect(
      trackSkeleton(
        STANDING_POSE.map((keypoint) => ({ ...keypoint, x: NaN })),
        30,
      ),
    ).toBeNull();
    expect(trackSkeleton(STANDING_POSE, 40)).toMatchObject({
      elapsedMs: 40,
      bodyHeight: expect.closeTo(0.6),
    });
  });
});

it.each([
  [MAX_POSE_GAP_MS, 1],
  [MAX_POSE_GAP_MS + 1, 2],
  [-100, 2],
])('creates, for two poses %i ms apart, %i handlers', (intervalMs, expectedHandlerCount) => {
  const createHandler = vi.fn(() => () => []);
  const detector = createSkeletonDetector(createHandler);
  detector.processPose(STANDING_POSE, 5000);
  detector.processPose(STANDING_POSE, 5000 + intervalMs);
  expect(createHandler).toHaveBeenCalledTimes(expectedHandlerCount);
});

it('merges a joint towards the side that the model sees', () => {
  const skeleton = createSkeletonTracker()(setScores(STANDING_POSE, KEYPOINT.rightAnkle, 0.05), 0)!;
  expect(mergeJoint(skeleton, 'ankle').x).toBeCloseTo(skeleton.left.ankle.x);
  expect(mergeJoint(skeleton, 'knee').x).toBeCloseTo(0);
});

describe('createMotionHistory', () => {
  const selectWrist = ({ right }: Skeleton) => right.wrist;

  function recordWrist(getHeight: (timeMs: number, frameIndex: number) => number, poseRateHz = 30) {
    const trackSkeleton = createSkeletonTracker();
    const history = createMotionHistory();
    const frames = createFrames(
      1000,
      (timeMs, index) => [createPose(createPosture({ rightHand: [0.1, getHeight(timeMs, index), 0] }))],
      { poseRateHz },
    );
    for (const { poses, timestampMs } of frames) history.addSkeleton(trackSkeleton(poses[0], timestampMs)!);
    return history;
  }

  it.each([10, 30, 60])(
    'measures velocity in body heights per second at %i poses per second',
    (poseRateHz) => {
      const { velocity } = recordWrist((timeMs) => timeMs / 2000 - 0.25, poseRateHz).getMotion(selectWrist);
      expect(velocity).toEqual({ x: expect.closeTo(0), y: expect.closeTo(-0.5) });
    },
  );

  it('finds the peak speed only within windowMs', () => {
    const history = recordWrist((timeMs) => Math.min(timeMs, 500) / 1000 - 0.25);
    expect(history.getPeakMotion(selectWrist, 800).speed).toBeCloseTo(1);
    expect(history.getPeakMotion(selectWrist, 200).speed).toBeCloseTo(0);
  });

  it('excludes a one-frame outlier from the maximum', () => {
    const history = recordWrist((_timeMs, frameIndex) => (frameIndex === 20 ? 0.3 : 0.1));
    expect(history.getMaximum(({ right }) => getWristHeight(right), 1000)).toBeCloseTo(0.1);
  });

  it.each([
    [30, 0.1],
    [10, 0.22],
  ])('at %i poses per second, a one-frame peak lasts for holdMs at %f', (poseRateHz, expectedHeight) => {
    const history = recordWrist((_timeMs, frameIndex) => (frameIndex === 5 ? 0.3 : 0.1), poseRateHz);
    expect(history.getMaximum(({ right }) => getWristHeight(right), 1000, 40)).toBeCloseTo(expectedHeight, 1);
  });
});
