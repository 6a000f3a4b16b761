import { ARROW_PATH } from '@/assets/art/mazeChase';
import { COLORS } from '@/constants/theme';
import type { Direction } from '@/core/activities/mazeChase/maze';
import type { Point } from '@/core/math/geometry';

import type { Painter } from '../painter/types';

const ROTATIONS_DEG: Record<Direction, number> = { up: 0, right: 90, down: 180, left: 270 };

export function drawArrow(
  painter: Painter,
  direction: Direction,
  { x, y }: Point,
  size: number,
  color: string,
): void {
  painter.withTransform({ x, y, rotationDeg: ROTATIONS_DEG[direction], scale: size / 100 }, () =>
    painter.drawPath(ARROW_PATH, { fill: color, stroke: COLORS.background, strokeWidth: 7 }),
  );
}
