import type { Placement } from '@/core/animation/projectPosture';
import { getPlayerPose } from '@/core/avatar/retargetPose';
import { getDistance, getMidpoint, interpolatePoint, type Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';
import { JOINTS } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import type { AvatarOptions } from '../avatar/types';
import type { Scene } from '../types';

// Distances between the wrists, in body heights.
const JOINED_SEPARATION = 0.2;
const PARTED_SEPARATION = 0.28;

/** Draws the avatar in the player's pose, and returns that pose for attaching equipment. */
export function drawPlayer(
  { painter, session, appearance }: Scene,
  placement: Placement,
  options: Pick<AvatarOptions, 'view' | 'expression'>,
): Pose {
  const pose = getPlayerPose(session.players[0], placement);
  drawGroundShadow(painter, placement);
  drawAvatar(painter, pose, placement.bodyHeight, { ...appearance, ...options });
  return pose;
}

export function getGripCenter(pose: Pose): Point {
  return getMidpoint(pose[JOINTS.left.wrist], pose[JOINTS.right.wrist]);
}

/** Returns where a held object is: between joined hands, or in the right hand once they part. */
export function getHoldingPoint(pose: Pose, bodyHeight: number): Point {
  const rightWrist = pose[JOINTS.right.wrist];
  const separation = getDistance(pose[JOINTS.left.wrist], rightWrist) / bodyHeight;
  return interpolatePoint(
    getGripCenter(pose),
    rightWrist,
    getFraction(separation, JOINED_SEPARATION, PARTED_SEPARATION),
  );
}
