import { ANKLE_HEIGHT, STANDING_POSTURE } from '@/core/animation/posture';
import { type Placement, projectPosture } from '@/core/animation/projectPosture';
import type { BodyState } from '@/core/detectors/types';
import { COCO_KEYPOINT_COUNT } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';
import type { SessionPlayer } from '@/core/session/types';

/** A smaller rise of the shoulders, in body heights, is noise or a shrug and keeps the feet on the floor. */
const MIN_JUMP_RISE = 0.02;

/** Scales `pose` to `placement`, with its hips above `placement.x` and, except in a jump, on the floor. */
export function retargetPose(pose: Pose, body: BodyState, placement: Placement): Pose {
  const scale = placement.bodyHeight / body.bodyHeight;
  const hipX = getHipCenter(pose).x;
  let lowestY = -Infinity;
  for (let index = 0; index < COCO_KEYPOINT_COUNT; index++) lowestY = Math.max(lowestY, pose[index].y);
  const rise = body.verticalOffset + (body.shoulderCenter.y - getShoulderCenter(pose).y) / body.bodyHeight;
  const baseY = placement.floorY - (ANKLE_HEIGHT + Math.max(0, rise - MIN_JUMP_RISE)) * placement.bodyHeight;
  return pose.map(({ x, y, score }) => ({
    x: placement.x + (x - hipX) * scale,
    y: baseY + (y - lowestY) * scale,
    score,
  }));
}

/** Returns the player's smoothed pose at `placement`, or a standing pose until the player has been seen. */
export function getPlayerPose({ displayPose, body }: SessionPlayer, placement: Placement): Pose {
  return displayPose && body
    ? retargetPose(displayPose, body, placement)
    : projectPosture(STANDING_POSTURE, placement);
}

/** Returns `BodyState.sideOffset` of the smoothed pose, for drawing. */
export function getDisplaySideOffset({ displayPose, body }: SessionPlayer): number {
  return displayPose && body ? (getHipCenter(displayPose).x - body.origin.x) / body.bodyHeight : 0;
}
