import { ARROW_PATH } from '@/assets/art/mazeChase';
import { COLORS } from '@/constants/theme';

const ROTATIONS_DEG = { up: 0, right: 90, down: 180, left: 270 };

export function drawArrow(painter, direction, { x, y }, size, color) {
  painter.withTransform({ x, y, rotationDeg: ROTATIONS_DEG[direction], scale: size / 100 }, () =>
    painter.drawPath(ARROW_PATH, { fill: color, stroke: COLORS.background, strokeWidth: 7 }),
  );
}
