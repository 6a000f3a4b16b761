import { getDistance, type Point } from '@/core/math/geometry';
import type { Side } from '@/core/pose/types';

import { mergeJoint } from '../skeleton/signals';
import { MIN_VISIBLE_SCORE, type Skeleton } from '../skeleton/skeleton';
import type { RepetitionEvent } from '../types';

/** In body heights; hanging hands are about 0.3 apart. */
const MAX_WRIST_DISTANCE = 0.17;

/** Returns the position of the joined hands relative to the shoulder centre. */
export function getGripPosition(skeleton: Skeleton): Point {
  const { x, y } = mergeJoint(skeleton, 'wrist');
  return { x: x - skeleton.shoulderCenter.x, y: y - skeleton.shoulderCenter.y };
}

export function areHandsJoined({ left, right }: Skeleton): boolean {
  return (
    Math.max(left.wrist.score, right.wrist.score) >= MIN_VISIBLE_SCORE &&
    getDistance(left.wrist, right.wrist) <= MAX_WRIST_DISTANCE
  );
}

/** `side` is the golfer's handedness: a right-handed stroke travels towards the left hip. */
export function createGolfEvent(skeleton: Skeleton, velocity: Point, intensity: number): RepetitionEvent {
  const side: Side = velocity.x * skeleton.left.hip.x >= 0 ? 'right' : 'left';
  const position = getGripPosition(skeleton);
  return { type: 'repetition', timestampMs: skeleton.timestampMs, side, position, velocity, intensity };
}
