import type { Placement } from '@/core/animation/projectPosture';

import type { Scene } from '../types';

const BEAM_COLOR = 'rgba(255,244,200,0.16)';
const POOL_COLOR = 'rgba(255,244,200,0.3)';

export function drawSpotlight(
  { painter, bounds }: Scene,
  sourceX: number,
  { x, floorY, bodyHeight }: Placement,
): void {
  const radius = bodyHeight * 0.45;
  painter.drawPolygon(
    [
      { x: sourceX, y: bounds.y - 60 },
      { x: x + radius, y: floorY },
      { x: x - radius, y: floorY },
    ],
    BEAM_COLOR,
  );
  painter.drawEllipse({ x, y: floorY }, radius, radius * 0.18, POOL_COLOR);
}
