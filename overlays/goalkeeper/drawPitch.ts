import { COLORS } from '@/constants/theme';
import { GOAL_CAMERA, GOAL_HALF_WIDTH_M, GOAL_HEIGHT_M } from '@/core/activities/goalkeeper/goal';
import type { Rect } from '@/core/math/geometry';
import { projectPoint, projectRectangle } from '@/core/physics/perspective';

import type { Painter } from '../painter/types';
import { drawNetMesh } from '../scenery/drawNetMesh';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';

const GRASS_COLORS = ['#1a7a3c', '#2fa852'];
const STRIPE_COLOR = 'rgba(4,48,20,0.16)';
const CHALK_STYLE = { stroke: COLORS.text, strokeWidth: 4, opacity: 0.75 };
const POST_SHADE_COLOR = '#aab4c6';
const SIDE_NET_COLOR = 'rgba(5,10,25,0.22)';
const STANDS_DEPTH_M = 22;
const STRIPE_DEPTH_M = 1.5;
const PITCH_HALF_WIDTH_M = 40;
const GOAL_DEPTH_M = 2.6;

export function drawPitch(painter: Painter, bounds: Rect): void {
  drawStandsAndFloor(painter, bounds, projectPoint(GOAL_CAMERA, [0, 0, STANDS_DEPTH_M]).y, GRASS_COLORS);
  for (let zM = -STRIPE_DEPTH_M; zM < STANDS_DEPTH_M - STRIPE_DEPTH_M; zM += 2 * STRIPE_DEPTH_M) {
    painter.drawPolygon(
      projectRectangle(
        GOAL_CAMERA,
        [-PITCH_HALF_WIDTH_M, 0, zM],
        [PITCH_HALF_WIDTH_M, 0, zM + STRIPE_DEPTH_M],
      ),
      STRIPE_COLOR,
    );
  }
  for (const [halfWidthM, depthM] of [
    [PITCH_HALF_WIDTH_M, 0],
    [3.6, 3],
    [9, 12],
  ]) {
    const corners = projectRectangle(GOAL_CAMERA, [-halfWidthM, 0, 0], [halfWidthM, 0, depthM]);
    painter.drawPolygon([...corners, corners[0]], CHALK_STYLE);
  }
  for (const xM of [-GOAL_HALF_WIDTH_M, GOAL_HALF_WIDTH_M]) {
    const sideNet = projectRectangle(GOAL_CAMERA, [xM, GOAL_HEIGHT_M, 0], [xM, 0, -GOAL_DEPTH_M]);
    painter.drawPolygon(sideNet, SIDE_NET_COLOR);
    drawNetMesh(painter, sideNet, 14, 16);
  }
  const [topLeft, topRight, bottomRight, bottomLeft] = projectRectangle(
    GOAL_CAMERA,
    [-GOAL_HALF_WIDTH_M, GOAL_HEIGHT_M, 0],
    [GOAL_HALF_WIDTH_M, 0, 0],
  );
  const frame = [bottomLeft, topLeft, topRight, bottomRight];
  painter.drawPolygon(frame, { stroke: POST_SHADE_COLOR, strokeWidth: 18 });
  painter.drawPolygon(frame, { stroke: COLORS.text, strokeWidth: 11 });
}
