import { COLORS } from '@/constants/theme';
import type { Point } from '@/core/math/geometry';
import { getFraction } from '@/core/math/scalar';

import type { Painter } from '../painter/types';

const CLOSING_DURATION_MS = 1100;
const INITIAL_RADIUS_RATIO = 3.2;

/** Draws a target of `radius` and a ring that closes on it as `remainingMs` runs out. */
export function drawTimingRing(
  painter: Painter,
  center: Point,
  radius: number,
  remainingMs: number,
  color: string,
): void {
  const openness = getFraction(remainingMs, 0, CLOSING_DURATION_MS);
  painter.drawCircle(center, radius, { fill: color, opacity: 0.3 });
  painter.drawCircle(center, radius, { stroke: COLORS.scrim, strokeWidth: 15 });
  painter.drawCircle(center, radius, { stroke: color, strokeWidth: 8 });
  painter.drawCircle(center, radius * (1 + (INITIAL_RADIUS_RATIO - 1) * openness), {
    stroke: color,
    strokeWidth: 7,
    opacity: 1 - openness ** 2,
  });
}
