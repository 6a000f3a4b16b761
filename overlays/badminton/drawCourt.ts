import { COLORS } from '@/constants/theme';
import { BADMINTON } from '@/core/activities/badminton/sport';
import type { Rect } from '@/core/math/geometry';
import { type PerspectiveCamera, projectPoint, projectRectangle } from '@/core/physics/perspective';

import type { Painter, Style } from '../painter/types';
import { drawNetMesh } from '../scenery/drawNetMesh';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';

const { halfWidthM, halfLengthM, netHeightM } = BADMINTON.court;
const FLOOR_COLORS = ['#7a4526', '#c98a4b'];
const PLANK_COLOR = '#5c3219';
const MAT_COLOR = '#0c6b4d';
const COURT_COLOR = '#12936a';
const LINE_STYLE = { fill: '#00000000', stroke: '#ecfdf5', strokeWidth: 2.5 };
const NET_COLOR = 'rgba(15,23,42,0.3)';
const STANDS_DEPTH_M = 13;
const SINGLES_HALF_WIDTH_M = 2.59;
const SHORT_SERVICE_DEPTH_M = 1.98;
const LONG_SERVICE_DEPTH_M = 5.94;
const NET_BOTTOM_HEIGHT_M = 0.8;
const POST_WIDTH = 8;

export function drawCourt(painter: Painter, camera: PerspectiveCamera, bounds: Rect): void {
  const drawCenteredArea = (xM: number, zM: number, style: Style): void =>
    painter.drawPolygon(projectRectangle(camera, [-xM, 0, -zM], [xM, 0, zM]), style);
  drawStandsAndFloor(painter, bounds, projectPoint(camera, [0, 0, STANDS_DEPTH_M]).y, FLOOR_COLORS);
  for (let xM = -24; xM <= 24; xM += 0.8) {
    painter.drawLine(
      projectPoint(camera, [xM, 0, STANDS_DEPTH_M]),
      projectPoint(camera, [xM, 0, -12]),
      PLANK_COLOR,
      1,
      0.4,
    );
  }
  drawCenteredArea(halfWidthM + 0.9, halfLengthM + 1.6, MAT_COLOR);
  drawCenteredArea(halfWidthM, halfLengthM, { ...LINE_STYLE, fill: COURT_COLOR });
  drawCenteredArea(SINGLES_HALF_WIDTH_M, halfLengthM, LINE_STYLE);
  drawCenteredArea(halfWidthM, LONG_SERVICE_DEPTH_M, LINE_STYLE);
  drawCenteredArea(halfWidthM, SHORT_SERVICE_DEPTH_M, LINE_STYLE);
  for (const sign of [-1, 1]) {
    const [from, to] = [SHORT_SERVICE_DEPTH_M, halfLengthM].map((depthM) =>
      projectPoint(camera, [0, 0, sign * depthM]),
    );
    painter.drawLine(from, to, LINE_STYLE.stroke, LINE_STYLE.strokeWidth);
  }
}

export function drawNet(painter: Painter, camera: PerspectiveCamera): void {
  const [topLeft, topRight, bottomRight, bottomLeft] = projectRectangle(
    camera,
    [-halfWidthM, netHeightM, 0],
    [halfWidthM, 0, 0],
  );
  const rect = {
    x: topLeft.x - POST_WIDTH,
    y: topLeft.y - POST_WIDTH,
    width: topRight.x - topLeft.x + 2 * POST_WIDTH,
    height: bottomLeft.y - topLeft.y + 2 * POST_WIDTH,
  };
  painter.drawLayer('badminton-net', rect, () => {
    const corners = projectRectangle(
      camera,
      [-halfWidthM, netHeightM, 0],
      [halfWidthM, NET_BOTTOM_HEIGHT_M, 0],
    );
    painter.drawPolygon(corners, NET_COLOR);
    drawNetMesh(painter, corners, 44, 6);
    painter.drawLine(topLeft, topRight, COLORS.text, 6);
    painter.drawLine(topLeft, bottomLeft, COLORS.accent, POST_WIDTH);
    painter.drawLine(topRight, bottomRight, COLORS.accent, POST_WIDTH);
  });
}
