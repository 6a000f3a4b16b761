import { getFraction } from '@/core/math/scalar';
import { smoothValue } from '@/core/math/smoothing';

import { createSkeletonDetector } from '../skeleton/createSkeletonDetector';
import { createMotionHistory, type MotionHistory } from '../skeleton/motionHistory';
import type { Detector } from '../types';
import { areHandsJoined, createGolfEvent, getGripPosition } from './golfGrip';

// Lengths are in body heights from the shoulder centre.
const MIN_GRIP_DEPTH = 0.15;
const MIN_BACKSTROKE = 0.015;
const FULL_BACKSTROKE = 0.2;
const MIN_FORWARD_STROKE = 0.035;
/** Keypoint noise does not keep one direction over several poses, so a stroke that does may be shorter. */
const MIN_STEADY_FORWARD_STROKE = 0.024;
const STEADY_POSE_COUNT = 8;
const FORWARD_STROKE_MS = 1000;
/** Leaning to aim moves the shoulders about as far as the hands; a putt keeps them still. */
const MAX_LEAN_RATIO = 0.6;
/** A putt is only a few times larger than keypoint noise. */
const GRIP_SMOOTHING_MS = 50;
const ADDRESS_SMOOTHING_MS = 2000;
const SETTLING_MS = 300;
const FOLLOW_THROUGH_MS = 1500;

function isSteady(history: MotionHistory, direction: number): boolean {
  for (let frameOffset = 0; frameOffset < STEADY_POSE_COUNT; frameOffset++) {
    if (direction * history.getMotion(getGripPosition, frameOffset).velocity.x <= 0) return false;
  }
  return true;
}

/** Fires when the joined, hanging hands swing back and then through their address position. */
export function createGolfPuttDetector(): Detector {
  return createSkeletonDetector(() => {
    const history = createMotionHistory();
    let readyTimestampMs: number | null = null;
    let gripX = 0;
    let addressX = 0;
    /** The furthest point of the backstroke; `timestampMs` is the last time that the hands were near it. */
    let turn = { x: 0, offset: 0, timestampMs: -Infinity };

    return (skeleton) => {
      history.addSkeleton(skeleton);
      const { timestampMs, elapsedMs, shoulderCenter } = skeleton;
      const grip = getGripPosition(skeleton);
      gripX = smoothValue(gripX, grip.x, elapsedMs, GRIP_SMOOTHING_MS);
      if (readyTimestampMs === null || grip.y < MIN_GRIP_DEPTH || !areHandsJoined(skeleton)) {
        readyTimestampMs = Math.max(readyTimestampMs ?? -Infinity, timestampMs + SETTLING_MS);
      }
      if (timestampMs < readyTimestampMs) {
        addressX = gripX;
        turn = { x: gripX, offset: 0, timestampMs };
        return [];
      }

      addressX = smoothValue(addressX, gripX, elapsedMs, ADDRESS_SMOOTHING_MS);
      const offset = gripX - addressX;
      const backstroke = Math.abs(turn.offset);
      const forwardStroke = Math.abs(gripX - turn.x);
      const hasExpired = timestampMs - turn.timestampMs > FORWARD_STROKE_MS;
      const hasPassedAddress = backstroke >= MIN_BACKSTROKE && offset * turn.offset < 0;
      if (hasExpired || (!hasPassedAddress && Math.abs(offset) > backstroke)) {
        turn = { x: gripX, offset, timestampMs };
        return [];
      }
      if (forwardStroke < MIN_BACKSTROKE && Math.abs(offset) > backstroke / 2) turn.timestampMs = timestampMs;
      if (!hasPassedAddress || forwardStroke < MIN_STEADY_FORWARD_STROKE) return [];
      if (forwardStroke < MIN_FORWARD_STROKE && !isSteady(history, Math.sign(offset))) return [];

      const lean = history.getMaximum(
        (sample) => Math.abs(sample.shoulderCenter.x - shoulderCenter.x),
        FORWARD_STROKE_MS,
      );
      if (lean > forwardStroke * MAX_LEAN_RATIO) return [];
      readyTimestampMs = timestampMs + FOLLOW_THROUGH_MS;
      const intensity = getFraction(backstroke, MIN_BACKSTROKE, FULL_BACKSTROKE);
      return [createGolfEvent(skeleton, history.getMotion(getGripPosition).velocity, intensity)];
    };
  });
}
