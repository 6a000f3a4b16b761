import type { Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import type { Detector } from '../types';
import { areHandsJoined, createGolfEvent, getGripPosition } from './golfGrip';
import { createMotionHistory } from '../skeleton/motionHistory';

// Lengths are in body heights from the shoulder centre, and speeds in body heights per second.
const DOWNSWING_MS = 600;
const MIN_IMPACT_DEPTH = 0.12;
const MIN_DESCENT = 0.1;
const FULL_DESCENT = 0.4;
const MIN_SIDEWAYS_TRAVEL = 0.08;
const MAX_IMPACT_OFFSET = 0.08;
const MIN_SPEED = 0.7;
const FULL_SPEED = 3;
const PEAK_SPEED_WINDOW_MS = 150;
const MAX_ADDRESS_SPEED = 0.5;
const FOLLOW_THROUGH_MS = 700;

/** Fires when the joined hands swing through the bottom of their arc. Backswing and speed set `intensity`. */
export function createGolfSwingDetector(): Detector {
  return createSkeletonDetector(() => {
    const history = createMotionHistory();
    /** Lowering the club from the finish resembles a downswing, so the player must address the ball again. */
    let addressTimestampMs: number | null = -Infinity;
    let impactTimestampMs = -Infinity;

    return (skeleton) => {
      history.addSkeleton(skeleton);
      const { timestampMs } = skeleton;
      const grip = getGripPosition(skeleton);
      if (grip.y < MIN_IMPACT_DEPTH) return [];
      const { velocity, speed } = history.getMotion(getGripPosition);
      if (addressTimestampMs === null) {
        const isAtAddress =
          speed <= MAX_ADDRESS_SPEED && timestampMs - impactTimestampMs >= FOLLOW_THROUGH_MS;
        if (isAtAddress) addressTimestampMs = timestampMs;
        return [];
      }
      if (speed < MIN_SPEED || !areHandsJoined(skeleton)) return [];

      // Seen along the target line the hands never pass under the shoulders, but they stop descending.
      const direction = Math.sign(velocity.x);
      const isAtBottom = direction * grip.x >= -MAX_IMPACT_OFFSET || velocity.y <= 0;
      if (!isAtBottom) return [];
      const windowMs = Math.min(DOWNSWING_MS, timestampMs - addressTimestampMs);
      const getJoinedMaximum = (getValue: (position: Point) => number): number =>
        history.getMaximum(
          (sample) => (areHandsJoined(sample) ? getValue(getGripPosition(sample)) : 0),
          windowMs,
        );
      const descent = getJoinedMaximum(({ y }) => grip.y - y);
      const sidewaysTravel = getJoinedMaximum(({ x }) => Math.abs(grip.x - x));
      if (descent < MIN_DESCENT || sidewaysTravel < MIN_SIDEWAYS_TRAVEL) return [];

      addressTimestampMs = null;
      impactTimestampMs = timestampMs;
      const peakSpeed = history.getPeakMotion(getGripPosition, PEAK_SPEED_WINDOW_MS).speed;
      const intensity =
        (getFraction(peakSpeed, MIN_SPEED, FULL_SPEED) + getFraction(descent, MIN_DESCENT, FULL_DESCENT)) / 2;
      return [createGolfEvent(skeleton, velocity, intensity)];
    };
  });
}
