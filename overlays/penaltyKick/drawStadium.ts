import { COLORS } from '@/constants/theme';
import { GOAL } from '@/core/activities/penaltyKick/strike';
import type { Vector3 } from '@/core/animation/vector3';
import type { Rect } from '@/core/math/geometry';
import {
  projectPoint,
  projectRectangle,
  type PerspectiveCamera,
  type ProjectedPoint,
} from '@/core/physics/perspective';

import type { Painter } from '../painter/types';
import { drawNetMesh } from '../scenery/drawNetMesh';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';

export const PENALTY_CAMERA: PerspectiveCamera = {
  position: [0, 3, -11],
  focalLength: 1520,
  vanishingPoint: { x: 480, y: 78 },
};
const GRASS_COLORS = ['#218a43', '#3dbb5c'];
const MOWING_COLOR = 'rgba(220,255,200,0.09)';
const NET_SHADE_COLOR = 'rgba(8,14,34,0.35)';
const STANDS_DEPTH_M = 17;
const MOWING_WIDTH_M = 1.4;
const GOAL_AREA = { halfWidthM: 6.2, depthM: 4.5 };
const projectToStage = (position: Vector3): ProjectedPoint => projectPoint(PENALTY_CAMERA, position);

function drawGoal(painter: Painter): void {
  const { distanceM, halfWidthM, heightM, depthM } = GOAL;
  const backNet = projectRectangle(
    PENALTY_CAMERA,
    [-halfWidthM, heightM, distanceM + depthM],
    [halfWidthM, 0, distanceM + depthM],
  );
  const mouth = projectRectangle(
    PENALTY_CAMERA,
    [-halfWidthM, heightM, distanceM],
    [halfWidthM, 0, distanceM],
  );
  painter.drawPolygon(mouth, NET_SHADE_COLOR);
  drawNetMesh(painter, backNet, 36, 12);
  for (const [from, to] of [
    [3, 0],
    [0, 1],
    [1, 2],
  ])
    drawNetMesh(painter, [mouth[from], mouth[to], backNet[to], backNet[from]], 12, 2);
  painter.drawPolygon([mouth[3], ...mouth.slice(0, 3)], { stroke: COLORS.text, strokeWidth: 9 });
}

export function drawStadium(painter: Painter, bounds: Rect): void {
  const chalkStyle = { stroke: COLORS.text, strokeWidth: 4, opacity: 0.8 };
  drawStandsAndFloor(painter, bounds, projectToStage([0, 0, STANDS_DEPTH_M]).y, GRASS_COLORS);
  for (let zM = STANDS_DEPTH_M; zM > -7; zM -= 2 * MOWING_WIDTH_M) {
    painter.drawPolygon(
      projectRectangle(PENALTY_CAMERA, [-30, 0, zM], [30, 0, zM - MOWING_WIDTH_M]),
      MOWING_COLOR,
    );
  }
  const goalArea = projectRectangle(
    PENALTY_CAMERA,
    [-GOAL_AREA.halfWidthM, 0, GOAL.distanceM],
    [GOAL_AREA.halfWidthM, 0, GOAL.distanceM - GOAL_AREA.depthM],
  );
  painter.drawPolygon(
    [projectToStage([-30, 0, GOAL.distanceM]), projectToStage([30, 0, GOAL.distanceM])],
    chalkStyle,
  );
  painter.drawPolygon([...goalArea.slice(1), goalArea[0]], chalkStyle);
  painter.drawEllipse(projectToStage([0, 0, 0]), 30, 9, { fill: COLORS.text, opacity: 0.8 });
  drawGoal(painter);
}
