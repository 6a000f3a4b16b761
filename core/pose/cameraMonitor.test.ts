import { expect, it } from 'vitest';

import { createPosture } from '@/core/animation/posture';
import { createPose, setScores } from '@/dev/testing/syntheticMotion';

import { createCameraMonitor, getRaisedSides } from './cameraMonitor';
import { KEYPOINT } from './keypoints';

const RAISED_HAND = [0, 0.33, 0];

it('measures the rate and latency of recent frames, and nothing once they stop', () => {
  const monitor = createCameraMonitor();
  for (let timestampMs = 0; timestampMs < 6000; timestampMs += timestampMs < 3000 ? 25 : 50) {
    monitor.addFrame(
      { timestampMs, aspectRatio: 1, poses: [] },
      timestampMs + (timestampMs === 5000 ? 90 : 40),
    );
  }
  expect(monitor.getReading(6000)).toMatchObject({
    poseRateHz: 20,
    latencyMs: 40,
    frame: { timestampMs: 5950 },
  });
  expect(monitor.getReading(8000)).toBeNull();
});

it('names the raised hands, unless they are hidden', () => {
  const bothRaised = createPose(createPosture({ leftHand: RAISED_HAND, rightHand: RAISED_HAND }));
  expect(getRaisedSides(createPose())).toEqual([]);
  expect(getRaisedSides(createPose(createPosture({ leftHand: RAISED_HAND })))).toEqual(['left']);
  expect(getRaisedSides(bothRaised)).toEqual(['left', 'right']);
  expect(getRaisedSides(setScores(bothRaised, KEYPOINT.rightWrist, 0.1))).toEqual(['left']);
});
