import { getDistance, getMidpoint, type Point } from '@/core/math/geometry';
import { clamp, computeMedian } from '@/core/math/scalar';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { fitLeastSquares } from './fitLeastSquares';

/** A point at the level of the ankles, and the approximate stature there, in the units of the pose. */
interface FloorReference {
  origin: Point;
  bodyHeight: number;
}

/** How a camera that is tilted upwards distorts the vertical plane through `origin`. */
export interface CameraTilt extends FloorReference {
  /** The fraction by which depth along the camera's axis grows per body height above `origin`. */
  keystone: number;
  /** The vertical scale divided by the horizontal scale at `origin`. */
  stretch: number;
}

const SEGMENTS = [
  ['shoulder', 'hip'],
  ['hip', 'knee'],
  ['knee', 'ankle'],
] as const;
/** A segment whose length differs from its median by a larger fraction is a tracking error. */
const MAX_LENGTH_DEVIATION = 0.25;
/** That of a 25° tilt at the typical distance. */
const MAX_KEYSTONE = 0.25;
const TYPICAL_CAMERA_DISTANCE_CM = 300;
/** A tilted camera that stands much higher does not see the feet. */
const TYPICAL_CAMERA_HEIGHT_CM = 25;

/**
 * Returns the first-order terms of a segment's log length: keystone, stretch, the shear from an `origin` beside
 * the camera's axis, and the change of depth in a diagonal jump.
 */
function getDistortionTerms(start: Point, end: Point, { origin, bodyHeight }: FloorReference): number[] {
  const center = getMidpoint(start, end);
  const x = (center.x - origin.x) / bodyHeight;
  const y = (center.y - origin.y) / bodyHeight;
  const squaredLength = getDistance(start, end) ** 2;
  const stretchTerm = (end.y - start.y) ** 2 / squaredLength;
  const shearTerm = ((end.x - start.x) * (end.y - start.y)) / squaredLength;
  return [y * (1 + stretchTerm) + x * shearTerm, stretchTerm, shearTerm, x];
}

/**
 * Estimates the tilt from `poses` in side view. The trunk, thighs and shins keep their lengths, so their change in
 * the image, as they turn and cross it, is the camera's distortion.
 */
export function estimateCameraTilt(
  poses: readonly Pose[],
  reference: FloorReference,
  heightCm: number,
): CameraTilt {
  const rows = SEGMENTS.flatMap((joints) => {
    const samples = poses.map((pose) => {
      const [start, end] = joints.map((joint) =>
        getMidpoint(pose[JOINTS.left[joint]], pose[JOINTS.right[joint]]),
      );
      return { terms: getDistortionTerms(start, end, reference), length: getDistance(start, end) };
    });
    const medianLength = computeMedian(samples.map(({ length }) => length));
    const intercepts = SEGMENTS.map((segment) => Number(segment === joints));
    return samples
      .filter(({ length }) => Math.abs(length / medianLength - 1) <= MAX_LENGTH_DEVIATION)
      .map(({ terms, length }) => [...terms, ...intercepts, Math.log(length / medianLength)]);
  });
  const [fittedKeystone, logStretch] = fitLeastSquares(rows);
  // A leaning phone looks upwards, so a negative keystone is more likely an error of the fit.
  const keystone = clamp(fittedKeystone, 0, MAX_KEYSTONE);
  // Knees that turn outwards also change the fitted stretch, so that of a typical placement has half the weight.
  const typicalStretch =
    Math.hypot(1, (keystone * TYPICAL_CAMERA_DISTANCE_CM) / heightCm) +
    (keystone * TYPICAL_CAMERA_HEIGHT_CM) / heightCm;
  const fittedStretch = clamp(Math.exp(logStretch), 1, typicalStretch ** 2);
  return { ...reference, keystone, stretch: (fittedStretch + typicalStretch) / 2 };
}

/** Returns `pose` as a level camera would show it. Points at the level of `origin` do not move. */
export function removeCameraTilt(pose: Pose, { origin, bodyHeight, keystone, stretch }: CameraTilt): Pose {
  return pose.map(({ x, y, score }) => {
    const verticalScale = stretch + (keystone * (y - origin.y)) / bodyHeight;
    return {
      x: origin.x + ((x - origin.x) * stretch) / verticalScale,
      y: origin.y + (y - origin.y) / verticalScale,
      score,
    };
  });
}
