import { getDistance, getMidpoint, interpolatePoint, type Point, type Size } from '@/core/math/geometry';
import { KEYPOINT_LANDMARKS } from '@/core/pose/inference/decodeBody';
import { MODEL_INPUTS } from '@/core/pose/inference/models';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import type { SyncModel } from '@/lib/camera/native/estimatePoses';

import { type Bitmap, createBitmap } from './createCameraFrame';

/** Shoulders to ankles. The markers of the face, hands and feet would overlap. */
export const MARKED_KEYPOINTS = Array.from({ length: 12 }, (_, index) => KEYPOINT.leftShoulder + index);

const MARKER_RADIUS = 0.018;
/** A marker is fully green, and its red channel is this times its keypoint index. */
const RED_PER_INDEX = 10;

/** Paints a disc on each joint of `pose`, in a colour that identifies it. */
export function drawMarkers(pose: Pose, size: Size): Bitmap {
  return createBitmap(size, (x, y) => {
    const point = { x: (x + 0.5) / size.height, y: (y + 0.5) / size.height };
    const index = MARKED_KEYPOINTS.find(
      (candidate) =>
        Math.abs(pose[candidate].y - point.y) < MARKER_RADIUS &&
        getDistance(pose[candidate], point) < MARKER_RADIUS,
    );
    return index === undefined ? 0xff404040 : 0xff00ff00 + index * RED_PER_INDEX;
  });
}

/** Returns the landmark model's outputs for keypoints in crop pixels. */
export function encodeLandmarks(points: readonly Point[], presence: number): ArrayBuffer[] {
  const landmarks = new Float32Array(39 * 5);
  const writeLandmark = ({ x, y }: Point, landmarkIndex: number): void =>
    landmarks.set([x, y, 0, 5, 5], landmarkIndex * 5);
  points.forEach((point, index) => writeLandmark(point, KEYPOINT_LANDMARKS[index]));
  const hipCenter = getMidpoint(points[KEYPOINT.leftHip], points[KEYPOINT.rightHip]);
  const shoulderCenter = getMidpoint(points[KEYPOINT.leftShoulder], points[KEYPOINT.rightShoulder]);
  writeLandmark(hipCenter, 33);
  writeLandmark(interpolatePoint(hipCenter, shoulderCenter, 2), 34);
  return [landmarks.buffer, Float32Array.of(presence).buffer];
}

/** Stands in for the landmark network: it finds the centroids of the discs of `drawMarkers` in its input. */
export const MARKER_NETWORK: SyncModel = {
  runSync([buffer]) {
    const input = new Float32Array(buffer);
    const { sizePx } = MODEL_INPUTS.landmark;
    const totals = KEYPOINT_LANDMARKS.map(() => ({ x: 0, y: 0, pixelCount: 0 }));
    for (let index = 0; index < sizePx * sizePx; index++) {
      if (input[index * 3 + 1] < 0.99) continue;
      const total = totals[Math.round((input[index * 3] * 255) / RED_PER_INDEX)];
      total.x += (index % sizePx) + 0.5;
      total.y += Math.floor(index / sizePx) + 0.5;
      total.pixelCount++;
    }
    const points = totals.map(({ x, y, pixelCount }) => ({
      x: x / (pixelCount || 1),
      y: y / (pixelCount || 1),
    }));
    return encodeLandmarks(points, MARKED_KEYPOINTS.every((index) => totals[index].pixelCount > 0) ? 1 : 0);
  },
};
