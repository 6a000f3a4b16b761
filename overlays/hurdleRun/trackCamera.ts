import { CENTER_LANE_INDEX } from '@/core/activities/hurdleRun/course';

export const LANE_WIDTH_M = 1.3;
/** Follows the runner, who stays at z = 0. */
export const TRACK_CAMERA = { position: [0, 4.1, -9], focalLength: 1130, vanishingPoint: { x: 270, y: 330 } };

export function getLaneXM(lanePosition) {
  return (lanePosition - CENTER_LANE_INDEX) * LANE_WIDTH_M;
}
