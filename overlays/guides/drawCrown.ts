import { CROWN_ART } from '@/assets/art/crown';
import { getDirectionDeg, getMidpoint } from '@/core/math/geometry';
import { KEYPOINT } from '@/core/pose/keypoints';
import { getShoulderCenter } from '@/core/pose/measurements';
import type { Pose } from '@/core/pose/types';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';

/** Draws the Party crown on the head of `pose`. */
export function drawCrown(painter: Painter, pose: Pose, bodyHeight: number): void {
  const headCenter = getMidpoint(pose[KEYPOINT.leftEar], pose[KEYPOINT.rightEar]);
  painter.withTransform(
    { ...headCenter, rotationDeg: getDirectionDeg(getShoulderCenter(pose), headCenter) },
    () => drawArt(painter, CROWN_ART, bodyHeight * 0.14, { y: -bodyHeight * 0.115 }),
  );
}
