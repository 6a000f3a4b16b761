import { COLORS } from '@/constants/theme';
import { TABLE_HEIGHT_M, TABLE_TENNIS } from '@/core/activities/tableTennis/sport';
import type { Vector3 } from '@/core/animation/vector3';
import type { Rect } from '@/core/math/geometry';
import { type PerspectiveCamera, projectPoint, projectRectangle } from '@/core/physics/perspective';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter } from '../painter/types';
import { drawNetMesh } from '../scenery/drawNetMesh';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';

const { halfWidthM, halfLengthM, netHeightM } = TABLE_TENNIS.court;
const FLOOR_COLORS = ['#2a1a45', '#4c2a66'];
const SPOTLIGHT_COLORS = ['rgba(255,214,240,0.3)', 'rgba(255,214,240,0)'];
const TOP_COLORS = ['#1d4fc4', '#2f7bf0'];
const FRAME_COLOR = '#101a3a';
const SHADOW_COLOR = 'rgba(8,4,20,0.4)';
const NET_COLOR = 'rgba(8,12,32,0.55)';
const STANDS_DEPTH_M = 5.4;
const TOP_THICKNESS_M = 0.07;
const LEG_INSET_M = 0.14;
const NET_OVERHANG_M = 0.1;
const LAYER_MARGIN = 12;

export function drawHall(painter: Painter, camera: PerspectiveCamera, bounds: Rect): void {
  drawStandsAndFloor(painter, bounds, projectPoint(camera, [0, 0, STANDS_DEPTH_M]).y, FLOOR_COLORS);
  const center = projectPoint(camera, [0, 0, -0.6]);
  const radius = 2 * center.scale;
  painter.drawCircle(center, radius, { fill: { type: 'radial', center, radius, colors: SPOTLIGHT_COLORS } });
  painter.drawPolygon(
    projectRectangle(camera, [-halfWidthM, 0, -halfLengthM], [halfWidthM, 0, halfLengthM]),
    SHADOW_COLOR,
  );
}

export function drawTable(painter: Painter, camera: PerspectiveCamera): void {
  const top = projectRectangle(
    camera,
    [-halfWidthM, TABLE_HEIGHT_M, halfLengthM],
    [halfWidthM, TABLE_HEIGHT_M, -halfLengthM],
  );
  const [farLeft, , nearRight, nearLeft] = top;
  const rect = {
    x: nearLeft.x - LAYER_MARGIN,
    y: farLeft.y - LAYER_MARGIN,
    width: nearRight.x - nearLeft.x + 2 * LAYER_MARGIN,
    height: projectPoint(camera, [0, 0, -halfLengthM]).y - farLeft.y + LAYER_MARGIN,
  };
  function drawBar(from: Vector3, to: Vector3, color: string, widthM: number): void {
    const start = projectPoint(camera, from);
    painter.drawLine(start, projectPoint(camera, to), color, widthM * start.scale);
  }
  painter.drawLayer('table-tennis-table', rect, () => {
    const netXM = halfWidthM + NET_OVERHANG_M;
    const legZM = LEG_INSET_M - halfLengthM;
    for (const xM of [LEG_INSET_M - halfWidthM, halfWidthM - LEG_INSET_M])
      drawBar([xM, 0, legZM], [xM, TABLE_HEIGHT_M, legZM], FRAME_COLOR, 0.06);
    painter.drawPolygon(
      projectRectangle(
        camera,
        [-halfWidthM, TABLE_HEIGHT_M, -halfLengthM],
        [halfWidthM, TABLE_HEIGHT_M - TOP_THICKNESS_M, -halfLengthM],
      ),
      FRAME_COLOR,
    );
    const fill = createVerticalGradient(farLeft.y, nearLeft.y, TOP_COLORS);
    painter.drawPolygon(top, { fill, stroke: COLORS.text, strokeWidth: 4 });
    drawBar([0, TABLE_HEIGHT_M, halfLengthM], [0, TABLE_HEIGHT_M, -halfLengthM], COLORS.text, 0.014);
    const net = projectRectangle(camera, [-netXM, netHeightM, 0], [netXM, TABLE_HEIGHT_M, 0]);
    painter.drawPolygon(net, NET_COLOR);
    drawNetMesh(painter, net, 40, 4);
    drawBar([-netXM, netHeightM, 0], [netXM, netHeightM, 0], COLORS.text, 0.026);
    for (const xM of [-netXM, netXM])
      drawBar([xM, TABLE_HEIGHT_M, 0], [xM, netHeightM, 0], COLORS.highlight, 0.04);
  });
}
