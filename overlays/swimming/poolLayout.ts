import { LENGTH_COUNT, POOL_LENGTH_M } from '@/core/activities/swimming/pool';
import { clamp, interpolate } from '@/core/math/scalar';

// The pool is seen from above, in stage units from the starting wall.
export const POOL = { length: 2204, topY: 158, laneWidth: 86, height: 4 * 86 };
/** From a swimmer's hips to the outstretched hands. */
export const SWIMMER_REACH = 88;
/** By athlete index. */
const LANE_INDICES = [1, 2, 0, 3];
const VISIBLE_DECK_WIDTH = 250;
const STAGE_WIDTH = 960;

export function getLaneY(athleteIndex: number): number {
  return POOL.topY + POOL.laneWidth * (LANE_INDICES[athleteIndex] + 0.5);
}

export function getLengthIndex(distanceM: number): number {
  return Math.min(LENGTH_COUNT - 1, Math.floor(distanceM / POOL_LENGTH_M));
}

/** Returns the position of the hips of a swimmer who has covered `distanceM`. */
export function getSwimmerX(distanceM: number): number {
  const lengthIndex = getLengthIndex(distanceM);
  const progress = Math.min(1, distanceM / POOL_LENGTH_M - lengthIndex);
  return interpolate(
    SWIMMER_REACH,
    POOL.length - SWIMMER_REACH,
    lengthIndex % 2 === 0 ? progress : 1 - progress,
  );
}

export function getScrollX(playerDistanceM: number): number {
  return clamp(
    getSwimmerX(playerDistanceM) - STAGE_WIDTH / 2,
    -VISIBLE_DECK_WIDTH,
    POOL.length + VISIBLE_DECK_WIDTH - STAGE_WIDTH,
  );
}
