import { TORSO_ART_LENGTH } from '@/assets/art/avatar/bodies';
import {
  type Material,
  PELVIS_PATH,
  SKIRT_PATH,
  SKIRT_PLEATS_PATH,
  WAIST_ART_RADIUS,
} from '@/assets/art/avatar/outfits';
import { DARK_FABRIC_TONE, WHITE_FABRIC_TONE } from '@/assets/art/avatar/palettes';
import { PROPORTIONS } from '@/core/animation/projectPosture';
import { getDirectionDeg, getDistance } from '@/core/math/geometry';
import { clamp } from '@/core/math/scalar';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getHipCenter, getShoulderCenter, getTorsoLength } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import type { Rig } from './types';

/** The depth of the torso relative to its width. */
const SIDE_WIDTH_RATIO = 0.72;
const MIN_LENGTH_RATIO = 0.35;
const NECK_PATH = 'M0 -31V-38';

/** Returns about 1 when the shoulders face the viewer and 0 when they are seen from the side. */
export function getShoulderWidthRatio(pose: Pose, bodyHeight: number): number {
  const width = getDistance(pose[KEYPOINT.leftShoulder], pose[KEYPOINT.rightShoulder]);
  return width / (2 * PROPORTIONS.halfShoulderWidth * bodyHeight);
}

function drawWaist({ painter, body, outfit, legwearTone }: Rig): void {
  painter.withTransform({ scaleX: body.hipRadius / WAIST_ART_RADIUS }, () => {
    if (outfit.legwear !== 'skirt') return painter.drawPath(PELVIS_PATH, legwearTone.base);
    painter.drawPath(SKIRT_PATH, legwearTone.base);
    painter.drawPath(SKIRT_PLEATS_PATH, { stroke: legwearTone.shade, strokeWidth: 1 });
  });
}

export function drawTorso(rig: Rig): void {
  const { painter, pose, bodyHeight, body, outfitTone, skinTone } = rig;
  const hipCenter = getHipCenter(pose);
  const restingLength = PROPORTIONS.torso * bodyHeight;
  const materialColors: Record<Material, string> = {
    color: outfitTone.base,
    colorShade: outfitTone.shade,
    skin: skinTone.shade,
    dark: DARK_FABRIC_TONE.base,
    white: WHITE_FABRIC_TONE.base,
  };
  const transform = {
    ...hipCenter,
    rotationDeg: getDirectionDeg(hipCenter, getShoulderCenter(pose)),
    scale: restingLength / TORSO_ART_LENGTH,
    scaleX: rig.facingSign * clamp(getShoulderWidthRatio(pose, bodyHeight), SIDE_WIDTH_RATIO, 1.15),
    scaleY: Math.max(MIN_LENGTH_RATIO, getTorsoLength(pose) / restingLength),
  };
  painter.withTransform(transform, () => {
    painter.drawPath(NECK_PATH, { stroke: skinTone.shade, strokeWidth: 7.5 });
    drawWaist(rig);
    painter.drawPath(body.torsoPath, outfitTone.base);
    painter.drawPath(body.shadowPath, { fill: outfitTone.shade, opacity: 0.55 });
    for (const { path, material, strokeWidth } of rig.outfit[rig.artView]) {
      const color = materialColors[material];
      painter.drawPath(path, strokeWidth ? { stroke: color, strokeWidth } : color);
    }
  });
}
