import type { Detector, DetectorEvent } from '../types';
import { createSkeletonTracker, MAX_POSE_GAP_MS, type Skeleton } from './skeleton';

export type SkeletonHandler = (skeleton: Skeleton) => DetectorEvent[];

/** Passes usable poses to a handler, and replaces the handler after a gap so that no movement spans one. */
export function createSkeletonDetector(createHandler: () => SkeletonHandler): Detector {
  const trackSkeleton = createSkeletonTracker();
  let handleSkeleton = createHandler();
  return {
    processPose(pose, timestampMs) {
      const skeleton = trackSkeleton(pose, timestampMs);
      if (!skeleton) return [];
      if (skeleton.elapsedMs > MAX_POSE_GAP_MS) handleSkeleton = createHandler();
      return handleSkeleton(skeleton);
    },
  };
}
