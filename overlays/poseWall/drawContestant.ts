import { ARROW_ART } from '@/assets/art/funSports/equipment';
import { COLORS } from '@/constants/theme';
import { type Fit, type FitPart, STEP_GAIN } from '@/core/activities/poseWall/measureFit';
import type { PoseWallState } from '@/core/activities/poseWall/rules';
import type { Figure } from '@/core/activities/poseWall/walls';
import type { Placement } from '@/core/animation/projectPosture';
import { getDisplaySideOffset, getPlayerPose } from '@/core/avatar/retargetPose';
import { clamp } from '@/core/math/scalar';
import { projectPlacement } from '@/core/physics/perspective';
import { KEYPOINT } from '@/core/pose/keypoints';
import type { SessionPlayer } from '@/core/session/types';

import { drawAvatar } from '../avatar/drawAvatar';
import { drawGroundShadow } from '../avatar/drawGroundShadow';
import { getAppearance } from '../avatar/getAppearance';
import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';
import type { Scene } from '../types';
import type { Studio } from './studio';

const LIMB_ENDS: readonly [part: FitPart, keypointIndex: number][] = [
  ['leftArm', KEYPOINT.leftWrist],
  ['rightArm', KEYPOINT.rightWrist],
  ['leftLeg', KEYPOINT.leftAnkle],
  ['rightLeg', KEYPOINT.rightAnkle],
];

// In body heights.
const MARKER_RADIUS = 0.07;
const ARROW_SIZE = 0.26;
/** Within this distance of the cut-out, the avatar is drawn towards it. */
const SNAP_DISTANCE = 0.3;

/** Rings show where each hand and foot belongs, and turn green once the limb fits. */
function drawFitMarkers(
  painter: Painter,
  figure: Figure,
  fit: Fit,
  { x, floorY, bodyHeight }: Placement,
): void {
  for (const [part, keypointIndex] of LIMB_ENDS) {
    const end = figure.pose[keypointIndex];
    const style =
      fit[part] <= 1
        ? { stroke: COLORS.success, strokeWidth: 7 }
        : { stroke: COLORS.text, strokeWidth: 5, dashLength: 9 };
    painter.drawCircle(
      { x: x + end.x * bodyHeight, y: floorY + end.y * bodyHeight },
      MARKER_RADIUS * bodyHeight,
      style,
    );
  }
}

export function drawContestant(
  scene: Scene<PoseWallState>,
  { camera, wallHalfWidth }: Studio,
  player: SessionPlayer,
): void {
  const { painter, session } = scene;
  const { wall, attempts, outcome } = session.state;
  const figure = wall.figures[player.index];
  const { fit } = attempts[player.index];
  const offset = figure.homeX + getDisplaySideOffset(player) * STEP_GAIN - figure.x;
  const x = clamp(
    figure.x + offset * Math.min(1, (offset / SNAP_DISTANCE) ** 2),
    -wallHalfWidth,
    wallHalfWidth,
  );
  const placement = projectPlacement(camera, [x, 0, 0], 1);
  const { floorY, bodyHeight } = placement;
  drawGroundShadow(painter, placement);
  // The avatar turns to the viewer to react.
  drawAvatar(painter, getPlayerPose(player, placement), bodyHeight, {
    ...getAppearance(scene, player.index),
    view: outcome ? 'front' : 'back',
    expression: outcome?.isPassed ? 'cheering' : 'surprised',
  });
  if (!fit || outcome) return;
  if (fit.position <= 1) return drawFitMarkers(painter, figure, fit, placement);
  const direction = -Math.sign(offset);
  drawArt(painter, ARROW_ART, ARROW_SIZE * bodyHeight, {
    x: placement.x + direction * bodyHeight * 0.36,
    y: floorY - bodyHeight * 0.4,
    rotationDeg: 90 * direction,
  });
}
