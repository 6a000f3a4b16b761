import type { Point } from '@/core/math/geometry';

export interface Keypoint extends Point {
  /** Confidence in [0, 1]. */
  score: number;
}

/** Keypoints in `KEYPOINT` order: the 17 COCO keypoints, optionally followed by heels, toes and fingers. */
export type Pose = readonly Keypoint[];

/**
 * The bodies in one upright, unmirrored camera image. Both axes are measured in image heights:
 * y spans [0, 1] and x spans [0, aspectRatio].
 */
export interface PoseFrame {
  /** Capture time on the `performance.now()` clock. */
  timestampMs: number;
  /** Image width divided by image height. */
  aspectRatio: number;
  /** In no particular order. */
  poses: readonly Pose[];
}

/** The player's own left or right. */
export type Side = 'left' | 'right';

/**
 * What the camera has to see: a standing body from head to feet, a standing body from head to hips,
 * or a body that sits or lies on the floor in side view.
 */
export type Framing = 'full-body' | 'upper-body' | 'floor';
