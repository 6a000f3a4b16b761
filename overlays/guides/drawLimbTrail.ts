import { COLORS } from '@/constants/theme';
import { TRAIL_DURATION_MS, type LimbTrail } from '@/core/activities/limbTrail';
import { getDistance, interpolatePoint, type Point } from '@/core/math/geometry';

import type { Painter } from '../painter/types';

const TRAIL_WIDTH = 20;

/** Chaikin's corner cutting, which turns the few points of a slow camera into a curve. */
function smoothPath(points: readonly Point[]): Point[] {
  const innerPoints = points
    .slice(1)
    .flatMap((point, index) =>
      [0.25, 0.75].map((fraction) => interpolatePoint(points[index], point, fraction)),
    );
  return [points[0], ...innerPoints, points[points.length - 1]];
}

/** Returns the outline of a ribbon that widens from 0 at the first point to `width` at the last. */
function createRibbon(points: readonly Point[], width: number): Point[] {
  const getEdge = (sign: number): Point[] =>
    points.map((point, index) => {
      const previous = points[index - 1] ?? point;
      const next = points[index + 1] ?? point;
      const scale = (sign * width * index) / (2 * (points.length - 1) * (getDistance(previous, next) || 1));
      return { x: point.x - (next.y - previous.y) * scale, y: point.y + (next.x - previous.x) * scale };
    });
  return [...getEdge(1), ...getEdge(-1).reverse()];
}

/** Draws a glowing, tapered stroke that fades with age. `nowMs` is on the clock of the trail's points. */
export function drawLimbTrail(painter: Painter, trail: LimbTrail, nowMs: number, color: string): void {
  const points = trail.filter(({ timeMs }) => nowMs - timeMs < TRAIL_DURATION_MS);
  if (points.length < 2) return;
  const strength = 1 - (nowMs - points[points.length - 1].timeMs) / TRAIL_DURATION_MS;
  const ribbon = createRibbon(smoothPath(points), TRAIL_WIDTH * strength);
  painter.drawPolygon(ribbon, { stroke: color, strokeWidth: TRAIL_WIDTH, opacity: 0.3 * strength });
  painter.drawPolygon(ribbon, {
    fill: COLORS.text,
    stroke: color,
    strokeWidth: TRAIL_WIDTH * 0.2,
    opacity: Math.sqrt(strength),
  });
}
