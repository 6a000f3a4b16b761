import { SHOE_PATHS } from '@/assets/art/avatar/outfits';
import { DARK_FABRIC_TONE, type Tone, WHITE_FABRIC_TONE } from '@/assets/art/avatar/palettes';
import { getDirectionDeg, getDistance, interpolatePoint, type Point } from '@/core/math/geometry';
import { JOINTS } from '@/core/pose/keypoints';
import { getHipCenter } from '@/core/pose/measurements';
import type { Side } from '@/core/pose/types';

import type { Rig } from './types';

const LOWER_SEGMENT_WIDTH_RATIO = 0.86;
const HAND_WIDTH_RATIO = 1.22;
/** Seen from the front or back, a foot stays flatter than its shin. */
const FRONT_SHOE_ROTATION_RATIO = 0.4;

/** Draws a sleeve or trouser leg with a straight hem over the first `lengthFraction` of a segment. */
function drawHemmedCloth(
  { painter }: Rig,
  root: Point,
  joint: Point,
  lengthFraction: number,
  width: number,
  color: string,
): void {
  const length = getDistance(root, joint) || 1;
  const offsetX = ((root.y - joint.y) / length) * (width / 2);
  const offsetY = ((joint.x - root.x) / length) * (width / 2);
  const hem = interpolatePoint(root, joint, lengthFraction);
  painter.drawLine(root, interpolatePoint(root, joint, 0.01), color, width);
  painter.drawPolygon(
    [
      { x: root.x + offsetX, y: root.y + offsetY },
      { x: hem.x + offsetX, y: hem.y + offsetY },
      { x: hem.x - offsetX, y: hem.y - offsetY },
      { x: root.x - offsetX, y: root.y - offsetY },
    ],
    color,
  );
}

/** `lighting` is `shade` for the limb on the far side of the body. */
export function drawArm(rig: Rig, side: Side, lighting: keyof Tone): void {
  const { painter, pose, outfit, outfitTone, skinTone } = rig;
  const joints = JOINTS[side];
  const [shoulder, elbow, wrist] = [pose[joints.shoulder], pose[joints.elbow], pose[joints.wrist]];
  const width = rig.body.armWidth * rig.bodyHeight;
  const hasLongSleeves = outfit.sleeves === 'long';
  const armColor = hasLongSleeves ? outfitTone.shade : skinTone[lighting];
  const armWidth = hasLongSleeves ? width * 1.16 : width;

  painter.drawLine(shoulder, elbow, armColor, armWidth);
  if (outfit.sleeves === 'short') drawHemmedCloth(rig, shoulder, elbow, 0.55, width * 1.26, outfitTone.shade);
  painter.drawLine(elbow, wrist, armColor, armWidth * LOWER_SEGMENT_WIDTH_RATIO);
  painter.drawLine(interpolatePoint(elbow, wrist, 0.88), wrist, WHITE_FABRIC_TONE[lighting], width * 1.06);
  painter.drawLine(
    interpolatePoint(elbow, wrist, 1.04),
    interpolatePoint(elbow, wrist, 1.12),
    skinTone[lighting],
    width * HAND_WIDTH_RATIO,
  );
}

function drawShoe(rig: Rig, side: Side, lighting: keyof Tone): void {
  const { painter, pose, artView, outfit } = rig;
  const { hip, knee, ankle } = JOINTS[side];
  const isSideView = artView === 'side';
  const paths = SHOE_PATHS[isSideView ? 'side' : 'front'];
  const outwardSign = pose[hip].x < getHipCenter(pose).x ? -1 : 1;
  const matchesTrousers = outfit.legwear === 'trousers' && outfit.legwearMaterial === 'color';
  const transform = {
    x: pose[ankle].x,
    y: pose[ankle].y,
    rotationDeg: getDirectionDeg(pose[ankle], pose[knee]) * (isSideView ? 1 : FRONT_SHOE_ROTATION_RATIO),
    scale: rig.bodyHeight * (0.006 + rig.body.legWidth * 0.055),
    scaleX: isSideView ? rig.facingSign : outwardSign,
  };
  painter.withTransform(transform, () => {
    painter.drawPath(paths.upper, (matchesTrousers ? DARK_FABRIC_TONE : rig.outfitTone)[lighting]);
    painter.drawPath(paths.sole, { stroke: WHITE_FABRIC_TONE[lighting], strokeWidth: 2.2 });
  });
}

export function drawLeg(rig: Rig, side: Side, lighting: keyof Tone): void {
  const { painter, pose, outfit, legwearTone } = rig;
  const joints = JOINTS[side];
  const [hip, knee, ankle] = [pose[joints.hip], pose[joints.knee], pose[joints.ankle]];
  const hasTrousers = outfit.legwear === 'trousers';
  const width = rig.body.legWidth * rig.bodyHeight * (hasTrousers ? 1.12 : 1);
  const shinWidth = width * LOWER_SEGMENT_WIDTH_RATIO;
  const color = (hasTrousers ? legwearTone : rig.skinTone)[lighting];
  const shinEnd = interpolatePoint(knee, ankle, 0.92);

  painter.drawLine(hip, knee, color, width);
  painter.drawLine(knee, shinEnd, color, shinWidth);
  if (!hasTrousers)
    painter.drawLine(
      interpolatePoint(knee, ankle, 0.76),
      shinEnd,
      WHITE_FABRIC_TONE[lighting],
      shinWidth * 1.04,
    );
  if (outfit.legwear === 'shorts') drawHemmedCloth(rig, hip, knee, 0.62, width * 1.24, legwearTone[lighting]);
  drawShoe(rig, side, lighting);
}
