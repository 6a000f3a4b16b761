import type { Placement } from '@/core/animation/projectPosture';

import type { Painter } from '../painter/types';

const SHADOW_COLOR = 'rgba(5,5,20,0.26)';

export function drawGroundShadow(painter: Painter, { x, floorY, bodyHeight }: Placement): void {
  painter.drawEllipse({ x, y: floorY }, bodyHeight * 0.22, bodyHeight * 0.045, SHADOW_COLOR);
}
