import { COLORS } from '@/constants/theme';
import { LANE_COUNT } from '@/core/activities/hurdleRun/course';
import type { Rect } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';
import { projectRectangle } from '@/core/physics/perspective';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter, Style } from '../painter/types';
import { getLaneXM, TRACK_CAMERA } from './trackCamera';

const SKY_COLORS = ['#1e1b5e', '#6d3aa8', '#f0648c', '#ffc078'];
const GRASS_COLORS = ['#6a9a58', '#1f8a4c', '#14663c'];
const TRACK_COLORS = ['#e88a6a', '#b8452f', '#9c3527'];
const SUN_COLOR = '#ffe9a8';
const CLOUD_COLOR = 'rgba(255,214,224,0.22)';
const SKYLINES = [
  { color: '#a5568f', maxHeight: 92 },
  { color: '#54327a', maxHeight: 56 },
];
const HORIZON_Y = TRACK_CAMERA.vanishingPoint.y;
const TRACK_DEPTH_RANGE_M = { near: -6, far: 900 };
const LINE_HALF_WIDTH_M = 0.03;
const SHOULDER_WIDTH_M = 0.25;

function drawSky(painter: Painter, bounds: Rect): void {
  const random = createRandom(4);
  const right = bounds.x + bounds.width;
  painter.drawRect(bounds, { fill: createVerticalGradient(bounds.y, HORIZON_Y, SKY_COLORS) });
  painter.drawCircle({ x: 440, y: HORIZON_Y - 70 }, 84, { fill: SUN_COLOR, opacity: 0.2 });
  painter.drawCircle({ x: 440, y: HORIZON_Y - 70 }, 56, SUN_COLOR);
  for (let x = bounds.x - 40; x < right; x += 110) {
    painter.drawRect(
      { x, y: random.getNumber(40, 220), width: random.getNumber(90, 170), height: 20 },
      CLOUD_COLOR,
      10,
    );
  }
  for (const { color, maxHeight } of SKYLINES) {
    for (let x = bounds.x; x < right; x += 30) {
      const height = maxHeight * random.getNumber(0.3, 1);
      painter.drawRect(
        { x, y: HORIZON_Y - height, width: random.getNumber(24, 36), height: height + 2 },
        color,
        2,
      );
      painter.drawRect(
        { x: x + random.getNumber(4, 18), y: HORIZON_Y - height + 7, width: 4, height: 5 },
        SUN_COLOR,
      );
    }
  }
}

/** Draws everything that does not move as the runner advances. */
export function drawLandscape(painter: Painter, bounds: Rect): void {
  const bottom = bounds.y + bounds.height;
  const drawStrip = (centerXM: number, halfWidthM: number, style: Style): void =>
    painter.drawPolygon(
      projectRectangle(
        TRACK_CAMERA,
        [centerXM - halfWidthM, 0, TRACK_DEPTH_RANGE_M.near],
        [centerXM + halfWidthM, 0, TRACK_DEPTH_RANGE_M.far],
      ),
      style,
    );
  drawSky(painter, bounds);
  painter.drawRect(
    { ...bounds, y: HORIZON_Y },
    { fill: createVerticalGradient(HORIZON_Y, bottom, GRASS_COLORS) },
  );
  drawStrip(0, getLaneXM(LANE_COUNT - 0.5) + SHOULDER_WIDTH_M, {
    fill: createVerticalGradient(HORIZON_Y, bottom, TRACK_COLORS),
  });
  for (let lineIndex = 0; lineIndex <= LANE_COUNT; lineIndex++)
    drawStrip(getLaneXM(lineIndex - 0.5), LINE_HALF_WIDTH_M, { fill: COLORS.text, opacity: 0.85 });
}
