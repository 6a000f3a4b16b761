import type { Fit } from '@/core/activities/poseWall/measureFit';
import { getMidpoint } from '@/core/math/geometry';
import { JOINTS, SIDES } from '@/core/pose/keypoints';
import type { Pose } from '@/core/pose/types';

import type { Painter } from '../painter/types';

/** Draws `pose`, which is in body heights, as neon tubes through which the player stays visible. */
export function drawPoseOutline(painter: Painter, pose: Pose, getColor: (part: keyof Fit) => string): void {
  const { left, right } = JOINTS;

  function drawTube(part: keyof Fit, keypointIndices: number[]): void {
    const points = keypointIndices.map((index) => pose[index]);
    painter.drawPolygon(points, { stroke: getColor(part), strokeWidth: 0.08, opacity: 0.35 });
    painter.drawPolygon(points, { stroke: getColor(part), strokeWidth: 0.022 });
  }

  drawTube('trunk', [left.shoulder, right.shoulder, right.hip, left.hip, left.shoulder]);
  painter.drawCircle(getMidpoint(pose[left.ear], pose[right.ear]), 0.07, {
    stroke: getColor('trunk'),
    strokeWidth: 0.018,
  });
  for (const side of SIDES) {
    const { shoulder, elbow, wrist, hip, knee, ankle } = JOINTS[side];
    drawTube(`${side}Leg`, [hip, knee, ankle]);
    drawTube(`${side}Arm`, [shoulder, elbow, wrist]);
    painter.drawCircle(pose[wrist], 0.036, getColor(`${side}Arm`));
  }
}
