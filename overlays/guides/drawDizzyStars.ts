import { STAR_ART } from '@/assets/art/pickups';
import type { Point } from '@/core/math/geometry';

import { drawArt } from '../painter/drawArt';
import type { Painter } from '../painter/types';

const STAR_COUNT = 3;
const ORBIT_DURATION_MS = 800;

/** Draws stars that circle `center`, as over the head of someone who has been hit. */
export function drawDizzyStars(painter: Painter, center: Point, radius: number, timeMs: number): void {
  for (let index = 0; index < STAR_COUNT; index++) {
    const angle = 2 * Math.PI * (timeMs / ORBIT_DURATION_MS + index / STAR_COUNT);
    drawArt(painter, STAR_ART, radius * (0.6 + 0.15 * Math.sin(angle)), {
      x: center.x + Math.cos(angle) * radius,
      y: center.y + Math.sin(angle) * radius * 0.25,
    });
  }
}
