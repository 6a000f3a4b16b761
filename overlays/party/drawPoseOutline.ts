import { getMidpoint } from '@/core/math/geometry';
import { JOINTS, SIDES } from '@/core/pose/keypoints';

/** Draws `pose`, which is in body heights, as neon tubes through which the player stays visible. */
export function drawPoseOutline(painter, pose, getColor) {
  const { left, right } = JOINTS;
  function drawTube(part, keypointIndices) {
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
