import { CENTER_LANE_INDEX } from '@/core/activities/hurdleRun/course';
import type { PerspectiveCamera } from '@/core/physics/perspective';

const LANE_WIDTH_M = 1.3;
/** Follows the runner, who stays at z = 0. */
export const TRACK_CAMERA: PerspectiveCamera = {
  position: [0, 4.1, -9],
  focalLength: 1130,
  vanishingPoint: { x: 270, y: 330 },
};

export function getLaneXM(lanePosition: number): number {
  return (lanePosition - CENTER_LANE_INDEX) * LANE_WIDTH_M;
}
