import { getDirectionDeg, interpolatePoint, type Point } from '@/core/math/geometry';
import { getSmoothingWeight } from '@/core/math/smoothing';
import { JOINTS } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose, Side } from '@/core/pose/types';

import { createLimbTracker } from './limbTracker';
import { createStanceTracker } from './stanceTracker';
import type { BodyTracker, LimbState } from './types';

/** In body heights. */
const ANKLE_TO_FLOOR_DISTANCE = 0.04;
const ORIGIN_TIME_CONSTANT_MS = 150;

type LimbPairTracker = (pose: Pose, timestampMs: number, bodyHeight: number) => Record<Side, LimbState>;

function createLimbPairTracker(joint: 'wrist' | 'ankle'): LimbPairTracker {
  const left = createLimbTracker();
  const right = createLimbTracker();
  return (pose, timestampMs, bodyHeight) => ({
    left: left.processKeypoint(pose[JOINTS.left[joint]], timestampMs, bodyHeight),
    right: right.processKeypoint(pose[JOINTS.right[joint]], timestampMs, bodyHeight),
  });
}

/** Only the references (height, standing level, origin) are smoothed, so positions have no added latency. */
export function createBodyTracker(): BodyTracker {
  const stanceTracker = createStanceTracker();
  const trackHands = createLimbPairTracker('wrist');
  const trackFeet = createLimbPairTracker('ankle');
  let origin: Point | undefined;
  let previousTimestampMs = 0;

  return {
    processPose(pose, timestampMs, isCalibrating) {
      const { bodyHeight, shoulderY, ankleY } = stanceTracker.processPose(pose, timestampMs, isCalibrating);
      const shoulderCenter = getShoulderCenter(pose);
      const hipCenter = getHipCenter(pose);
      if (!origin || isCalibrating) {
        const floorPoint = { x: hipCenter.x, y: ankleY + ANKLE_TO_FLOOR_DISTANCE * bodyHeight };
        const weight = getSmoothingWeight(timestampMs - previousTimestampMs, ORIGIN_TIME_CONSTANT_MS);
        origin = interpolatePoint(origin ?? floorPoint, floorPoint, weight);
      }
      previousTimestampMs = timestampMs;
      return {
        bodyHeight,
        shoulderCenter,
        hipCenter,
        origin,
        hands: trackHands(pose, timestampMs, bodyHeight),
        feet: trackFeet(pose, timestampMs, bodyHeight),
        leanDeg: getDirectionDeg(hipCenter, shoulderCenter),
        sideOffset: (hipCenter.x - origin.x) / bodyHeight,
        verticalOffset: (shoulderY - shoulderCenter.y) / bodyHeight,
      };
    },
  };
}
