import { COLORS } from '@/constants/theme';
import { interpolatePoint } from '@/core/math/geometry';

const CORD_WIDTH = 1;
const CORD_OPACITY = 0.35;

/** Draws a grid of cords between four `corners`. Columns divide the edge from the first to the second. */
export function drawNetMesh(painter, corners, columnCount, rowCount) {
  const [first, second, third, fourth] = corners;
  function drawCords(startEdge, endEdge, cellCount) {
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
