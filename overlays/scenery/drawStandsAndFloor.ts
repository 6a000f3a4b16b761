import { COLORS } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter } from '../painter/types';
import { BOARD_SIZE, drawStands } from './drawStands';

const STANDS_HEIGHT = 190;
const ROOF_COLORS = ['#1b2150', '#090b22'];
/** Darkens the crowd, so that a ball in front of it is easy to follow. */
const CROWD_SHADE_COLORS = ['#090b22', '#090b2299', '#090b2255'];
const GLOW_COLORS = ['rgba(190,215,255,0.4)', 'rgba(190,215,255,0)'];
const FLOODLIGHT_SPACING = 135;
const GLOW_RADIUS = 90;

function drawFloodlights(painter: Painter, bounds: Rect): void {
  const lightCount = Math.round(bounds.width / FLOODLIGHT_SPACING);
  for (let index = 0; index < lightCount; index++) {
    const center = { x: bounds.x + (bounds.width * (index + 0.5)) / lightCount, y: bounds.y };
    painter.drawCircle(center, GLOW_RADIUS, {
      fill: { type: 'radial', center, radius: GLOW_RADIUS, colors: GLOW_COLORS },
    });
    painter.drawEllipse(center, 22, 7, COLORS.text);
  }
}

/** Fills `bounds` with an arena above `floorY` and a floor below, whose `colors` run from far to near. */
export function drawStandsAndFloor(
  painter: Painter,
  bounds: Rect,
  floorY: number,
  colors: readonly string[],
): void {
  const stands = { ...bounds, y: floorY - STANDS_HEIGHT, height: STANDS_HEIGHT };
  painter.drawRect(bounds, { fill: createVerticalGradient(floorY, bounds.y + bounds.height, colors) });
  drawStands(painter, stands);
  painter.drawRect(
    { ...stands, height: STANDS_HEIGHT - BOARD_SIZE.height },
    { fill: createVerticalGradient(stands.y, floorY, CROWD_SHADE_COLORS) },
  );
  if (stands.y <= bounds.y) return;
  painter.drawRect(
    { ...bounds, height: stands.y - bounds.y + 2 },
    { fill: createVerticalGradient(bounds.y, stands.y, ROOF_COLORS) },
  );
  drawFloodlights(painter, bounds);
}
