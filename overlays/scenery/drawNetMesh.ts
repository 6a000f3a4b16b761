import { COLORS } from '@/constants/theme';
import { interpolatePoint, type Point } from '@/core/math/geometry';

import type { Painter } from '../painter/types';

const CORD_WIDTH = 1;
const CORD_OPACITY = 0.35;

/** Draws a grid of cords between four `corners`. Columns divide the edge from the first to the second. */
export function drawNetMesh(
  painter: Painter,
  corners: readonly Point[],
  columnCount: number,
  rowCount: number,
): void {
  const [first, second, third, fourth] = corners;
  function drawCords(startEdge: [Point, Point], endEdge: [Point, Point], cellCount: number): void {
    for (let index = 0; index <= cellCount; index++) {
      const fraction = index / cellCount;
      painter.drawLine(
        interpolatePoint(...startEdge, fraction),
        interpolatePoint(...endEdge, fraction),
        COLORS.text,
        CORD_WIDTH,
        CORD_OPACITY,
      );
    }
  }
  drawCords([first, second], [fourth, third], columnCount);
  drawCords([first, fourth], [second, third], rowCount);
}
