import { COLORS } from '@/constants/theme';
import { BACKBOARD, RIM_HEIGHT_M, RIM_RADIUS_M } from '@/core/activities/basketball/hoop';
import { SPOT_DISTANCES_M, THREE_POINT_DISTANCE_M } from '@/core/activities/basketball/shots';
import type { Vector3 } from '@/core/animation/vector3';
import type { Point, Rect } from '@/core/math/geometry';
import { hashToFraction } from '@/core/math/random';
import {
  projectPoint,
  projectRectangle,
  type PerspectiveCamera,
  type ProjectedPoint,
} from '@/core/physics/perspective';

import type { Painter } from '../painter/types';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';

export const COURT_CAMERA: PerspectiveCamera = {
  position: [-4.6, 4.4, -14],
  focalLength: 1030,
  vanishingPoint: { x: 400, y: 130 },
};
const WOOD_COLORS = ['#b9773a', '#eab676'];
const PLANK_COLOR = '#7a4315';
const KEY_COLOR = '#c92f35';
const STEEL_COLOR = '#cbd5e1';
const PADDING_COLOR = '#2447b8';
const GLASS_COLOR = 'rgba(200,230,255,0.45)';
const LINE_STYLE = { stroke: COLORS.text, strokeWidth: 3, opacity: 0.9 };
const STANDS_DEPTH_M = 9;
const PLANK_SIZE_M = { length: 3, width: 0.5 };
const BASELINE_X_M = 1.1;
const ARC_POINT_COUNT = 33;
const projectToStage = (position: Vector3): ProjectedPoint => projectPoint(COURT_CAMERA, position);

/** Returns the half of a circle on the floor that faces away from the baseline. */
function getFloorArc(centerXM: number, radiusM: number): Point[] {
  return Array.from({ length: ARC_POINT_COUNT }, (_, index) => {
    const angleRad = (Math.PI * index) / (ARC_POINT_COUNT - 1);
    return projectToStage([centerXM - radiusM * Math.sin(angleRad), 0, radiusM * Math.cos(angleRad)]);
  });
}

function drawFloor(painter: Painter): void {
  let plankIndex = 0;
  for (let zM = -8; zM < STANDS_DEPTH_M; zM += PLANK_SIZE_M.width) {
    for (let xM = -22 - 3 * hashToFraction(plankIndex); xM < 16; xM += PLANK_SIZE_M.length) {
      const corners = projectRectangle(
        COURT_CAMERA,
        [xM, 0, zM],
        [xM + PLANK_SIZE_M.length, 0, zM + PLANK_SIZE_M.width],
      );
      painter.drawPolygon(corners, { fill: PLANK_COLOR, opacity: 0.16 * hashToFraction(plankIndex++) });
    }
  }
  painter.drawPolygon(projectRectangle(COURT_CAMERA, [-4.1, 0, -1.8], [BASELINE_X_M, 0, 1.8]), {
    ...LINE_STYLE,
    fill: KEY_COLOR,
  });
  painter.drawPolygon(getFloorArc(-4.1, 1.8), LINE_STYLE);
  painter.drawPolygon(
    [projectToStage([BASELINE_X_M, 0, THREE_POINT_DISTANCE_M]), ...getFloorArc(0, THREE_POINT_DISTANCE_M)],
    LINE_STYLE,
  );
  painter.drawPolygon(
    [
      projectToStage([-30, 0, 7]),
      projectToStage([BASELINE_X_M, 0, 7]),
      projectToStage([BASELINE_X_M, 0, -9]),
    ],
    LINE_STYLE,
  );
  for (const distanceM of SPOT_DISTANCES_M)
    painter.drawEllipse(projectToStage([-distanceM, 0, 0]), 24, 7, { fill: COLORS.text, opacity: 0.55 });
}

function drawBackboard(painter: Painter): void {
  const { xM, bottomM, topM } = BACKBOARD;
  painter.drawPolygon(
    [projectToStage([1.65, 0.2, 0]), projectToStage([1.65, 2.7, 0]), projectToStage([xM, 3.4, 0])],
    {
      stroke: STEEL_COLOR,
      strokeWidth: 12,
    },
  );
  painter.drawRect({ ...projectToStage([1.38, 1.6, 0]), width: 40, height: 122 }, PADDING_COLOR, 9);
  painter.drawPolygon(projectRectangle(COURT_CAMERA, [xM, bottomM, -0.95], [xM, topM, 0.95]), {
    fill: GLASS_COLOR,
    stroke: COLORS.text,
    strokeWidth: 5,
  });
  painter.drawPolygon(projectRectangle(COURT_CAMERA, [xM, RIM_HEIGHT_M, -0.36], [xM, 3.6, 0.36]), {
    fill: GLASS_COLOR,
    stroke: KEY_COLOR,
    strokeWidth: 3,
  });
  painter.drawLine(
    projectToStage([RIM_RADIUS_M, RIM_HEIGHT_M, 0]),
    projectToStage([xM, RIM_HEIGHT_M, 0]),
    KEY_COLOR,
    7,
  );
}

export function drawCourt(painter: Painter, bounds: Rect): void {
  drawStandsAndFloor(painter, bounds, projectToStage([0, 0, STANDS_DEPTH_M]).y, WOOD_COLORS);
  drawFloor(painter);
  drawBackboard(painter);
}
