import { COLORS, TINTS } from '@/constants/theme';
import { sampleAnimation } from '@/core/animation/animation';
import type { Demonstration } from '@/core/animation/demonstration';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Rect } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';
import type { Avatar } from '@/core/schemas/profile';

import { drawAvatar } from '../avatar/drawAvatar';
import type { RigPainter } from '../avatar/types';
import { drawRope } from '../rope/drawRope';
import { fitAnimation, fitAnimationFrame, type FittedPlacement } from './fitAnimation';

/** A backdrop against which every outfit, skin and hair colour is visible. */
export const DEMONSTRATION_BACKGROUND = '#e4e7f2';
const FLOOR_COLOR = '#b4bad0';
/** In body heights. */
const MIN_EAR_HEIGHT = 0.09;
/** In hundredths of a body height, from the point on the floor under the figure. */
const WALL_PATH = 'M-27 0V-92H-20V0Z';
const HAND_CIRCLES_PATH = 'M-44 -95a6 13 0 1 0 0.1 0ZM44 -95a6 13 0 1 0 0.1 0Z';

function drawEquipment(
  painter: RigPainter,
  { equipment }: Demonstration,
  placement: FittedPlacement,
  pose: Pose,
  timeMs: number,
): void {
  const { x, floorY, floorLeft, floorRight, bodyHeight } = placement;
  const y = floorY + bodyHeight * 0.02;
  const floorColor = equipment === 'mat' ? TINTS.violet : FLOOR_COLOR;
  painter.drawLine({ x: floorLeft, y }, { x: floorRight, y }, floorColor, bodyHeight * 0.04);
  if (equipment === 'rope') drawRope(painter, pose, bodyHeight, timeMs);
  painter.withTransform({ x, y: floorY, scale: bodyHeight / 100 }, () => {
    if (equipment === 'wall') painter.drawPath(WALL_PATH, FLOOR_COLOR);
    if (equipment === 'handCircles')
      painter.drawPath(HAND_CIRCLES_PATH, { stroke: COLORS.accent, strokeWidth: 2 });
  });
}

/** The rig's neck is rigid and the avatar's head is large, so a lying head would sink into the floor. */
function keepHeadAboveFloor(pose: Pose, { floorY, bodyHeight }: FittedPlacement): Pose {
  const depth = Math.max(0, pose[KEYPOINT.leftEar].y - (floorY - MIN_EAR_HEIGHT * bodyHeight));
  return pose.map((keypoint, index) =>
    index <= KEYPOINT.rightEar ? { ...keypoint, y: keypoint.y - depth } : keypoint,
  );
}

function drawFrame(
  painter: RigPainter,
  demonstration: Demonstration,
  placement: FittedPlacement,
  avatar: Avatar,
  timeMs: number,
): void {
  const pose = projectPosture(sampleAnimation(demonstration.animation, timeMs), placement);
  drawEquipment(painter, demonstration, placement, pose, timeMs);
  drawAvatar(painter, keepHeadAboveFloor(pose, placement), placement.bodyHeight, {
    avatar,
    view: demonstration.isFrontView ? 'front' : undefined,
  });
}

/** Draws the avatar at `timeMs` of a looping movement, as large as `rect` allows, without a background. */
export function drawDemonstration(
  painter: RigPainter,
  demonstration: Demonstration,
  rect: Rect,
  avatar: Avatar,
  timeMs: number,
): void {
  drawFrame(painter, demonstration, fitAnimation(demonstration.animation, rect), avatar, timeMs);
}

export function drawDemonstrationStill(
  painter: RigPainter,
  demonstration: Demonstration,
  rect: Rect,
  avatar: Avatar,
): void {
  const { animation, stillTimeMs } = demonstration;
  drawFrame(painter, demonstration, fitAnimationFrame(animation, stillTimeMs, rect), avatar, stillTimeMs);
}
