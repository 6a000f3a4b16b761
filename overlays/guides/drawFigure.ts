import { getMidpoint } from '@/core/math/geometry';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import type { Painter } from '../painter/types';

/** Draws a one-colour pictogram of `pose`. */
export function drawFigure(painter: Painter, pose: Pose, bodyHeight: number, color: string): void {
  const { left, right } = JOINTS;
  const trunk = [left.shoulder, right.shoulder, right.hip, left.hip].map((index) => pose[index]);
  painter.drawPolygon(trunk, { fill: color, stroke: color, strokeWidth: bodyHeight * 0.075 });
  painter.drawCircle(getMidpoint(pose[left.ear], pose[right.ear]), bodyHeight * 0.075, color);
  for (const side of SIDES) {
    const { shoulder, elbow, wrist, hip, knee, ankle } = JOINTS[side];
    painter.drawPolygon([pose[shoulder], pose[elbow], pose[wrist]], {
      stroke: color,
      strokeWidth: bodyHeight * 0.06,
    });
    painter.drawPolygon([pose[hip], pose[knee], pose[ankle]], {
      stroke: color,
      strokeWidth: bodyHeight * 0.08,
    });
  }
}
