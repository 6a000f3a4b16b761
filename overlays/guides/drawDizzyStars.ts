import { STAR_ART } from '@/assets/art/pickups';
import type { Point } from '@/core/math/geometry';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';

const STAR_COUNT = 3;
const ORBIT_DURATION_MS = 800;

/** Draws stars that circle `center`, as over the head of someone who has been hit. */
export function drawDizzyStars(painter: Painter, center: Point, radius: number, timeMs: number): void {
  for (let index = 0; index < STAR_COUNT; index++) {
    const angleRad = 2 * Math.PI * (timeMs / ORBIT_DURATION_MS + index / STAR_COUNT);
    drawArt(painter, STAR_ART, radius * (0.6 + 0.15 * Math.sin(angleRad)), {
      x: center.x + Math.cos(angleRad) * radius,
      y: center.y + Math.sin(angleRad) * radius * 0.25,
    });
  }
}
