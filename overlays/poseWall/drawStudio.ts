import { TINTS } from '@/constants/theme';
import type { Rect } from '@/core/math/geometry';
import { createRandom } from '@/core/math/random';
import { projectPoint, projectRectangle } from '@/core/physics/perspective';

import { createVerticalGradient } from '../painter/createVerticalGradient';
import type { Painter } from '../painter/types';
import { drawStandsAndFloor } from '../scenery/drawStandsAndFloor';
import { type Studio, WALL_HEIGHT, WALL_START_DEPTH } from './studio';

export const TUNNEL_COLOR = '#150c30';
const FLOOR_COLORS = ['#1d1247', '#0e0926'];
const RUNWAY_COLORS = [TUNNEL_COLOR, '#46309a'];
const RUNWAY_NEAR_DEPTH = -2;
const TILE_DEPTH = 0.5;
const PORTAL_MARGIN = 0.12;
const BEAM_COUNT = 5;

export function drawStudio(painter: Painter, { camera, wallHalfWidth }: Studio, bounds: Rect): void {
  const halfWidth = wallHalfWidth + PORTAL_MARGIN;
  const portal = projectRectangle(
    camera,
    [-halfWidth, WALL_HEIGHT + PORTAL_MARGIN, WALL_START_DEPTH],
    [halfWidth, 0, WALL_START_DEPTH],
  );
  const floorY = portal[2].y;
  const bottom = bounds.y + bounds.height;
  drawStandsAndFloor(painter, bounds, floorY, FLOOR_COLORS);
  const random = createRandom(2);
  for (let index = 0; index < BEAM_COUNT; index++) {
    const source = { x: bounds.x + (bounds.width * index) / (BEAM_COUNT - 1), y: bounds.y - 20 };
    const targetX = bounds.x + bounds.width * random.getNumber();
    const fill = index % 2 === 0 ? TINTS.pink : TINTS.cyan;
    painter.drawPolygon([source, { x: targetX - 130, y: bottom }, { x: targetX + 130, y: bottom }], {
      fill,
      opacity: 0.09,
    });
  }
  painter.drawPolygon(portal, { fill: TINTS.cyan, stroke: TINTS.cyan, strokeWidth: 24, opacity: 0.25 });
  painter.drawPolygon(portal, { fill: TUNNEL_COLOR, stroke: TINTS.cyan, strokeWidth: 6 });
  painter.drawPolygon(
    projectRectangle(camera, [-halfWidth, 0, WALL_START_DEPTH], [halfWidth, 0, RUNWAY_NEAR_DEPTH]),
    { fill: createVerticalGradient(floorY, bottom, RUNWAY_COLORS), stroke: TINTS.cyan, strokeWidth: 5 },
  );
  for (let depth = WALL_START_DEPTH; depth > RUNWAY_NEAR_DEPTH; depth -= TILE_DEPTH) {
    const ends = [-halfWidth, halfWidth].map((x) => projectPoint(camera, [x, 0, depth]));
    painter.drawLine(ends[0], ends[1], TINTS.violet, 2, 0.3);
    for (const end of ends) painter.drawCircle(end, end.scale * 0.028, TINTS.yellow);
  }
}
