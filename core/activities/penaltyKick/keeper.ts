import { getDistance, interpolatePoint, type Point } from '@/core/math/geometry';
import { clamp, interpolate } from '@/core/math/scalar';

export const KEEPER_CENTER_HEIGHT_M = 1.1;
/** Flattens the peaks of the keeper's shuffle, so that one side stays open long enough to kick at it. */
const SHUFFLE_GAIN = 2.5;

/** Returns the centre of a keeper who shuffles along the line, first towards `firstSide`. `difficulty` is in [0, 1]. */
export function getGuardPosition(firstSide: number, difficulty: number, ageMs: number): Point {
  const periodMs = interpolate(8000, 5200, difficulty);
  const offset = clamp(SHUFFLE_GAIN * Math.sin((2 * Math.PI * ageMs) / periodMs), -1, 1);
  return { x: firstSide * offset * interpolate(1.4, 0.8, difficulty), y: KEEPER_CENTER_HEIGHT_M };
}

/** Returns the centre of a keeper who reacts to a ball that was kicked `ageSec` ago, and dives at `target`. */
export function getDivePosition(start: Point, target: Point, difficulty: number, ageSec: number): Point {
  const reactionSec = interpolate(0.26, 0.14, difficulty);
  const speedMPerSec = interpolate(4, 6, difficulty);
  const travelM = Math.max(0, ageSec - reactionSec) * speedMPerSec;
  return interpolatePoint(start, target, Math.min(1, travelM / (getDistance(start, target) || 1)));
}
