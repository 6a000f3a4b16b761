import { afterAll, describe, expect, it } from 'vitest';

import { createPosture } from '@/core/animation/posture';
import { getDistance, getJointAngleDeg } from '@/core/math/geometry';
import { JOINTS, KEYPOINT, SIDES } from '@/core/pose/keypoints';
import { convertPoseToStage } from '@/core/session/stage';
import { createBitmap, createCameraFrame } from '@/dev/pose/createCameraFrame';
import { createNodeRuntime } from '@/dev/pose/createNodeRuntime';
import { drawMarkers, MARKED_KEYPOINTS, MARKER_NETWORK } from '@/dev/pose/markerNetwork';
import { createPose } from '@/dev/testing/syntheticMotion';

import { estimatePoses } from './estimatePoses';

const runtime = createNodeRuntime();
const models = await runtime.loadPoseModels();
models.landmark.network = MARKER_NETWORK;
afterAll(runtime.terminate);

const OPTIONS = { playerCount: 1, framing: 'full-body' };
const LEFT_ARM_RAISED = createPosture({ leftHand: [-0.15, 0.22, 0] });

const LAYOUTS = {
  'RGBA, as on Android': {},
  'RGBA with padded rows': { paddingPx: 13 },
  'mirrored, padded BGRA, as on iOS': {
    pixelFormat: 'rgb-bgra-8-bit',
    hasMirroredPixels: true,
    paddingPx: 16,
  },
  'rotated by 90°': { orientation: 'right' },
  'rotated by 180°': { orientation: 'down' },
  'rotated by 270°': { orientation: 'left' },
  'mirrored and rotated by 90°': { orientation: 'right', hasMirroredPixels: true, paddingPx: 4 },
};

function trackStillFrame(frame) {
  globalThis.poseEstimationState = undefined;
  for (let timestampMs = 0; timestampMs < 1000; timestampMs += 66) {
    const poseFrame = estimatePoses(frame, timestampMs, models, OPTIONS);
    if (poseFrame.poses.length > 0) return poseFrame;
  }
  throw new Error('No body was acquired within 1000 ms.');
}

function getElbowAngleDeg(pose, side) {
  const { shoulder, elbow, wrist } = JOINTS[side];
  return getJointAngleDeg(pose[shoulder], pose[elbow], pose[wrist]);
}

describe.each([
  { width: 480, height: 640 },
  { width: 960, height: 540 },
])('an upright scene of $width x $height', (size) => {
  const aspectRatio = size.width / size.height;
  // A camera sees the reverse of the mirror view that createPose returns.
  const expectedPose = createPose(LEFT_ARM_RAISED, { x: aspectRatio / 2 - 0.04 }).map((keypoint) => ({
    ...keypoint,
    x: aspectRatio - keypoint.x,
  }));
  const scene = drawMarkers(expectedPose, size);

  it.each(Object.entries(LAYOUTS))('gives the same pose from a buffer that is %s', (_, layout) => {
    const frame = trackStillFrame(createCameraFrame(scene, layout));
    const [pose] = frame.poses;

    expect(frame.aspectRatio).toBe(aspectRatio);
    for (const index of MARKED_KEYPOINTS) {
      expect(getDistance(pose[index], expectedPose[index])).toBeLessThan(0.002);
    }
    for (const side of SIDES) {
      expect(Math.abs(getElbowAngleDeg(pose, side) - getElbowAngleDeg(expectedPose, side))).toBeLessThan(1);
    }
    expect(pose[KEYPOINT.leftShoulder].y).toBeLessThan(pose[KEYPOINT.leftHip].y);
    expect(convertPoseToStage(pose, size, aspectRatio)[KEYPOINT.leftWrist].x).toBeLessThan(size.width / 2);
  });
});

it('finds nobody in a grey image with the real networks', async () => {
  const realModels = await runtime.loadPoseModels();
  const frame = createCameraFrame(createBitmap({ width: 480, height: 640 }, () => 0xff808080));
  globalThis.poseEstimationState = undefined;
  for (let timestampMs = 0; timestampMs < 600; timestampMs += 66) {
    expect(estimatePoses(frame, timestampMs, realModels, OPTIONS).poses).toEqual([]);
  }
});
