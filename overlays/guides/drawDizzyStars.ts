import { STAR_ART } from '@/assets/art/pickups';

import { drawArt } from '../painter/drawArt';

const STAR_COUNT = 3;
const ORBIT_DURATION_MS = 800;

/** Draws stars that circle `center`, as over the head of someone who has been hit. */
export function drawDizzyStars(painter, center, radius, timeMs) {
  for (let index = 0; index < STAR_COUNT; index++) {
    const angle = 2 * Math.PI * (timeMs / ORBIT_DURATION_MS + index / STAR_COUNT);
    drawArt(painter, STAR_ART, radius * (0.6 + 0.15 * Math.sin(angle)), {
      x: center.x + Math.cos(angle) * radius,
      y: center.y + Math.sin(angle) * radius * 0.25,
    });
  }
}
