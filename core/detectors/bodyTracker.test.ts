import { describe, expect, it } from 'vitest';

import { createPosture, STANDING_POSTURE } from '@/core/animation/posture';
import { getFraction, interpolate } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import { CENTER_X, createFrames, createPose, createRaisedPosture } from '@/dev/testing/syntheticMotion';

import { createBodyTracker } from './bodyTracker';
import { createLimbTracker } from './limbTracker';

const CALIBRATION_MS = 1000;

/** Calibrates on a standing player, and returns the state after `durationMs` of `getPose`. */
function trackBody(durationMs: number, getPose: (timeMs: number) => Pose, poseRateHz = 30) {
  const tracker = createBodyTracker();
  const frames = createFrames(
    CALIBRATION_MS + durationMs,
    (timeMs) => [timeMs < CALIBRATION_MS ? createPose() : getPose(timeMs - CALIBRATION_MS)],
    { poseRateHz },
  );
  return frames
    .map(({ poses, timestampMs }) => tracker.processPose(poses[0], timestampMs, timestampMs < CALIBRATION_MS))
    .at(-1)!;
}

describe('createBodyTracker', () => {
  it('is neutral for a standing player', () => {
    expect(trackBody(500, () => createPose())).toMatchObject({
      bodyHeight: expect.closeTo(0.6),
      origin: { x: expect.closeTo(CENTER_X), y: expect.closeTo(0.9) },
      leanDeg: expect.closeTo(0),
      sideOffset: expect.closeTo(0),
      verticalOffset: expect.closeTo(0),
    });
  });

  it.each([-20, 20])('reports a lean of %i° without delay', (rollDeg) => {
    expect(trackBody(40, () => createPose(createPosture({ rollDeg }))).leanDeg).toBeCloseTo(rollDeg);
  });

  it('measures a step from the calibrated origin, in body heights', () => {
    expect(trackBody(5000, () => createPose(STANDING_POSTURE, { x: CENTER_X - 0.3 })).sideOffset).toBeCloseTo(
      -0.5,
    );
  });

  it('moves the origin with a player during calibration', () => {
    const tracker = createBodyTracker();
    tracker.processPose(createPose(), 0, true);
    expect(tracker.processPose(createPose(STANDING_POSTURE, { x: 0.4 }), 2000, true).origin.x).toBeCloseTo(
      0.4,
    );
  });

  it.each([
    [-0.2, 1000],
    [0.1, 300],
  ])('keeps the height and the standing level through a rise of %f for %i ms', (rise, durationMs) => {
    const { verticalOffset, bodyHeight } = trackBody(durationMs, () => createPose(createRaisedPosture(rise)));
    expect(Math.abs(verticalOffset - rise)).toBeLessThan(0.02);
    expect(bodyHeight).toBeCloseTo(0.6);
  });

  it('does not take a step away from the camera for a duck', () => {
    const { verticalOffset, bodyHeight } = trackBody(5000, (timeMs) => {
      const height = interpolate(0.6, 0.45, getFraction(timeMs, 0, 1000));
      return createPose(STANDING_POSTURE, { bodyHeight: height, floorY: 0.78 + 0.2 * height });
    });
    expect(verticalOffset).toBeCloseTo(0);
    expect(bodyHeight).toBeCloseTo(0.45);
  });

  it.each([10, 30, 60])(
    'measures hand speed in body heights per second at %i poses per second',
    (poseRateHz) => {
      const { hands } = trackBody(
        400,
        (timeMs) => createPose(createPosture({ rightHand: [timeMs / 1000 - 0.2, 0, 0.1] })),
        poseRateHz,
      );
      expect(hands.right.velocity).toEqual({ x: expect.closeTo(1), y: expect.closeTo(0) });
      expect(hands.left.speed).toBeCloseTo(0);
    },
  );

  it('reports limb positions unsmoothed', () => {
    const pose = createPose(createPosture({ leftHand: [-0.2, 0.2, 0], rightFoot: [0.2, 0.2, 0] }));
    const { hands, feet } = trackBody(40, () => pose);
    expect(pose[KEYPOINT.leftWrist]).toMatchObject(hands.left.position);
    expect(pose[KEYPOINT.rightAnkle]).toMatchObject(feet.right.position);
  });
});

describe('createLimbTracker', () => {
  function trackLimb(score: number, timestampMs: number) {
    const tracker = createLimbTracker();
    tracker.processKeypoint({ x: 0, y: 0, score: 1 }, 0, 1);
    return tracker.processKeypoint({ x: 0.2, y: 0, score }, timestampMs, 1);
  }

  it('keeps a blurred limb at a score that would not acquire it', () => {
    expect(trackLimb(0.3, 100)).toMatchObject({
      isVisible: true,
      speed: 2,
      previousPosition: { x: 0, y: 0 },
    });
    expect(createLimbTracker().processKeypoint({ x: 0, y: 0, score: 0.3 }, 0, 1).isVisible).toBe(false);
  });

  it('leaves a hidden limb at rest in its last position', () => {
    expect(trackLimb(0.1, 100)).toMatchObject({ isVisible: false, speed: 0, position: { x: 0, y: 0 } });
  });

  it('infers no stroke across a gap', () => {
    expect(trackLimb(1, 500)).toMatchObject({
      isVisible: true,
      speed: 0,
      previousPosition: { x: 0.2, y: 0 },
    });
  });
});
