import type { ProjectedPoint } from '@/core/physics/perspective';

import type { Painter } from '../painter/types';

const SEGMENT_COUNT = 7;
const SEGMENT_DURATION_MS = 32;

/** Draws a tapering streak through the positions that `getPoint` returns for the recent past. */
export function drawTrail(
  painter: Painter,
  getPoint: (ageMs: number) => ProjectedPoint,
  widthM: number,
  color: string,
): void {
  let head = getPoint(0);
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const tail = getPoint((index + 1) * SEGMENT_DURATION_MS);
    const strength = 1 - index / SEGMENT_COUNT;
    painter.drawLine(head, tail, color, widthM * head.scale * strength, 0.45 * strength);
    head = tail;
  }
}
