import type { Point } from '@/core/math/geometry';

import type { Roi } from './types';

/** Both models predict a circle around the body; the landmark model expects a 25% margin around it. */
const ROI_SIZE_PER_RADIUS = 2.5;

const MIN_FOLLOW_WEIGHT = 0.25;
/** In ROI sizes. */
const UNDAMPED_OFFSET = 0.08;
const UNDAMPED_SIZE_CHANGE = 0.2;
const UNDAMPED_TURN_RAD = 0.35;

/** Maps a position in the crop, where both axes span [0, 1], to the image. */
export function projectFromRoi(roi: Roi, cropX: number, cropY: number): Point {
  'worklet';
  const cosine = Math.cos(roi.rotationRad) * roi.size;
  const sine = Math.sin(roi.rotationRad) * roi.size;
  return {
    x: roi.x + (cropX - 0.5) * cosine - (cropY - 0.5) * sine,
    y: roi.y + (cropX - 0.5) * sine + (cropY - 0.5) * cosine,
  };
}

/** `top` is the point of the body's circle that lies in the direction of the head. */
export function createBodyRoi(hipCenter: Point, top: Point): Roi {
  'worklet';
  const deltaX = top.x - hipCenter.x;
  const deltaY = top.y - hipCenter.y;
  return {
    x: hipCenter.x,
    y: hipCenter.y,
    size: ROI_SIZE_PER_RADIUS * Math.hypot(deltaX, deltaY),
    rotationRad: Math.atan2(deltaX, -deltaY),
  };
}

/** Returns the distance between the centres, in sizes of `reference`. */
export function getRoiOffset(reference: Roi, other: Roi): number {
  'worklet';
  return Math.hypot(other.x - reference.x, other.y - reference.y) / reference.size;
}

/** Returns the larger size divided by the smaller. */
export function getRoiSizeRatio(first: Roi, second: Roi): number {
  'worklet';
  return Math.max(first.size / second.size, second.size / first.size);
}

/**
 * Moves the crop towards `target`: small changes slowly and large ones at once. A crop that followed
 * every prediction would feed the model's noise back into its input. Keypoints are not filtered.
 */
export function followRoi(current: Roi, target: Roi): Roi {
  'worklet';
  const dampChange = (change: number, undampedChange: number): number =>
    change * Math.min(1, Math.max(MIN_FOLLOW_WEIGHT, Math.abs(change) / undampedChange));
  const turnRad = target.rotationRad - current.rotationRad;
  return {
    x: current.x + dampChange(target.x - current.x, UNDAMPED_OFFSET * current.size),
    y: current.y + dampChange(target.y - current.y, UNDAMPED_OFFSET * current.size),
    size: current.size + dampChange(target.size - current.size, UNDAMPED_SIZE_CHANGE * current.size),
    rotationRad:
      current.rotationRad + dampChange(Math.atan2(Math.sin(turnRad), Math.cos(turnRad)), UNDAMPED_TURN_RAD),
  };
}
